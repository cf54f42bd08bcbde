import { getVesselFill } from './vessel';

describe('getVesselFill', () => {
  it('fills the cup in proportion to the volume', () => {
    expect(getVesselFill(125, 'metric')).toEqual({
      vessel: 'cup',
      fillLevel: 0.5,
      countText: null,
    });
  });

  it('counts cups above one cup', () => {
    expect(getVesselFill(562.5, 'metric')).toEqual({
      vessel: 'cup',
      fillLevel: 1,
      countText: '2¼',
    });
  });

  it('uses a tablespoon below a quarter cup', () => {
    expect(getVesselFill(7.5, 'metric')).toEqual({
      vessel: 'spoon',
      fillLevel: 0.5,
      countText: null,
    });
  });
});
