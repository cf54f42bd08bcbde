/** Categories in display order. */
export const CATEGORIES = [
  'flours',
  'sugars',
  'dairy',
  'fats',
  'grains',
  'nuts',
  'leaveners',
  'spices',
] as const;

export type Category = (typeof CATEGORIES)[number];

export interface Ingredient {
  /** Permanent: stored pins refer to it. */
  id: string;
  name: string;
  /** The first alias is the row's subtitle. */
  aliases: readonly string[];
  category: Category;
  densityGPerMl: number;
  /** Measured weight of one US teaspoon; overrides the density. */
  tspGrams: number | null;
  /** Measured weight of one US tablespoon; overrides the density. */
  tbspGrams: number | null;
  note: string | null;
  source: string;
}
