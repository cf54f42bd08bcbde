import type { OvenRow } from '../data/ovenChart';
import { roundToFraction } from '../lib/fractions';
import type { GasMark } from '../lib/oven';
import { t } from '.';
import { spellFractions } from './formatMeasure';

export function formatGasMark(gas: GasMark): string {
  return typeof gas === 'number' ? roundToFraction(gas).text : t(`oven.${gas}`);
}

/** Returns one oven setting in every unit, in words, for screen readers. */
export function spellOvenSettings({
  celsius,
  fahrenheit,
  fanCelsius,
  gas,
}: Omit<OvenRow, 'gas'> & { gas: GasMark }): string {
  return t('oven.spokenSettings', {
    celsius,
    fahrenheit,
    fan: fanCelsius,
    gas: spellFractions(formatGasMark(gas)),
  });
}
