import type { ReactElement } from 'react';

import { findIngredient } from '../../lib/findIngredient';
import { usePreferences } from '../../state/appContext';
import { getListPosition } from '../../ui/listStyles';
import { IngredientRow } from './IngredientRow';
import { NoPinsHint } from './NoPinsHint';
import { SectionHeader } from './SectionHeader';

export function PinnedSection(): ReactElement {
  const ingredients = usePreferences((state) => state.pins).flatMap(
    (pin) => findIngredient(pin.ingredientId) ?? [],
  );
  return (
    <>
      <SectionHeader section="pinned" rowCount={ingredients.length} />
      {ingredients.length === 0 && <NoPinsHint />}
      {ingredients.map((ingredient, index) => (
        <IngredientRow
          key={ingredient.id}
          ingredient={ingredient}
          alias={null}
          testIdPrefix="pinned-row"
          {...getListPosition(index, ingredients.length)}
        />
      ))}
    </>
  );
}
