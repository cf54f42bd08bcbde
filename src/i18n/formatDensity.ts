import type { Ingredient } from '../data/ingredientTypes';
import { getGramsPerCup } from '../lib/convert';
import { formatDecimal } from '../lib/rounding';
import type { CupStandard } from '../lib/units';
import { t } from '.';

interface DensityTexts {
  /** "120 g" */
  cupWeight: string;
  /** "0.507 g/ml" */
  density: string;
  spoken: string;
}

/** Lists format these for every row on every keystroke. */
const textsByKey = new Map<string, DensityTexts>();

function createDensityTexts(ingredient: Ingredient, cupStandard: CupStandard): DensityTexts {
  const grams = formatDecimal(getGramsPerCup(ingredient, cupStandard), 0);
  const density = ingredient.densityGPerMl.toFixed(3);
  return {
    cupWeight: `${grams} ${t('units.g.plural')}`,
    density: t('measure.density', { density }),
    spoken: t('measure.spokenDensity', { grams, density }),
  };
}

export function formatDensity(ingredient: Ingredient, cupStandard: CupStandard): DensityTexts {
  const key = `${ingredient.id} ${cupStandard}`;
  const texts = textsByKey.get(key) ?? createDensityTexts(ingredient, cupStandard);
  textsByKey.set(key, texts);
  return texts;
}

/** Returns "120 g per cup · 0.507 g/ml". */
export function formatDensityLine(ingredient: Ingredient, cupStandard: CupStandard): string {
  const { cupWeight, density } = formatDensity(ingredient, cupStandard);
  return `${t('measure.perCup', { weight: cupWeight })} · ${density}`;
}
