import { createContext, memo, type ReactElement, type ReactNode, type Ref, use } from 'react';
import { FlatList, type ListRenderItemInfo, useWindowDimensions } from 'react-native';

import { t } from '../../i18n';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useScrollProps } from '../../ui/useScrollProps';
import { createPages } from './createPages';
import type { ListItem, ListItems } from './listItems';
import { renderListItem } from './renderListItem';

/** The content of the first cell. It arrives by context, so the list does not render with it. */
export const LeadingContentContext = createContext<ReactNode>(null);

/** Keeps the visible rows still when pinning changes the Pinned section above the screen. */
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

function LeadingCell(): ReactNode {
  return use(LeadingContentContext);
}

function renderCell({ item: page, index }: ListRenderItemInfo<ListItem[]>): ReactElement {
  return index === 0 ? <LeadingCell /> : <>{page.map(renderListItem)}</>;
}

interface IngredientListProps {
  listItems: ListItems;
  isScrolled: boolean;
  onScrolledChange: (isScrolled: boolean) => void;
  ref: Ref<FlatList<ListItem[]>>;
}

/** The virtualized list: one cell for the leading content, then one for each page of items. */
export const IngredientList = memo(function IngredientList({
  listItems: { matchCount, leadingItems, trailingItems },
  isScrolled,
  onScrolledChange,
  ref,
}: IngredientListProps): ReactElement {
  const scrollProps = useScrollProps();
  const { height: windowHeight } = useWindowDimensions();

  useAnnouncement(matchCount === null ? null : t('search.matches', { count: matchCount }));

  return (
    <FlatList
      {...scrollProps}
      ref={ref}
      data={[leadingItems, ...createPages(trailingItems, windowHeight)]}
      renderItem={renderCell}
      initialNumToRender={2}
      // Search runs at the top, where off-screen rows would only delay the next keystroke.
      windowSize={isScrolled ? 7 : 1}
      onScroll={({ nativeEvent }) => onScrolledChange(nativeEvent.contentOffset.y > 0)}
      maxToRenderPerBatch={1}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      testID="ingredient-list"
    />
  );
});
