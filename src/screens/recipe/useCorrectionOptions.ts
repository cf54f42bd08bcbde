import { t } from '../../i18n';
import type { LineCorrection, RecipeLine } from '../../lib/recipe/types';
import { useRecipe } from '../../state/appContext';
import type { ListOption } from '../../ui/OptionList';
import { useSheetControls } from '../../ui/SheetHost';

interface CorrectionOptions {
  /** Stores correction for the line and closes the sheet. */
  applyCorrection: (correction: LineCorrection | null) => void;
  /** "Keep as written" and "Undo my change", where each applies. */
  commonOptions: ListOption[];
}

export function useCorrectionOptions(line: RecipeLine): CorrectionOptions {
  const correctLine = useRecipe((state) => state.correctLine);
  const { closeSheet } = useSheetControls();

  function applyCorrection(correction: LineCorrection | null): void {
    correctLine(line.correctionKey, correction);
    closeSheet();
  }

  const keepOption = {
    title: t('recipe.keepAsWritten'),
    onPress: () => applyCorrection({ keepAsWritten: true }),
  };
  const undoOption = { title: t('recipe.undoCorrection'), onPress: () => applyCorrection(null) };
  return {
    applyCorrection,
    commonOptions: [
      ...(line.kind === 'scaled' ? [] : [keepOption]),
      ...(line.correction ? [undoOption] : []),
    ],
  };
}
