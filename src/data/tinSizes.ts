export const TIN_SHAPES = ['round', 'square', 'rectangle'] as const;
export const LENGTH_UNITS = ['cm', 'in'] as const;

export type TinShape = (typeof TIN_SHAPES)[number];
export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** A diameter, a side, or a rectangle's length and width. */
export type TinSize = readonly [size: number, width?: number];

export const COMMON_TIN_SIZES: Record<LengthUnit, Record<TinShape, readonly TinSize[]>> = {
  cm: {
    round: [[15], [18], [20], [23], [25], [28], [30]],
    square: [[15], [18], [20], [23], [25], [30]],
    rectangle: [
      [23, 13],
      [28, 18],
      [30, 20],
      [33, 23],
    ],
  },
  in: {
    round: [[6], [8], [9], [10]],
    square: [[8], [9], [10]],
    rectangle: [
      [8, 4],
      [9, 5],
      [11, 7],
      [13, 9],
      [15, 10],
    ],
  },
};
