import { INGREDIENTS } from '../data/ingredients';
import { searchIngredients } from './searchIngredients';

function listMatchingIds(query) {
  return searchIngredients(query).map(({ ingredient }) => ingredient.id);
}

describe('searchIngredients', () => {
  it.each([
    ['case', 'PLAIN Flour', 'flour-plain'],
    ['accents', 'creme fraiche', 'cream-soured'],
    ['a hyphen typed as a space', 'all purpose', 'flour-plain'],
    ['an omitted hyphen', 'selfraising', 'flour-self-raising'],
    ['an omitted apostrophe', 'confectioners sugar', 'sugar-icing'],
    ['a curly apostrophe', 'lyle’s', 'syrup-golden'],
    ['extra spaces', '  olive   oil ', 'oil-olive'],
    ['word order', 'sugar brown', 'sugar-brown'],
  ])('ignores %s', (_, query, expectedId) => {
    expect(listMatchingIds(query)[0]).toBe(expectedId);
  });

  it('ranks an exact name first', () => {
    expect(listMatchingIds('milk')).toEqual(['milk', 'milk-condensed', 'buttermilk']);
  });

  it('ranks name matches above alias matches', () => {
    expect(listMatchingIds('treacle')).toEqual(['treacle-black', 'syrup-golden']);
  });

  it('returns the alias that matched', () => {
    expect(searchIngredients('molasses')).toMatchObject([{ alias: 'molasses' }]);
  });

  it('returns no alias when the name matched', () => {
    expect(searchIngredients('honey')).toMatchObject([{ alias: null }]);
  });

  it.each(['saffron', '.*', '---'])('finds nothing for %j', (query) => {
    expect(searchIngredients(query)).toEqual([]);
  });

  it.each(INGREDIENTS)('finds $name by each alias', ({ id, aliases }) => {
    expect(aliases.filter((alias) => !listMatchingIds(alias).includes(id))).toEqual([]);
  });
});
