import { convertRecipe } from './convertRecipe';

function convertLine(text, options) {
  return convertRecipe(text, { target: 'weight', cupStandard: 'us', multiplier: 1, ...options })[0];
}

test.each([
  'Preheat the oven to 400°F.',
  'Preheat the oven to 400 degrees F (205 degrees C).',
  'Bake at 400º F for 20 minutes.',
  'Bake at 400-425F.',
  'Oven: 200℃',
  '2 Heat the oven to gas mark 6.',
  'Heat the oven to 200C/180C fan/gas 6.',
  'Heat the oven to 200C (fan 180C).',
  'Heat the oven to 180°C fan (200°C conventional).',
  'Heat the oven to 180°C fan-forced.',
  'Heat a fan oven to 180C.',
  'Warm the milk to 130°F. Set the oven to 400°F.',
  'Heat the oven, with a rack in the center, to 400°F.',
  'Bake in a water bath at 400°F.',
  'Let the oven cool to 200C.',
  'Brush with milk and put in a 200C oven.',
  'Brush with milk, lower the heat to 200C and bake.',
  'Preheat the oven to 400°F (if using a convection oven, 375°F).',
  'Heat the oven to 200/180C/gas 6.',
  'Bake at 180C fan 25 minutes.',
  'Bake at 400°F until the centre reads 190°F.',
])('%s is 200 °C', (text) => {
  expect(convertLine(text)).toMatchObject({
    kind: 'temperature',
    celsius: 200,
    fahrenheit: 400,
    fanCelsius: 180,
    gas: 6,
  });
});

test.each([
  ['gas ½', 0.5],
  ['170°C', 3],
  ['195°C', 5],
  ['90°C', 'belowChart'],
  ['500°F', 'aboveChart'],
])('the nearest gas mark to %s is %s', (setting, gas) => {
  expect(convertLine(`Bake at ${setting}.`).gas).toBe(gas);
});

test.each([
  'Cook the caramel to 245°F.',
  'Bake at 350 degrees.',
  'Bake until a thermometer shows 200°F.',
  'Bring the fat to 350°F in a Dutch oven.',
  'Bake for 30 minutes; the loaf should be 200°F inside.',
  'Remove from the oven when the custard reaches 170°F.',
  'Preheat a deep-fat fryer to 180C.',
  'Boil the sugar on a gas hob to 150C.',
  'Lower the oven by 50C.',
  'Bake at 900°F.',
])('%s is text', (text) => {
  expect(convertLine(text).kind).toBe('text');
});

test('a temperature is not multiplied', () => {
  expect(convertLine('Bake at 180°C.', { multiplier: 2 }).celsius).toBe(180);
});
