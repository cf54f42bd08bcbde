import { createWordSet } from './createWordSet';

/** Names that recipes use in addition to the name and aliases of each entry, by ingredient id. */
export const EXTRA_NAMES: Record<string, readonly string[]> = {
  'flour-plain': ['flour', 'allpurpose flour'],
  'flour-wholemeal': ['whole grain flour'],
  'sugar-granulated': ['sugar'],
  'sugar-caster': ['super fine sugar'],
  'sugar-icing': ['powder sugar'],
  'chocolate-chips': ['chocolate bits'],
  cream: ['cream'],
  'cheese-cheddar': ['cheddar'],
  butter: ['sweet cream butter'],
  'oil-vegetable': [
    'oil',
    'corn oil',
    'peanut oil',
    'groundnut oil',
    'safflower oil',
    'grapeseed oil',
    'rape seed oil',
    'grape seed oil',
    'salad oil',
  ],
  'oats-rolled': ['oats', 'old-fashioned oatmeal', 'quick oatmeal'],
  'rice-long-grain': ['rice'],
  raisins: ['sultana raisins'],
  'bicarbonate-of-soda': ['bicarbonate soda'],
  'yeast-active-dry': ['yeast'],
  'cinnamon-ground': ['cinammon', 'cinamon'],
  'salt-table': ['salt'],
  'salt-kosher-diamond-crystal': ['Diamond Crystal'],
  'salt-flaky': ['flaky salt', 'salt flakes'],
};

export const KOSHER_SALT_IDS = ['salt-kosher-diamond-crystal', 'salt-kosher-morton'];

/** Names that need the user's choice, even with one candidate. They override equal aliases. */
export const AMBIGUOUS_NAMES: Record<string, readonly string[]> = {
  'kosher salt': KOSHER_SALT_IDS,
  'coarse salt': ['salt-coarse', ...KOSHER_SALT_IDS],
  'coarse kosher salt': KOSHER_SALT_IDS,
  'sea salt': ['salt-table', 'salt-flaky', 'salt-coarse'],
  'corn flour': ['cornflour', 'cornmeal'],
  breadcrumbs: ['breadcrumbs-dried'],
  'bread crumbs': ['breadcrumbs-dried'],
  ginger: ['ginger-ground'],
  oatmeal: ['oats-rolled'],
};

/** Words that name a class of ingredients, which a note can narrow: "flour (chickpea)". */
export const GENERIC_NAMES = createWordSet('flour sugar salt milk cream rice butter');

/** Names that also qualify one of PRODUCT_NOUNS: "walnut or hazelnut oil". */
export const ATTRIBUTE_NAMES = createWordSet(
  'walnut pecan oat rice vanilla currant milk cinnamon ginger',
);
export const PRODUCT_NOUNS = createWordSet(
  'oil vinegar wine extract yogurt yoghurt milk jelly flour meal chip chocolate noodle',
);

/** Ingredients without an entry that weigh the same as one. They count only as alternatives. */
export const SUBSTITUTE_IDS: ReadonlyMap<string, string> = new Map([
  ['margarine', 'butter'],
  ['lard', 'shortening'],
  ['half half', 'cream'],
]);

/** Liquids for which recipes can write "oz" for fluid ounces. */
export const LIQUID_IDS = createWordSet('milk buttermilk cream water oil-vegetable oil-olive');
/** Last words of names without an entry for which "oz" always means fluid ounces. */
export const DRINK_NAMES = createWordSet(
  'juice syrup liqueur rum gin vodka whiskey whisky bourbon brandy cognac tequila vermouth sherry',
  'wine champagne beer ale stout cider soda vinegar dressing',
);
/** Those of LIQUID_IDS for which an ounce and a fluid ounce differ by more than 5%. */
export const DENSE_LIQUID_IDS = createWordSet('milk buttermilk');
