import { t } from '../../i18n';
import { formatDensityLine } from '../../i18n/formatDensity';
import { formatMeasure, spellFractions, spellMeasure } from '../../i18n/formatMeasure';
import { formatGasMark, spellOvenSettings } from '../../i18n/formatOven';
import { findIngredient } from '../../lib/findIngredient';
import type { ConvertedLine, MeasureRange, RecipeLine } from '../../lib/recipe/types';
import type { CupStandard } from '../../lib/units';

/** The content of a recipe row. */
interface LineDescription {
  /** Null for an unresolved line. */
  value: string | null;
  title: string;
  details: string[];
  /** The value and the title in words, for screen readers. */
  spokenResult: string;
}

/** Returns "44–59 g", or "2 tbsp + 1 tsp – ¼ cup" when the two ends differ in units. */
export function formatMeasureRange({ measure, maximumMeasure }: MeasureRange): string {
  if (maximumMeasure === null) return formatMeasure(measure);
  const [minimumTerm, maximumTerm, ...otherTerms] = [...measure.terms, ...maximumMeasure.terms];
  const sharesUnit =
    otherTerms.length === 0 && minimumTerm?.unit === maximumTerm?.unit && !measure.isUpperBound;
  return sharesUnit
    ? `${minimumTerm?.text}–${formatMeasure(maximumMeasure)}`
    : `${formatMeasure(measure)} – ${formatMeasure(maximumMeasure)}`;
}

function describeConvertedLine(line: ConvertedLine, cupStandard: CupStandard): LineDescription {
  const ingredient = findIngredient(line.ingredientId ?? '');
  const title = ingredient?.name ?? line.name;
  const spokenValue = [line.measure, line.maximumMeasure]
    .flatMap((measure) => (measure ? spellMeasure(measure) : []))
    .join(` ${t('measure.to')} `);
  return {
    value: formatMeasureRange(line),
    title,
    details: [
      line.text,
      ingredient ? formatDensityLine(ingredient, cupStandard) : t('recipe.statedWeight'),
      ...(line.hasExtraAmount ? [t('recipe.extraNotIncluded')] : []),
    ],
    spokenResult: `${spokenValue}, ${title}`,
  };
}

export function describeLine(line: RecipeLine, cupStandard: CupStandard): LineDescription {
  switch (line.kind) {
    case 'converted':
      return describeConvertedLine(line, cupStandard);
    case 'scaled':
      return {
        value: line.quantityText,
        title: line.name,
        details: [
          // The source line adds nothing when the row already reads the same.
          ...(line.text === `${line.quantityText} ${line.name}` ? [] : [line.text]),
          t(`recipe.scaledReasons.${line.reason}`),
          ...(line.hasExtraAmount ? [t('recipe.extraNotIncluded')] : []),
        ],
        spokenResult: `${spellFractions(line.quantityText)} ${line.name}`,
      };
    case 'unresolved':
      return {
        value: null,
        title: line.text,
        details: [t(`recipe.questions.${line.reason}`)],
        spokenResult: line.text,
      };
    // Only a line whose ambiguous amount was kept as written needs a description.
    case 'text':
      return {
        value: '–',
        title: line.text,
        details: [t('recipe.keptUnscaled')],
        spokenResult: line.text,
      };
    case 'temperature':
      return {
        value: `${line.celsius} ${t('oven.units.celsius')}`,
        title: t('recipe.otherSettings', {
          fahrenheit: line.fahrenheit,
          fan: line.fanCelsius,
          gas: formatGasMark(line.gas),
        }),
        details: [line.text],
        spokenResult: spellOvenSettings(line),
      };
  }
}
