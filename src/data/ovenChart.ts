export interface OvenRow {
  gas: number;
  celsius: number;
  fahrenheit: number;
  fanCelsius: number;
}

/** Rows in ascending order of every column. */
export const OVEN_CHART: readonly OvenRow[] = [
  { gas: 0.25, celsius: 110, fahrenheit: 225, fanCelsius: 90 },
  { gas: 0.5, celsius: 120, fahrenheit: 250, fanCelsius: 100 },
  { gas: 1, celsius: 140, fahrenheit: 275, fanCelsius: 120 },
  { gas: 2, celsius: 150, fahrenheit: 300, fanCelsius: 130 },
  { gas: 3, celsius: 160, fahrenheit: 325, fanCelsius: 140 },
  { gas: 4, celsius: 180, fahrenheit: 350, fanCelsius: 160 },
  { gas: 5, celsius: 190, fahrenheit: 375, fanCelsius: 170 },
  { gas: 6, celsius: 200, fahrenheit: 400, fanCelsius: 180 },
  { gas: 7, celsius: 220, fahrenheit: 425, fanCelsius: 200 },
  { gas: 8, celsius: 230, fahrenheit: 450, fanCelsius: 210 },
  { gas: 9, celsius: 240, fahrenheit: 475, fanCelsius: 220 },
];
