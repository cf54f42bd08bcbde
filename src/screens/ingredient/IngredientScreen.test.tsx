import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  selectUnit,
} from '../../../test/renderApp';

const FLOUR_PATH = '/ingredient/flour-plain';

describe('the result', () => {
  it('has an exact line in the selected unit', () => {
    renderApp('/ingredient/honey');
    pressControl('multiplier-3');
    expect(screen.getByTestId('result-card')).toHaveTextContent(/1\.0 kg.*Exactly 1017\.14 g/);
  });

  it('names the multiplier, as the table does', () => {
    renderApp(FLOUR_PATH);
    pressControl('multiplier-1.5');
    expect(screen.getByText('1 cup × 1½ WEIGHS')).toBeOnTheScreen();
    expect(screen.getByText('COMMON MEASURES × 1½')).toBeOnTheScreen();
  });

  it('follows the cup standard chosen in the header', () => {
    renderApp(FLOUR_PATH);
    pressControl('cup-standard-button');
    pressControl('cup-standard-metric');
    expect(screen.getByTestId('result-value')).toHaveTextContent('127 g');
  });

  it('is announced in words once typing pauses', () => {
    renderApp(FLOUR_PATH);
    enterText('amount-input', '2');
    enterText('amount-input', '2½');
    advanceTimers();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['2 and one half cups is 300 grams'],
    ]);
  });
});

describe('the amount', () => {
  it('takes a fraction key', () => {
    renderApp(FLOUR_PATH);
    enterText('amount-input', '2');
    pressButton('½');
    expect(screen.getByTestId('amount-input')).toHaveDisplayValue('2½');
  });

  it.each([
    ['', 'Enter an amount'],
    ['0', 'Use an amount above 0, up to 10000'],
    ['1,250', 'Did you mean 1¼ or 1250?'],
    ['11/2', 'Did you mean 1½ or 5½?'],
  ])('%j gets the hint %j', (text, hint) => {
    renderApp(FLOUR_PATH);
    enterText('amount-input', text);
    expect(screen.getByTestId('amount-hint')).toHaveTextContent(hint);
  });

  it('is ambiguous as 1.250 in grams', () => {
    renderApp(FLOUR_PATH);
    pressControl('swap-button');
    enterText('amount-input', '1.250');
    expect(screen.getByTestId('amount-hint')).toHaveTextContent(/1250/);
  });
});

describe('the units', () => {
  it.each([
    ['honey', '3', 'tbspAu', '86 g'],
    ['butter', '1½', 'stick', '170 g'],
  ])('convert %s from %s %s to %s', (ingredientId, amountText, unit, expected) => {
    renderApp(`/ingredient/${ingredientId}`);
    selectUnit('from', unit);
    enterText('amount-input', amountText);
    expect(screen.getByTestId('result-value')).toHaveTextContent(expected);
  });

  it('include no stick for flour', () => {
    renderApp(FLOUR_PATH);
    pressControl('from-unit-button');
    expect(screen.getByTestId('unit-option-lb')).toBeOnTheScreen();
    expect(screen.queryByTestId('unit-option-stick')).toBeNull();
  });
});

describe('the table', () => {
  it('uses the weight unit selected in the converter', () => {
    renderApp(FLOUR_PATH);
    selectUnit('to', 'oz');
    expect(screen.getByTestId('measures-table')).toHaveTextContent(/1 cup4\.2 oz/);
  });

  it('loads a row into the converter', () => {
    renderApp(FLOUR_PATH);
    pressControl('swap-button');
    pressButton('⅓ cup, 40 g');
    expect(screen.getByTestId('result-card')).toHaveTextContent(/⅓ cup WEIGHS40 g/);
  });
});

it('shows the note', () => {
  renderApp(FLOUR_PATH);
  expect(screen.getByText(/Scooping can pack in up to 20% more/)).toBeOnTheScreen();
});

it('shows the source', () => {
  renderApp(FLOUR_PATH);
  expect(screen.getByText(/^Source: King Arthur Baking/)).toBeOnTheScreen();
});

it.each(['swap-button', 'multiplier-2', 'pin-button'])('plays a haptic tap for %s', (testId) => {
  const { haptics } = renderApp(FLOUR_PATH);
  pressControl(testId);
  expect(haptics.playTap).toHaveBeenCalledTimes(1);
});

it.each(['/ingredient/saffron', '/no-such-route'])('leads from %s back to Larder', (path) => {
  renderApp(path);
  pressButton('Back to Larder');
  expect(screen.getByTestId('search-input')).toBeOnTheScreen();
});
