import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakeSettingsStore } from '../../../test/fakeSettingsStore';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function submitRecipe(text) {
  pressControl('recipe-card');
  enterText('recipe-input', text);
  pressControl('recipe-convert-button');
}

function renderRecipe(text, options) {
  const services = renderApp('/', options);
  submitRecipe(text);
  return services;
}

function renderFlourCorrectedToRye() {
  renderRecipe('1 cup flour');
  pressButton(/Plain flour/);
  enterText('recipe-search-input', 'rye');
  pressButton(/Rye flour/);
}

function expectLines(pattern) {
  expect(screen.getByTestId('recipe-lines')).toHaveTextContent(pattern);
}

describe('the results', () => {
  it('show the weight, the ingredient, the source line and the density', () => {
    renderRecipe('2 cups all-purpose flour');
    expectLines(/240 gPlain flour2 cups all-purpose flour120 g per cup · 0\.507 g\/ml/);
  });

  it('count converted and unresolved lines for the example', () => {
    renderApp('/recipe');
    pressButton('Try an example');
    expect(screen.getByTestId('recipe-summary')).toHaveTextContent('7 converted · 1 to check');
  });

  it('use the default weight unit', () => {
    const settings = { cupStandard: 'us', weightUnit: 'oz', theme: 'system', schemaVersion: 1 };
    renderRecipe('1 cup flour', { storage: createFakeSettingsStore({ settings }) });
    expectLines(/4\.2 oz/);
  });

  it('switch to cups', () => {
    renderRecipe('90g plain flour');
    pressControl('recipe-target-volume');
    expectLines(/¾ cupPlain flour/);
  });

  it('show both ends of a range', () => {
    renderRecipe('3–4 tbsp water');
    expectLines(/44–59 g/);
  });

  it('translate an oven temperature', () => {
    renderRecipe('Bake at 375°F.');
    expectLines(/190 °C375 °F · fan 170 °C · gas 5/);
  });

  it('say that method steps are not multiplied', () => {
    renderRecipe('1 cup flour');
    pressControl('multiplier-2');
    expectLines(/method steps are not multiplied by 2/);
  });

  it('open with an applied tin multiplier', () => {
    renderApp('/tins');
    pressControl('tin-apply-button');
    submitRecipe('5 cups flour');
    expectLines(/793 g/);
  });

  it('keep the screen awake, unlike the editor', () => {
    renderApp('/recipe');
    expect(useKeepAwake).not.toHaveBeenCalled();
    pressButton('Try an example');
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('corrections', () => {
  it('answer an unresolved line', () => {
    renderRecipe('1 tbsp kosher salt');
    pressButton(/Which brand is yours/);
    pressButton(/Morton/);
    expectLines(/16 gKosher salt \(Morton\)/);
  });

  it('keep a line as written', () => {
    renderRecipe('1 tbsp kosher salt');
    pressButton(/Which brand is yours/);
    pressButton('Keep as written');
    expectLines(/1 tbspkosher saltKept as written/);
  });

  it('replace a match', () => {
    renderFlourCorrectedToRye();
    expectLines(/106 gRye flour/);
  });

  it('survive a change of multiplier', () => {
    renderFlourCorrectedToRye();
    pressControl('multiplier-2');
    expectLines(/212 gRye flour/);
  });

  it('survive a change of cup standard', () => {
    renderFlourCorrectedToRye();
    pressControl('cup-standard-button');
    pressControl('cup-standard-metric');
    expectLines(/112 gRye flour/);
  });

  it('can be undone after an ambiguous amount was kept as written', () => {
    renderRecipe('1,250 g flour');
    pressButton(/Which amount is meant/);
    pressButton('Keep as written');
    pressButton(/1,250 g flour/);
    pressButton('Undo my change');
    expectLines(/1 to check/);
  });
});

describe('the text', () => {
  it('survives navigation', () => {
    renderRecipe('1 cup flour');
    pressControl('back-button');
    pressControl('recipe-card');
    pressButton('Edit text');
    expect(screen.getByTestId('recipe-input')).toHaveDisplayValue('1 cup flour');
  });

  it('is never stored', () => {
    const { storage } = renderRecipe('1 cup flour');
    expect(storage.set).not.toHaveBeenCalled();
  });

  it('is cleared after confirmation', () => {
    renderRecipe('1 cup flour');
    pressControl('recipe-clear-button');
    pressControl('confirm-button');
    expect(screen.getByTestId('recipe-input')).toHaveDisplayValue('');
  });

  it('is refused but kept above 1000 lines', () => {
    const text = '1 cup milk\n'.repeat(1001);
    renderRecipe(text);
    expect(screen.getByTestId('recipe-hint')).toHaveTextContent(
      /1001 lines, and the limit is 1000/,
    );
    expect(screen.getByTestId('recipe-input').props.value).toBe(text);
  });
});
