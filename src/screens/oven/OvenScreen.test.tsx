import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../../../test/renderApp';

beforeEach(() => {
  renderApp('/oven');
});

it('gives the nearest °F and fan settings', () => {
  enterText('oven-input', '410');
  expect(screen.getByText('400 °F · fan 190 °C')).toBeOnTheScreen();
});

it('keeps the typed number when the unit changes', () => {
  enterText('oven-input', '160');
  pressControl('oven-unit-fan');
  expect(screen.getByTestId('oven-result')).toHaveTextContent('180 °C');
});

it('takes gas ¼ from a key', () => {
  pressControl('oven-unit-gas');
  pressButton('Gas ¼');
  expect(screen.getByTestId('oven-result')).toHaveTextContent('110 °C');
});

it('marks the matching chart row', () => {
  enterText('oven-input', '425');
  expect(screen.getByLabelText(/Matches your temperature/)).toHaveTextContent('7220200425');
});

it('reads a temperature above the chart as "above 9"', () => {
  enterText('oven-input', '550');
  expect(screen.getByTestId('oven-equivalents')).toHaveTextContent(/above 9/);
});

it.each([
  ['9999', 'Outside oven range'],
  ['-5', 'Outside oven range'],
  ['hot', 'Try a number, like 180 or 350'],
  ['', 'Enter a temperature'],
])('shows no result for %j, and the hint %j', (text, hint) => {
  enterText('oven-input', text);
  expect(screen.getByTestId('oven-hint')).toHaveTextContent(hint);
  expect(screen.queryByTestId('oven-result')).toBeNull();
});
