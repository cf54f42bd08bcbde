import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatDensityLine } from '../../i18n/formatDensity';
import { findIngredient } from '../../lib/findIngredient';
import type { LineChoice, RecipeLine } from '../../lib/recipe/types';
import type { CupStandard } from '../../lib/units';
import { useCupStandard } from '../../state/appContext';
import { AppText } from '../../ui/AppText';
import { type ListOption, OptionList } from '../../ui/OptionList';
import { Sheet } from '../../ui/Sheet';
import { useSheetControls } from '../../ui/SheetHost';
import { formatMeasureRange } from './describeLine';
import { IngredientPickerSheet } from './IngredientPickerSheet';
import { useCorrectionOptions } from './useCorrectionOptions';

function describeChoice(
  choice: LineChoice,
  cupStandard: CupStandard,
): Pick<ListOption, 'title' | 'detail'> {
  switch (choice.type) {
    case 'ingredient': {
      const ingredient = findIngredient(choice.ingredientId);
      return {
        title: ingredient?.name ?? '',
        detail: ingredient && formatDensityLine(ingredient, cupStandard),
      };
    }
    case 'entryPreparation': {
      const ingredient = findIngredient(choice.ingredientId);
      return {
        title: t('recipe.entryPreparation', { name: ingredient?.name }),
        detail: ingredient?.note ?? undefined,
      };
    }
    case 'amount':
      return { title: choice.amountText };
    case 'unit':
      return { title: t(`recipe.unitReadings.${choice.unit}`) };
    case 'weightScope':
      return { title: t(`recipe.weightScopes.${choice.scope}`) };
    case 'level':
      return { title: t('recipe.level') };
  }
}

/** Asks which reading of an unresolved line is meant, or offers to undo an answered one. */
export function QuestionSheet({ line }: { line: RecipeLine }): ReactElement {
  const cupStandard = useCupStandard();
  const { openSheet } = useSheetControls();
  const { applyCorrection, commonOptions } = useCorrectionOptions(line);

  const choices = line.kind === 'unresolved' ? line.choices : [];
  const choiceOptions = choices.map((choice): ListOption => ({
    ...describeChoice(choice, cupStandard),
    value: choice.result ? formatMeasureRange(choice.result) : undefined,
    onPress: () => applyCorrection(choice.correction),
  }));
  const pickerOption = {
    title: t('recipe.otherIngredient'),
    onPress: () => openSheet(<IngredientPickerSheet line={line} />),
  };

  return (
    <Sheet
      title={t(line.kind === 'unresolved' ? `recipe.questions.${line.reason}` : 'recipe.answered')}
    >
      <AppText color="textMuted" numberOfLines={3}>
        {line.text}
      </AppText>
      <OptionList options={choiceOptions} />
      <OptionList
        options={line.acceptsIngredient ? [pickerOption, ...commonOptions] : commonOptions}
      />
    </Sheet>
  );
}
