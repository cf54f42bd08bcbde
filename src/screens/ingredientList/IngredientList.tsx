import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { t } from '../../i18n';
import { isSearchQuery } from '../../lib/searchIngredients';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useScrollProps } from '../../ui/useScrollProps';
import { createListItems, type ListItem } from './listItems';
import { renderListItem } from './renderListItem';

/** The content of the first cell. It arrives by context, so the list does not render with it. */
export const LeadingContentContext = createContext<ReactNode>(null);

const LEADING_CELL = { type: 'leading', key: 'leading' } as const;
/** Keeps the visible rows still when pinning changes the Pinned section above the screen. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

export type ListCell = ListItem | typeof LEADING_CELL;

function LeadingCell(): ReactNode {
  return use(LeadingContentContext);
}

function renderCell({ item }: ListRenderItemInfo<ListCell>): ReactElement {
  return item.type === 'leading' ? <LeadingCell /> : renderListItem(item);
}

interface IngredientListProps {
  query: string;
  ref: Ref<FlatList<ListCell>>;
}

/** The virtualized list: one cell for the leading content, then the trailing items for query. */
export const IngredientList = memo(function IngredientList({
  query,
  ref,
}: IngredientListProps): ReactElement {
  const scrollProps = useScrollProps();

  const [isScrolled, setIsScrolled] = useState(false);
  const { leadingItems, trailingItems } = createListItems(query);
  const count = leadingItems.length + trailingItems.length;
  useAnnouncement(isSearchQuery(query) ? t('search.matches', { count }) : null);

  return (
    <FlatList
      {...scrollProps}
      ref={ref}
      data={[LEADING_CELL, ...trailingItems]}
      renderItem={renderCell}
      initialNumToRender={2}

      // Search runs at the top, where off-screen rows would only delay the next keystroke.
      windowSize={isScrolled ? 7 : 2}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      maxToRenderPerBatch={4}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      testID="ingredient-list"
    />
  );
});
