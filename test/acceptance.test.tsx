/** The specification's acceptance checks. Offline use is in e2e/, and permissions are in test/native/. */
import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeSettingsStore, createPinRecord } from './fakeSettingsStore';
import { enterText, openIngredient, pressControl, renderApp } from './renderApp';

function listTableWeights() {
  return within(screen.getByTestId('measures-table'))
    .getAllByText(/ g$/)
    .map((text) => text.props.children);
}

it('1. converts 1 cup of plain flour to 120 g and shows its density', () => {
  renderApp();
  openIngredient('all-purpose', 'flour-plain');
  enterText('amount-input', '1');

  expect(screen.getByTestId('result-value')).toHaveTextContent('120 g');
  expect(screen.getByText('Flours and starches · 120 g per cup · 0.507 g/ml')).toBeOnTheScreen();
});

it('2. converts 1 cup of honey to 339 g', () => {
  renderApp();
  openIngredient('honey', 'honey');

  expect(screen.getByTestId('result-value')).toHaveTextContent('339 g');
});

it('3. converts 90 g of plain flour to ¾ cup', () => {
  renderApp('/ingredient/flour-plain');
  pressControl('swap-button');
  enterText('amount-input', '90');

  expect(screen.getByTestId('result-value')).toHaveTextContent('¾ cup');
});

it('4. doubles the result and every table value at ×2', () => {
  renderApp('/ingredient/butter');
  expect(listTableWeights()).toEqual([
    '227 g',
    '170 g',
    '151 g',
    '113 g',
    '76 g',
    '57 g',
    '14 g',
    '4.7 g',
  ]);

  pressControl('multiplier-2');

  expect(screen.getByTestId('result-value')).toHaveTextContent('454 g');
  expect(listTableWeights()).toEqual([
    '454 g',
    '340 g',
    '303 g',
    '227 g',
    '151 g',
    '113 g',
    '28 g',
    '9.5 g',
  ]);
});

it('5. applies the metric cup from Settings', () => {
  renderApp('/settings');
  pressControl('cup-standard-metric');
  pressControl('tab-ingredients');
  pressControl('ingredient-row-flour-plain');

  expect(screen.getByText('Metric cup · 250 ml')).toBeOnTheScreen();
  expect(screen.getByTestId('result-value')).toHaveTextContent('127 g');
});

it('6. converts 350 °F to every oven unit', () => {
  renderApp('/oven');
  pressControl('oven-unit-fahrenheit');
  enterText('oven-input', '350');

  expect(screen.getByTestId('oven-result')).toHaveTextContent('180 °C');
  expect(screen.getByTestId('oven-equivalents')).toHaveTextContent(
    '176.7°C350°F4Gas mark156.7Fan °C',
  );
});

it('7. scales a 20 cm round tin to a 23 cm one by 1.32', () => {
  renderApp('/tins');
  enterText('tin-from-size-input', '20');
  enterText('tin-to-size-input', '23');

  expect(screen.getByTestId('tin-multiplier')).toHaveTextContent('×1.32');
});

it('8. keeps a pin after a restart', () => {
  const { storage } = renderApp();
  enterText('search-input', 'cocoa');
  fireEvent(screen.getByTestId('ingredient-row-cocoa'), 'longPress');
  screen.unmount();

  renderApp('/', { storage });

  expect(screen.getByTestId('pinned-row-cocoa')).toBeOnTheScreen();
});

it('9. shows the empty Pinned section after Clear pins', () => {
  renderApp('/settings', {
    storage: createFakeSettingsStore({ pins: [createPinRecord('cocoa')] }),
  });
  pressControl('clear-pins-button');
  pressControl('confirm-button');
  pressControl('tab-ingredients');

  expect(screen.getByText('Pin ingredients you use often')).toBeOnTheScreen();
});

it('12. shows a hint and no result for "abc"', () => {
  renderApp('/ingredient/flour-plain');
  enterText('amount-input', 'abc');

  expect(screen.getByTestId('amount-hint')).toHaveTextContent('Try a number, like 2, 1.5 or 1½');
  expect(screen.queryByTestId('result-value')).toBeNull();
});
