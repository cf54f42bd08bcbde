import { createWordSet } from './createWordSet';

/** The value of a word is its index plus 1. */
export const INTEGER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);

export const DENOMINATOR_WORDS: ReadonlyMap<string, number> = new Map([
  ['half', 2],
  ['third', 3],
  ['thirds', 3],
  ['quarter', 4],
  ['quarters', 4],
  ['fourth', 4],
  ['fourths', 4],
  ['eighth', 8],
]);

export const RANGE_WORDS = createWordSet('- to or ~');
export const ADDITION_WORDS = createWordSet('plus + and &');
export const SUBTRACTION_WORDS = createWordSet('minus less');

/** Words that make a cup or spoon other than level, anywhere in the line. */
export const NOT_LEVEL_WORDS = createWordSet(
  'heaped heaping heap rounded mounded generous generously scant shy skimpy overflowing',
);
/** Words that do the same only before the unit: "1 large tbsp", "just under 1 cup". */
export const UNIT_SIZE_WORDS = createWordSet('good large big small under over almost nearly');
/** Other words that can stand between a number and its unit. */
export const UNIT_MODIFIER_WORDS = createWordSet(
  'level full packed firmly tightly loosely lightly well slightly very',
);

export const APPROXIMATION_WORDS = createWordSet(
  'about approx approximately around roughly ca ~ ≈ just nearly almost',
);
/** Further words that can precede the first amount of a line. */
export const LEADING_WORDS = createWordSet('a an . : up to optional additional another extra plus');
export const EACH_WORDS = createWordSet('each apiece ea per');
export const TOTAL_WORDS = createWordSet('total altogether combined together all');
/** Further words that can accompany a restated amount: "(weighing 2 lb)", "or 125 g". */
export const EQUIVALENT_WORDS = createWordSet(
  'or x × * . - weighing weight wt net size by of a an packed',
);

/** Words that start a remark on the ingredient: "for dusting", "at room temperature". */
export const REMARK_WORDS = createWordSet('for to at with from in into if as plus + minus not');
/** Words that introduce a variety of the ingredient: "such as canola". */
export const EXAMPLE_WORDS = createWordSet('such like preferably ideally eg');
/** Words after which an amount belongs to something else: "mixed with water (30 g)". */
export const OTHER_INGREDIENT_WORDS = createWordSet('with from in plus +');

export const CONTAINER_WORDS = createWordSet(
  'can tin jar pack packet package pkg pkt box boxe bag bottle carton tub pot tube container',
  'envelope sachet block brick pouch pouche punnet',
);
/** Items that are sold or served by their individual weight. */
export const PORTION_WORDS = createWordSet(
  'fillet filet steak breast chop cutlet leg thigh shank loin tenderloin rack portion piece',
  'bar square stick loaf loave log ball roll sheet round wheel lobster hen fish trout bass duck',
  'chicken bird',
);
export const ITEM_SIZE_WORDS = createWordSet('small medium large big jumbo');

/** Words of "finely grated zest and juice of 1 lemon" before the amount. */
export const EXTRACT_WORDS = createWordSet(
  'the juice zest rind peel seeds leaves pulp flesh grated finely freshly fresh squeezed pared',
  'strained scraped and & of from ,',
);

/** Words that show that the preceding number does not count an ingredient. */
export const NON_COUNT_WORDS = createWordSet(
  'second sec minute min hour m hr h days week month year time am pm',
  'inch inche in cm mm centimetre centimeter " ″ ° degree deg c f mg iu percent',
  'serving people person calorie kcal cal kj stars review rating comment vote from step ingredient layer bowl st nd rd th',
);
/** Labels of recipe metadata and nutrition facts: "Yield: 2 cups", "Protein 5 g". */
export const METADATA_WORDS = createWordSet(
  'serve serving make yield prep preparation cook time total step note tip oven temperature gas',
  'calorie kcal energy protein carb carbohydrate fibre fiber sodium cholesterol saturate',
  'saturated nutrition rating page method difficulty level portion size storage',
);
export const NUTRIENT_WORDS = createWordSet(
  'calories kcal kcals kj energy protein carb carbs carbohydrate carbohydrates sugars fibre fiber',
  'saturates saturated unsaturated monounsaturated polyunsaturated trans sodium cholesterol',
);
/** Nutrients that are also ingredients. */
export const NUTRIENT_INGREDIENT_WORDS = createWordSet('fat sugar salt');
export const NUTRITION_FILLER_WORDS = createWordSet(
  'g gram grams mg total net added dietary of which low high in per serving',
);
export const EQUIPMENT_WORDS = createWordSet(
  'pan dish dishe ramekin skillet saucepan mould mold basin bowl tin casserole',
);

/** First words of a method step. Excludes verbs that also start a name, such as "brown". */
export const STEP_START_WORDS = createWordSet(
  'add allow arrange bake beat blend boil bring brush chill combine cool cover cut divide drain',
  'dissolve fold grease heat knead leave let line measure melt mix place pour preheat prepare put',
  'reduce remove repeat reserve return rub serve set sieve sift simmer stir take tip transfer',
  'turn use weigh whisk sprinkle drizzle scatter cook dust fry spread refrigerate',
  'carefully gently gradually slowly',
  'after before finally for in meanwhile next now once then to using when while',
);
/** Words that start a step or a name. They start a step in a line that ends in a full stop. */
export const STEP_OR_NAME_WORDS = createWordSet(
  'butter chop cream dice drop fill flour grate lightly mash peel press roast roll scoop scrape',
  'season shape slice spoon store toast top wrap',
);
/** Words that occur near the start of a sentence but not of an ingredient name. */
export const SENTENCE_WORDS = createWordSet(
  'the together until your you our my is are it this we i',
);

export const HEADING_WORDS = createWordSet(
  'ingredients method instructions directions preparation steps notes equipment',
  'topping filling icing frosting glaze crust base dough batter sauce',
);
