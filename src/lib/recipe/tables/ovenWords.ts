import { createWordSet } from './createWordSet';

/** Words after which a temperature is that of the oven. */
export const OVEN_WORDS = createWordSet(
  'oven ovens preheat preheated bake baked baking roast roasting',
);
/** Further words that show that a sentence is about the oven. */
export const OVEN_SETTING_WORDS = createWordSet('gas fan');
/** Verbs that change the setting in a sentence about the oven: "reduce the heat to 160C". */
export const ADJUSTMENT_WORDS = createWordSet('reduce lower increase raise turn');

/** Words after which a temperature is that of the food or of another appliance. */
export const NON_OVEN_WORDS = createWordSet(
  'thermometer thermometers probe internal internally register registers registering read reads',
  'reach reaches reached hit hits should until cool cools cooled oil syrup caramel water milk',
  'fryer grill griddle barbecue smoker waffle vide',
);

/** Phrases that contain one of these words without its meaning. */
export const MISLEADING_PHRASES = [
  'dutch oven, french oven, water bath',
  'baking soda, baking powder, baking paper, baking parchment, baking mat',
  'baking sheet, baking tray, baking dish, baking pan, baking tin',
  'gas hob, gas ring, gas stove, gas burner, gas flame',
].flatMap((phrases) => phrases.split(', '));
