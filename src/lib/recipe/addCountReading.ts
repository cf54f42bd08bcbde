import type { LocatedAmount } from './locateAmount';
import { type ParsedQuantity, parseQuantity } from './parseQuantity';
import { CONTAINER_WORDS, PORTION_WORDS } from './tables/lineWords';
import { getValue, listStems } from './tokenize';
import { listTerms } from './writtenQuantity';

/**
 * Returns the quantity with both readings when its digits can also be a count and a size:
 * "2 1/4-ounce packets" is 2 × ¼ oz or 2¼ oz, and "1 250 g flour" is 1 × 250 g or 1250 g.
 */
export function addCountReading({ tokens, startIndex, quantity }: LocatedAmount): ParsedQuantity {
  const [term] = quantity.minimum;
  if (term === undefined || listTerms(quantity).length > 1) return quantity;
  const value = term.readings.smaller;
  const words = listStems(tokens.slice(quantity.endIndex));

  if (term.unit !== null) {
    const isMixedNumber = /^[1-6] \d\/\d$/.test(getValue(tokens, startIndex));
    if (!isMixedNumber || !CONTAINER_WORDS.has(words[0] ?? '')) return quantity;
    const total = Math.floor(value) * (value % 1);
    // Yeast is sold in packets of ¼ oz.
    const isYeastPacket = value % 1 === 0.25 && words.includes('yeast');
    const readings = { smaller: total, larger: isYeastPacket ? total : value };
    return { ...quantity, minimum: [{ ...term, readings }] };
  }

  const digits = getValue(tokens, quantity.endIndex);
  const size =
    /^\d{3}$/.test(digits) && Number.isInteger(value)
      ? parseQuantity(tokens, quantity.endIndex)
      : null;
  const sizeTerm = size?.minimum[0];
  const namesItems = words.some((word) => CONTAINER_WORDS.has(word) || PORTION_WORDS.has(word));
  if (!size || !sizeTerm?.unit || size.maximum || namesItems) return quantity;
  const readings = { smaller: value * Number(digits), larger: value * 1000 + Number(digits) };
  return { ...size, minimum: [{ ...sizeTerm, readings }] };
}
