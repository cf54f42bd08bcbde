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
  'oats-rolled': [
    'oats',
    'old-fashioned oatmeal',
    'quick oatmeal',
    'instant oatmeal',
    'rolled oatmeal',
  ],
  'rice-long-grain': ['rice'],
  'breadcrumbs-dried': ['unseasoned breadcrumbs', 'unseasoned bread crumbs'],
  raisins: ['sultana raisins'],
  'bicarbonate-of-soda': ['bicarbonate soda', 'bi-carb'],
  'yeast-active-dry': ['yeast'],
  'cinnamon-ground': ['cinammon', 'cinamon'],
  'salt-table': ['salt', 'pouring salt', 'finely ground sea salt'],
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

/** Names that can qualify a later noun instead of standing alone: "walnut or hazelnut oil". */
export const ATTRIBUTE_RULES = [
  {
    names: createWordSet('walnut pecan oat rice vanilla currant milk cinnamon ginger'),
    nouns: createWordSet(
      'oil vinegar wine extract yogurt yoghurt milk jelly flour meal chip chocolate noodle',
    ),
  },
  { names: createWordSet('almond avocado hazelnut sesame soy'), nouns: createWordSet('oil milk') },
  {
    names: createWordSet('beef chicken fish lamb veal vegetable'),
    nouns: createWordSet('stock broth'),
  },
];

/**
 * Endings of names without an entry, by the id of an entry that weighs the same to within about
 * 5%. They count only as alternatives: "water or chicken stock".
 */
export const SUBSTITUTE_ENDINGS: Record<string, readonly string[]> = {
  butter: ['margarine', 'vegan butter'],
  shortening: ['lard'],
  cream: ['half half'],
  milk: ['almond milk', 'oat milk', 'rice milk', 'soy milk', 'soya milk', 'dairy milk', 'soymilk'],
  water: ['stock', 'broth', 'dashi', 'wine', 'beer'],
  'oil-vegetable': ['oil'],
  honey: ['agave', 'agave nectar', 'agave syrup'],
  'cheese-cheddar': ['jack', 'jack cheese', 'mozzarella', 'mozzarella cheese'],
  'vanilla-extract': ['almond extract', 'lemon extract', 'orange extract', 'maple extract'],
};

/** Liquids for which recipes can write "oz" for fluid ounces. */
export const LIQUID_IDS = createWordSet('milk buttermilk cream water oil-vegetable oil-olive');
/** Last words of names without an entry for which "oz" always means fluid ounces. */
export const DRINK_NAMES = createWordSet(
  'juice syrup liqueur rum gin vodka whiskey whisky bourbon brandy cognac tequila vermouth sherry',
  'wine champagne beer ale stout cider soda vinegar dressing prosecco tonic cola lemonade',
  'amaretto bailey campari cointreau curacao kahlua marnier schnapp sec',
);
/** Those of LIQUID_IDS for which an ounce and a fluid ounce differ by more than 5%. */
export const DENSE_LIQUID_IDS = createWordSet('milk buttermilk');
