import type { Measure } from '../measure';
import type { GasMark } from '../oven';
import type { CupStandard, WeightUnit } from '../units';

export type RecipeTarget = 'weight' | 'volume';

export interface RecipeOptions {
  target: RecipeTarget;
  cupStandard: CupStandard;
  multiplier: number;
  /** The unit of the weight target. Defaults to 'g'. */
  weightUnit?: WeightUnit;
  /** Keyed by the correctionKey of a line. */
  corrections?: ReadonlyMap<string, LineCorrection>;
}

/**
 * One meaning of an ambiguous unit: "T" in capitals, a pint, quart or gallon, or ounces of milk.
 */
export type UnitReading =
  | 'tbsp'
  | 'tsp'
  | 'pintUs'
  | 'pintUk'
  | 'quartUs'
  | 'quartUk'
  | 'gallonUs'
  | 'gallonUk'
  | 'oz'
  | 'floz';

/** Whether the weight in "4 fillets (6 oz)" is that of each item or of all items. */
export type WeightScope = 'each' | 'total';

/** The user's answers for one line. */
export interface LineCorrection {
  /** Replaces the matched ingredient. Overrides keepAsWritten. */
  ingredientId?: string;
  /** Multiplies the line without converting it. Store it alone: { keepAsWritten: true }. */
  keepAsWritten?: boolean;
  amountReading?: 'smaller' | 'larger';
  unitReading?: UnitReading;
  weightScope?: WeightScope;
  treatAsLevel?: boolean;
  useEntryPreparation?: boolean;
}

/** A rounded, multiplied quantity. maximumMeasure is set for a range such as "3–4 tbsp". */
export interface MeasureRange {
  measure: Measure;
  maximumMeasure: Measure | null;
}

interface BaseLine {
  /** The source line, trimmed. */
  text: string;
  /** Depends on the text of this line only, so identical lines share a correction. */
  correctionKey: string;
  /** The correction that was applied, or null. */
  correction: LineCorrection | null;
  /** Whether the line has a weight or volume to which correction.ingredientId can apply. */
  acceptsIngredient: boolean;
}

export interface ConvertedLine extends BaseLine, MeasureRange {
  kind: 'converted';
  /** Multiplied and unrounded; the minimum of a range. */
  grams: number;
  /** Null for a stated weight of an unknown ingredient. */
  ingredientId: string | null;
  /** The line without its quantity: "marzipan, chopped". */
  name: string;
  /** True when grams comes from a weight in the line, false when it comes from a density. */
  isWeightStated: boolean;
  /** True when a further amount is excluded and not multiplied: "plus 2 tbsp for dusting". */
  hasExtraAmount: boolean;
}

export interface ScaledLine extends BaseLine {
  kind: 'scaled';
  /** The multiplied amount, then the unit as written, if any: "2", "1½ cups", "6–8 tbsp". */
  quantityText: string;
  /** The line without its quantity: "large eggs". */
  name: string;
  reason: 'count' | 'unknownIngredient' | 'keptAsWritten';
  /** True when a further amount is excluded and not multiplied: "2 eggs, plus 1 yolk". */
  hasExtraAmount: boolean;
}

/** What a choice selects. */
export type ChoiceReading =
  | { type: 'ingredient'; ingredientId: string }
  /** amountText is the unmultiplied number with the unit as written: "1.25 g", "1250 g". */
  | { type: 'amount'; amountText: string }
  | { type: 'unit'; unit: UnitReading }
  | { type: 'weightScope'; scope: WeightScope }
  | { type: 'level' }
  | { type: 'entryPreparation'; ingredientId: string };

export type LineChoice = ChoiceReading & {
  /** The complete correction to store. It includes the earlier answers for the line. */
  correction: LineCorrection;
  /** The result of the choice, or null when it leads to another question or to a scaled line. */
  result: MeasureRange | null;
};

export type UnresolvedReason =
  /** "1,250 g", "11/2 cups". Choices: amount. */
  | 'amount'
  /** "1 pint", "1 T SALT", "8 oz milk". Choices: unit. */
  | 'unit'
  /** "4 fillets (6 oz)". Choices: weightScope. */
  | 'weightScope'
  /** "kosher salt". Choices: ingredient. */
  | 'saltBrand'
  /** "corn flour", "coarse salt". Choices: ingredient. */
  | 'ingredient'
  /** "honey or maple syrup". Choices: ingredient. */
  | 'alternatives'
  /** "heaped", "scant". Choice: level. */
  | 'notLevel'
  /** "pecan halves", "loosely packed brown sugar". Choice: entryPreparation. */
  | 'preparation';

export interface UnresolvedLine extends BaseLine {
  kind: 'unresolved';
  reason: UnresolvedReason;
  /** Never empty. Excludes { keepAsWritten: true }, which every unresolved line accepts. */
  choices: readonly LineChoice[];
}

export interface TemperatureLine extends BaseLine {
  kind: 'temperature';
  /** The nearest dial settings. */
  celsius: number;
  fahrenheit: number;
  fanCelsius: number;
  /** The nearest mark on the chart: 0.25, 0.5 or an integer from 1 to 9. */
  gas: GasMark;
}

export interface TextLine extends BaseLine {
  kind: 'text';
  isHeading: boolean;
}

export type RecipeLine = ConvertedLine | ScaledLine | UnresolvedLine | TemperatureLine | TextLine;

/** The fields that are specific to one kind of line. */
export type LineDetails<Line extends RecipeLine> = Omit<Line, keyof BaseLine>;

/** The result of checkRecipeSize for a text that is too large. */
export interface RecipeSizeError {
  exceeded: 'lines' | 'characters';
  count: number;
  limit: number;
}
