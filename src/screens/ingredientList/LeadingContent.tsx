import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '../../i18n';
import { EmptyState } from '../../ui/EmptyState';
import { FIRST_SECTION_HEADER, type ListItems } from './listItems';
import { PinnedSection } from './PinnedSection';
import { RecipeCard } from './RecipeCard';
import { renderListItem } from './renderListItem';

/** A constant element, which React does not render again when the query changes. */
const CATALOGUE_HEADER = (
  <>
    <RecipeCard />
    <PinnedSection />
    {renderListItem(FIRST_SECTION_HEADER, 0)}
  </>
);

interface LeadingContentProps {
  listItems: ListItems;
  /** True while the rest of the list still shows the previous query. */
  isListStale: boolean;
  onClearSearch: () => void;
}

/** The top of the list, which is what shows above the keyboard. */
export function LeadingContent({
  listItems: { matchCount, leadingItems, trailingItems },
  isListStale,
  onClearSearch,
}: LeadingContentProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();

  return (
    // A short result pushes the stale rows off the screen until they unmount.
    <View style={isListStale && trailingItems.length === 0 && { minHeight: windowHeight }}>
      <View style={matchCount !== null && styles.hidden}>{CATALOGUE_HEADER}</View>
      {leadingItems.map(renderListItem)}
      {matchCount === 0 && (
        <EmptyState
          title={t('search.noMatches')}
          message={t('search.noMatchesHelp')}
          actionLabel={t('search.clear')}
          onAction={onClearSearch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
