import type { ReactElement } from 'react';

import { IngredientRow } from './IngredientRow';
import type { ListItem } from './listItems';
import { SectionHeader } from './SectionHeader';

/** Items are keyed by index, so a keystroke updates the mounted rows and does not replace them. */
export function renderListItem(item: ListItem, index: number): ReactElement {
  return item.type === 'row' ? (
    <IngredientRow key={index} {...item} />
  ) : (
    <SectionHeader key={index} {...item} />
  );
}
