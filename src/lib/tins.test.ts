import { COMMON_TIN_SIZES } from '../data/tinSizes';
import { compareTins, parseDimension } from './tins';

function createTin(shape, sizeText, unit = 'cm', widthText = '') {
  return { shape, sizeText, widthText, unit };
}

describe('compareTins', () => {
  it.each([
    [createTin('round', '20'), 314.16],
    [createTin('square', '20'), 400],
    [createTin('rectangle', '30', 'cm', '20'), 600],
  ])('calculates the area of %j', (tin, expectedArea) => {
    expect(compareTins(tin, tin).from.area).toBeCloseTo(expectedArea);
  });

  it('divides the To area by the From area', () => {
    expect(compareTins(createTin('round', '20'), createTin('round', '23')).multiplier).toBeCloseTo(
      1.3225,
      9,
    );
  });

  it('gives both areas in the unit of the From tin', () => {
    expect(
      compareTins(createTin('square', '8', 'in'), createTin('square', '25.4')).to.area,
    ).toBeCloseTo(100);
  });

  it('returns null when a rectangle has no width', () => {
    expect(compareTins(createTin('round', '20'), createTin('rectangle', '20'))).toBeNull();
  });
});

describe('parseDimension', () => {
  it.each([
    ['24', 'in', true],
    ['24.5', 'in', false],
    ['2', 'in', true],
    ['4.9', 'cm', false],
    ['61', 'cm', false],
  ])('validates %s %s in its own unit', (text, unit, ok) => {
    expect(parseDimension(text, unit).ok).toBe(ok);
  });

  it.each(['cm', 'in'])('accepts every common size in %s', (unit) => {
    const dimensions = Object.values(COMMON_TIN_SIZES[unit]).flat(2);
    expect(dimensions.filter((dimension) => !parseDimension(String(dimension), unit).ok)).toEqual(
      [],
    );
  });
});
