import { findIngredient } from '../lib/findIngredient';
import { createCustomMultiplier, DEFAULT_MULTIPLIER } from '../lib/multipliers';
import { createConverterStore, selectWeightUnit } from './converterStore';

function createStore(state = {}, ingredientId = 'flour-plain') {
  const store = createConverterStore(findIngredient(ingredientId), 'g', DEFAULT_MULTIPLIER);
  store.setState(state);
  return store;
}

describe('the initial state', () => {
  it.each([
    ['flour-plain', 'cup'],
    ['baking-powder', 'tsp'],
  ])('of %s is 1 %s', (ingredientId, fromUnit) => {
    expect(createStore({}, ingredientId).getState()).toMatchObject({
      amountText: '1',
      fromUnit,
      toUnit: 'g',
    });
  });
});

describe('pressFractionKey', () => {
  it('replaces the initial amount', () => {
    const store = createStore();
    store.getState().pressFractionKey('½');
    expect(store.getState().amountText).toBe('½');
  });

  it('keeps a typed 1', () => {
    const store = createStore();
    store.getState().setAmountText('1');
    store.getState().pressFractionKey('½');
    expect(store.getState().amountText).toBe('1½');
  });
});

describe('swapUnits', () => {
  it.each([
    ['carries the result', {}, '120'],
    ['ignores the multiplier', { multiplier: createCustomMultiplier(2) }, '120'],
    ['stays in grams above 1000', { amountText: '10' }, '1200'],
    ['keeps the amount when the result is out of range', { amountText: '500' }, '500'],
    ['keeps invalid text', { amountText: 'abc' }, 'abc'],
  ])('%s', (_, state, amountText) => {
    const store = createStore(state);
    store.getState().swapUnits('us');
    expect(store.getState()).toMatchObject({ amountText, fromUnit: 'g', toUnit: 'cup' });
  });
});

describe('selectUnit', () => {
  it('exchanges the units when given the unit of the other side', () => {
    const store = createStore();
    store.getState().selectUnit('fromUnit', 'g');
    expect(store.getState()).toMatchObject({ fromUnit: 'g', toUnit: 'cup' });
  });
});

describe('selectWeightUnit', () => {
  it.each([
    ['cup', 'oz', 'oz'],
    ['lb', 'cup', 'lb'],
    ['lb', 'g', 'g'],
    ['cup', 'stick', undefined],
  ])('for %s to %s is %s', (fromUnit, toUnit, expected) => {
    expect(selectWeightUnit({ fromUnit, toUnit })).toBe(expected);
  });
});
