import { t } from '../../i18n';
import {
  formatMeasure,
  listMeasureSegments,
  type MeasureSegment,
  spellMeasure,
  spellMultiplier,
} from '../../i18n/formatMeasure';
import { convertQuantity, convertToMillilitres } from '../../lib/convert';
import { type Measure, roundConverterResult, roundExactQuantity } from '../../lib/measure';
import { type CupStandard, isVolumeUnit, type Unit } from '../../lib/units';
import { getVesselFill, type VesselFill } from '../../lib/vessel';
import { type ConverterState, parseConverterAmount } from '../../state/converterStore';

interface ConversionDescription {
  /** "1 cup × 2 WEIGHS" */
  caption: string;
  resultSegments: MeasureSegment[];
  exactText: string;
  spokenResult: string;
  vesselFill: VesselFill;
}

function getCaptionKey(fromUnit: Unit, toUnit: Unit): 'equals' | 'weighs' | 'fills' {
  if (isVolumeUnit(fromUnit) === isVolumeUnit(toUnit)) return 'equals';
  return isVolumeUnit(fromUnit) ? 'weighs' : 'fills';
}

/** Returns the content of the result card, or null when the amount is invalid. */
export function describeConversion(
  { ingredient, amountText, fromUnit, toUnit, multiplier }: ConverterState,
  cupStandard: CupStandard,
): ConversionDescription | null {
  const amount = parseConverterAmount(amountText, fromUnit);
  if (!amount.ok) return null;

  const source = { amount: amount.value * multiplier.value, unit: fromUnit };
  const result = { amount: convertQuantity(source, toUnit, ingredient, cupStandard), unit: toUnit };
  const roundedResult = roundConverterResult(result, cupStandard);

  const typedMeasure: Measure = {
    terms: [{ value: amount.value, text: amountText.trim(), unit: fromUnit }],
    isUpperBound: false,
  };
  const isMultiplied = multiplier.value !== 1;
  const writtenSuffix = isMultiplied ? ` × ${multiplier.text}` : '';
  const spokenSuffix = isMultiplied ? ` ${spellMultiplier(multiplier)}` : '';

  return {
    caption: t(`converter.${getCaptionKey(fromUnit, toUnit)}`, {
      quantity: formatMeasure(typedMeasure) + writtenSuffix,
    }),
    resultSegments: listMeasureSegments(roundedResult),
    exactText: t('converter.exactly', { quantity: formatMeasure(roundExactQuantity(result)) }),
    spokenResult: t('converter.spokenResult', {
      quantity: spellMeasure(typedMeasure) + spokenSuffix,
      result: spellMeasure(roundedResult),
    }),
    vesselFill: getVesselFill(convertToMillilitres(source, ingredient, cupStandard), cupStandard),
  };
}
