import { formatFractionOrDecimal } from '../lib/fractions';
import type { AmountFailure } from '../lib/parseAmount';
import { t } from '.';

type FieldHints = Record<Exclude<AmountFailure['error'], 'ambiguous'>, string>;

/** Returns the hint for failure from a field's own hints. The ambiguous hint is the same for all. */
export function formatAmountHint(failure: AmountFailure, fieldHints: FieldHints): string {
  if (failure.error !== 'ambiguous') return fieldHints[failure.error];
  const [smaller, larger] = failure.readings.map((value) =>
    formatFractionOrDecimal(value, 1e-9, 3),
  );
  return t('common.ambiguousAmount', { smaller, larger });
}
