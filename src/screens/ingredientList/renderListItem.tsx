import type { ReactElement } from 'react';

import { IngredientRow } from './IngredientRow';
import type { ListItem } from './listItems';
import { SectionHeader } from './SectionHeader';

export function renderListItem({ key, ...item }: ListItem): ReactElement {
  return item.type === 'row' ? (
    <IngredientRow key={key} {...item} />
  ) : (
    <SectionHeader key={key} {...item} />
  );
}
