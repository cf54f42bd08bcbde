import { MINIMUM_ROW_HEIGHT } from '../../ui/listStyles';
import { LEADING_ROW_COUNT, type ListItem } from './listItems';

/** The least height that the title, the search field and the tab bar take from the window. */
const CONTROLS_HEIGHT = 180;
const MINIMUM_PAGE_SIZE = 4;

/**
 * Groups trailingItems into pages, because the list lays out and measures every cell on each
 * change. The leading rows and one page fill a window of windowHeight.
 */
export function createPages(trailingItems: ListItem[], windowHeight: number): ListItem[][] {
  const visibleRowCount = Math.ceil((windowHeight - CONTROLS_HEIGHT) / MINIMUM_ROW_HEIGHT);
  const pageSize = Math.max(visibleRowCount - LEADING_ROW_COUNT, MINIMUM_PAGE_SIZE);
  return Array.from({ length: Math.ceil(trailingItems.length / pageSize) }, (_, pageIndex) =>
    trailingItems.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
}
