import { convertRecipe } from './convertRecipe';

function convertLine(text, options) {
  return convertRecipe(text, { target: 'weight', cupStandard: 'us', multiplier: 1, ...options })[0];
}

test.each([
  ['flour', 'flour-plain'],
  ['sugar', 'sugar-granulated'],
  ['salt', 'salt-table'],
  ['oil', 'oil-vegetable'],
  ['organic unbleached all purpose flour', 'flour-plain'],
  ['sifted flour', 'flour-plain'],
  ['white whole wheat flour', 'flour-wholemeal'],
  ['plain (all-purpose) flour', 'flour-plain'],
  ['King Arthur® Bread Flour', 'flour-bread'],
  ['icing sugar, sifted', 'sugar-icing'],
  ['(packed) light brown sugar', 'sugar-brown'],
  ['cold, unsalted butter, diced', 'butter'],
  ['grapeseed oil', 'oil-vegetable'],
  ['1% milk', 'milk'],
  ['warm water (105°F)', 'water'],
  ['double cream, whipped', 'cream'],
  ['CRÈME FRAÎCHE', 'cream-soured'],
  ['honey for the glaze', 'honey'],
  ['cornflour mixed with a little water', 'cornflour'],
  ['milk, heated until warm', 'milk'],
  ['salt, or to taste', 'salt-table'],
  ['milk, whole is best', 'milk'],
  ['fridge-cold cultured butter', 'butter'],
  ['finely ground sea salt', 'salt-table'],
  ['salt (depending on the stock)', 'salt-table'],
  ['unseasoned bread crumbs', 'breadcrumbs-dried'],
  ['instant oatmeal', 'oats-rolled'],
  ['uncooked macaroni, cooked and drained', 'pasta-macaroni'],
])('"%s" is %s', (name, ingredientId) => {
  expect(convertLine(`1 cup ${name}`).ingredientId).toBe(ingredientId);
});

test.each([
  ['sugar, powdered', 'sugar-icing'],
  ['flour (almond)', 'almonds-ground'],
  ['kosher salt (I use Morton)', 'salt-kosher-morton'],
  ['corn flour (cornstarch)', 'cornflour'],
  ['oil, such as olive', 'oil-olive'],
])('the note of "%s" narrows it to %s', (name, ingredientId) => {
  expect(convertLine(`1 cup ${name}`).ingredientId).toBe(ingredientId);
});

test.each([
  ['light or dark brown sugar', 'sugar-brown'],
  ['pecans or walnuts', 'pecans'],
  ['corn, peanut or vegetable oil', 'oil-vegetable'],
  ['butter or olive oil', 'butter'],
  ['margarine or butter', 'butter'],
  ['milk or dark chocolate chips', 'chocolate-chips'],
  ['skim or 2% milk', 'milk'],
  ['honey or other sweetener', 'honey'],
  ['water or low-sodium chicken broth', 'water'],
  ['chicken or vegetable stock or water', 'water'],
  ['milk or vegetable stock', 'milk'],
  ['milk, rice milk or soy milk', 'milk'],
  ['avocado or olive oil', 'oil-olive'],
  ['whole milk or unsweetened almond milk', 'milk'],
  ['vanilla or almond extract', 'vanilla-extract'],
  ['shredded cheddar or Monterey Jack', 'cheese-cheddar'],
  ['vegetable, canola, or other neutral oil', 'oil-vegetable'],
])('the alternatives "%s" convert as %s', (name, ingredientId) => {
  expect(convertLine(`1 cup ${name}`).ingredientId).toBe(ingredientId);
});

test.each([
  'oat milk',
  'milk powder',
  'milk, dried',
  'milk chocolate',
  'coconut sugar',
  'sugar snap peas',
  'cooked quinoa',
  'medium-grain rice',
  'Minute® rice',
  'rice or cider vinegar',
  'strawberry ice cream',
  'butter beans',
  'gluten-free flour',
  'garlic salt',
  'vanilla bean paste',
  'fresh yeast',
  'fresh breadcrumbs',
  'ginger, grated',
  'almonds, ground',
  'margarine',
  'chicken or vegetable stock',
  'walnut or hazelnut oil',
  'oats (steel cut)',
  'plain or vanilla soy milk',
  'pink salt',
  'each salt and sugar',
  'constructor',
])('"%s" is an unknown ingredient', (name) => {
  expect(convertLine(`1 cup ${name}`)).toMatchObject({
    kind: 'scaled',
    reason: 'unknownIngredient',
  });
});
