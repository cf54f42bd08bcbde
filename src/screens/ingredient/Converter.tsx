import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { MultiplierPicker } from '../../components/MultiplierPicker';
import { StackHeader } from '../../components/ScreenHeader';
import type { Ingredient } from '../../data/ingredientTypes';
import { t } from '../../i18n';
import { DEFAULT_MULTIPLIER } from '../../lib/multipliers';
import { usePreferences, useTins } from '../../state/appContext';
import { createConverterStore } from '../../state/converterStore';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { AmountCard } from './AmountCard';
import { ConversionResult } from './ConversionResult';
import { IngredientSummary } from './IngredientSummary';
import { MeasuresTable } from './MeasuresTable';
import { PinButton } from './PinButton';

/** Each child subscribes to its own part of the store, so a keystroke does not render the screen. */
export function Converter({ ingredient }: { ingredient: Ingredient }): ReactElement {
  const weightUnit = usePreferences((state) => state.settings.weightUnit);
  const initialMultiplier = useTins((state) => state.appliedMultiplier) ?? DEFAULT_MULTIPLIER;
  const [store] = useState(() => createConverterStore(ingredient, weightUnit, initialMultiplier));
  const multiplier = useStore(store, (state) => state.multiplier);

  return (
    <Screen>
      <StackHeader action={<PinButton ingredient={ingredient} />} />
      <ScreenScrollView>
        <IngredientSummary ingredient={ingredient} />
        <ConversionResult store={store} />
        <AmountCard store={store} />
        <MultiplierPicker selected={multiplier} onSelect={store.getState().setMultiplier} />
        <MeasuresTable store={store} />
        {ingredient.note !== null && <Notice text={ingredient.note} />}
        <AppText variant="caption" color="textMuted">
          {t('converter.source', { source: ingredient.source })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
