import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';

import { INGREDIENTS } from '../../data/ingredients';
import { t } from '../../i18n';
import { useTins } from '../../state/appContext';
import { SPACING } from '../../theme';
import { SearchField } from '../../ui/SearchField';
import { createThemedStyles } from '../../ui/themeContext';
import { IngredientList, LeadingContentContext, type ListCell } from './IngredientList';
import { LeadingContent } from './LeadingContent';
import { TinBanner } from './TinBanner';

const SEARCH_LABEL = t('search.label', { total: INGREDIENTS.length });

/**
 * The search field and the list that it filters. A keystroke renders the leading content, which is
 * above the keyboard, at once. The rest follows in a render that the next keystroke can interrupt.
 */
export function IngredientBrowser(): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<ListCell>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  // A newly applied tin multiplier starts a new task, so the previous search no longer applies.
  const tinMultiplier = useTins((state) => state.appliedMultiplier);
  const [previousMultiplier, setPreviousMultiplier] = useState(tinMultiplier);
  if (tinMultiplier !== previousMultiplier) {
    setPreviousMultiplier(tinMultiplier);
    if (tinMultiplier !== null) setQuery('');
  }

  function changeQuery(nextQuery: string): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(nextQuery);
  }

  const leadingContent = (
    <LeadingContent
      query={query}
      isListStale={query !== deferredQuery}
      onClearSearch={() => changeQuery('')}
    />
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={SEARCH_LABEL}
          value={query}
          onChangeText={changeQuery}
          testID="search-input"
        />
        <TinBanner />
      </View>
      <LeadingContentContext value={leadingContent}>
        <IngredientList ref={list} query={deferredQuery} />
      </LeadingContentContext>
    </>
  );
}

const useStyles = createThemedStyles(({ gutter }) => ({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
}));
