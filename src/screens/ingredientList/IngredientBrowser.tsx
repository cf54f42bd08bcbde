import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';

import { INGREDIENTS } from '../../data/ingredients';
import { t } from '../../i18n';
import { formatDensity } from '../../i18n/formatDensity';
import { loadSearchIndex } from '../../lib/searchIngredients';
import { useCupStandard, useTins } from '../../state/appContext';
import { SPACING } from '../../theme';
import { SearchField } from '../../ui/SearchField';
import { createThemedStyles } from '../../ui/themeContext';
import { IngredientList, LeadingContentContext } from './IngredientList';
import { LeadingContent } from './LeadingContent';
import { createListItems, type ListItem, type ListItems } from './listItems';
import { TinBanner } from './TinBanner';

const SEARCH_LABEL = t('search.label', { total: INGREDIENTS.length });
/** The first frame after launch has only the leading content. */
const INITIAL_LIST_ITEMS: ListItems = { matchCount: null, leadingItems: [], trailingItems: [] };

/**
 * The search field and the list that it filters. A keystroke renders the leading content, which is
 * above the keyboard, at once. The rest follows in a render that the next keystroke can interrupt.
 */
export function IngredientBrowser(): ReactElement {
  const styles = useStyles();
  const list = useRef<FlatList<ListItem[]>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [query, setQuery] = useState('');
  const listItems = useMemo(() => createListItems(query), [query]);
  const deferredListItems = useDeferredValue(listItems, INITIAL_LIST_ITEMS);
  const cupStandard = useCupStandard();

  // A newly applied tin multiplier starts a new task, so the previous search no longer applies.
  const tinMultiplier = useTins((state) => state.appliedMultiplier);
  const [previousMultiplier, setPreviousMultiplier] = useState(tinMultiplier);
  if (tinMultiplier !== previousMultiplier) {
    setPreviousMultiplier(tinMultiplier);
    if (tinMultiplier !== null) setQuery('');
  }

  const changeQuery = useCallback(
    (nextQuery: string): void => {
      if (isScrolled) list.current?.scrollToOffset({ offset: 0, animated: false });
      setQuery(nextQuery);
    },
    [isScrolled],
  );

  // Fills the caches while the keyboard opens, so that no keystroke has to.
  const prepareSearch = useCallback((): void => {
    loadSearchIndex();
    for (const ingredient of INGREDIENTS) formatDensity(ingredient, cupStandard);
  }, [cupStandard]);

  const leadingContent = (
    <LeadingContent
      listItems={listItems}
      isListStale={listItems !== deferredListItems}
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
          onFocus={prepareSearch}
          testID="search-input"
        />
        <TinBanner />
      </View>
      <LeadingContentContext value={leadingContent}>
        <IngredientList
          ref={list}
          listItems={deferredListItems}
          isScrolled={isScrolled}
          onScrolledChange={setIsScrolled}
        />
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
