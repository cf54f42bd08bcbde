import { screen } from '@testing-library/react-native';

import { createFakeSettingsStore, createPinRecord } from '../../../test/fakeSettingsStore';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

function renderWithPin() {
  return renderApp('/settings', {
    storage: createFakeSettingsStore({ pins: [createPinRecord('honey')] }),
  });
}

it('recomputes a mounted Larder when the cup standard changes', () => {
  renderApp();
  pressControl('tab-settings');
  pressControl('cup-standard-metric');
  expect(
    screen.getByTestId('ingredient-row-flour-plain', { includeHiddenElements: true }),
  ).toHaveTextContent(/127 g/);
});

it('opens ingredients in the default weight unit', () => {
  renderApp('/settings');
  pressControl('weight-unit-oz');
  pressControl('tab-ingredients');
  pressControl('ingredient-row-flour-plain');
  expect(screen.getByTestId('result-value')).toHaveTextContent('4.2 oz');
});

describe('Clear pins', () => {
  it('is disabled without pins', () => {
    renderApp('/settings');
    expect(screen.getByTestId('clear-pins-button')).toBeDisabled();
  });

  it('keeps the pins on Cancel', () => {
    const { storage } = renderWithPin();
    pressControl('clear-pins-button');
    pressButton('Cancel');
    expect(storage.remove).not.toHaveBeenCalled();
  });

  it('confirms with a toast', () => {
    renderWithPin();
    pressControl('clear-pins-button');
    pressControl('confirm-button');
    expect(screen.getByText('Pins cleared')).toBeOnTheScreen();
  });
});

it.each([
  ['Privacy policy', /Pasted text is never stored/],
  ['About Levelcup', /^Version \d+\.\d+\.\d+$/],
  ['About Levelcup', /SIL Open Font License/],
])('opens %s, which shows %s', (name, text) => {
  renderApp('/settings');
  pressButton(name);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
