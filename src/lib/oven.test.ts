import { OVEN_CHART } from '../data/ovenChart';
import { convertOvenTemperature, findMatchingChartRow } from './oven';

describe('convertOvenTemperature', () => {
  it.each([
    [350, 'fahrenheit', 176.7, 350, 156.7, 4, 180, 350],
    [275, 'fahrenheit', 135, 275, 115, 1, 140, 275],
    [425, 'fahrenheit', 218.3, 425, 198.3, 7, 220, 425],
    [180, 'celsius', 180, 356, 160, 4, 180, 350],
    [175, 'celsius', 175, 347, 155, 3.75, 180, 350],
    [170, 'celsius', 170, 338, 150, 3.5, 170, 350],
    [160, 'fan', 180, 356, 160, 4, 180, 350],
    [4, 'gas', 180, 350, 160, 4, 180, 350],
    [0.25, 'gas', 110, 225, 90, 0.25, 110, 225],
    [4.5, 'gas', 185, 362.5, 165, 4.5, 190, 375],
    [50, 'celsius', 50, 122, 30, 'belowChart', 50, 125],
    [300, 'celsius', 300, 572, 280, 'aboveChart', 300, 575],
  ])(
    'converts %d %s',
    (value, unit, celsius, fahrenheit, fanCelsius, gas, nearestCelsius, nearestFahrenheit) => {
      expect(convertOvenTemperature(value, unit)).toMatchObject({
        celsius,
        fahrenheit,
        fanCelsius,
        gas,
        nearestCelsius,
        nearestFahrenheit,
      });
    },
  );

  it.each([
    [49, 'celsius'],
    [573, 'fahrenheit'],
    [290, 'fan'],
    [12, 'gas'],
    [9999, 'fahrenheit'],
    [0.2, 'gas'],
  ])('returns null for %d %s', (value, unit) => {
    expect(convertOvenTemperature(value, unit)).toBeNull();
  });

  it('gives the nearest fan setting', () => {
    expect(convertOvenTemperature(350, 'fahrenheit').nearestFanCelsius).toBe(160);
  });

  it.each(OVEN_CHART)('reads each column of the gas $gas row as that mark', (row) => {
    const marks = [
      convertOvenTemperature(row.celsius, 'celsius').gas,
      convertOvenTemperature(row.fahrenheit, 'fahrenheit').gas,
      convertOvenTemperature(row.fanCelsius, 'fan').gas,
    ];
    expect(marks).toEqual([row.gas, row.gas, row.gas]);
  });
});

describe('findMatchingChartRow', () => {
  it.each([
    [4, 4],
    [3.75, 4],
    [4.25, 4],
    [3.5, undefined],
    [0.25, 0.25],
    [0.5, 0.5],
    [0.75, 1],
    ['aboveChart', undefined],
  ])('matches gas %s to row %s', (gas, expectedGas) => {
    expect(findMatchingChartRow(gas)?.gas).toBe(expectedGas);
  });
});
