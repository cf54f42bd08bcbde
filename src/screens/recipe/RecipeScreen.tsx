import { type ReactElement, useState } from 'react';

import { StackHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import type { Multiplier } from '../../lib/multipliers';
import { useRecipe, useTins } from '../../state/appContext';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useSheetControls } from '../../ui/SheetHost';
import { RecipeEditor } from './RecipeEditor';
import { RecipeResults } from './RecipeResults';

export function RecipeScreen(): ReactElement {
  const { openSheet } = useSheetControls();
  const hasText = useRecipe((state) => state.text !== '');
  const isEditing = useRecipe((state) => state.isEditing);
  const batchMultiplier = useRecipe((state) => state.batchMultiplier);
  const updateRecipe = useRecipe((state) => state.updateRecipe);
  const clearRecipe = useRecipe((state) => state.clearRecipe);
  const tinMultiplier = useTins((state) => state.appliedMultiplier);
  const [isTinSelected, setIsTinSelected] = useState(true);

  function selectMultiplier(multiplier: Multiplier): void {
    setIsTinSelected(multiplier.isCustom);
    if (!multiplier.isCustom) updateRecipe({ batchMultiplier: multiplier });
  }

  function requestClear(): void {
    openSheet(
      <ConfirmSheet
        title={t('recipe.clearTitle')}
        message={t('recipe.clearText')}
        confirmLabel={t('recipe.clear')}
        onConfirm={clearRecipe}
      />,
    );
  }

  return (
    <Screen>
      <StackHeader
        action={
          hasText && (
            <IconButton
              icon="trash-can-outline"
              label={t('recipe.clear')}
              testID="recipe-clear-button"
              onPress={requestClear}
            />
          )
        }
      />
      {isEditing ? (
        <RecipeEditor />
      ) : (
        <RecipeResults
          multiplier={isTinSelected && tinMultiplier ? tinMultiplier : batchMultiplier}
          onSelectMultiplier={selectMultiplier}
        />
      )}
    </Screen>
  );
}
