import { splitWords } from '../lib/splitWords';
import { MILLILITRES_PER_UNIT } from '../lib/units';
import { INGREDIENTS } from './ingredients';
import { CATEGORIES } from './ingredientTypes';

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('INGREDIENTS', () => {
  it('has 68 entries', () => {
    expect(INGREDIENTS).toHaveLength(68);
  });

  it('has unique ids', () => {
    expect(listDuplicates(INGREDIENTS.map(({ id }) => id))).toEqual([]);
  });

  it('has unique names and aliases, ignoring what search ignores', () => {
    const names = INGREDIENTS.flatMap(({ name, aliases }) => [name, ...aliases]);
    expect(listDuplicates(names.map((name) => splitWords(name).join(' ')))).toEqual([]);
  });

  it('covers the 8 categories in display order', () => {
    expect([...new Set(INGREDIENTS.map(({ category }) => category))]).toEqual(CATEGORIES);
  });

  it('gives every entry an alias and a source', () => {
    expect(
      INGREDIENTS.filter(({ aliases, source }) => aliases.length === 0 || source === ''),
    ).toEqual([]);
  });

  it('gives every leavener, salt and spice a teaspoon weight', () => {
    const smallQuantityEntries = INGREDIENTS.filter(({ category }) =>
      ['leaveners', 'spices'].includes(category),
    );
    expect(smallQuantityEntries.filter(({ tspGrams }) => tspGrams === null)).toEqual([]);
  });

  it.each(INGREDIENTS.filter(({ tspGrams }) => tspGrams !== null))(
    'has spoon weights within 0.5% of the density for $id',
    ({ densityGPerMl, tspGrams, tbspGrams }) => {
      expect(tspGrams / MILLILITRES_PER_UNIT.us.tsp / densityGPerMl).toBeCloseTo(1, 2);
      expect(tbspGrams / MILLILITRES_PER_UNIT.us.tbsp / densityGPerMl).toBeCloseTo(1, 2);
    },
  );

  it.each(INGREDIENTS.filter(({ category }) => category === 'flours'))(
    'warns about scooping $id',
    ({ note }) => {
      expect(note).toMatch(/Spooned and levelled.*20%/);
    },
  );

  it.each(INGREDIENTS.filter(({ id }) => id.startsWith('salt-')))(
    'warns that $id differs from other salts',
    ({ note }) => {
      expect(note).toMatch(/Salts differ/);
    },
  );
});
