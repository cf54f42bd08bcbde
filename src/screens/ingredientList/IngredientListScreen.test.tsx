import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeSettingsStore, createPinRecord } from '../../../test/fakeSettingsStore';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

function listRowIds(pattern) {
  return screen.queryAllByTestId(pattern).map((row) => row.props.testID.replace(pattern, ''));
}

describe('the catalogue', () => {
  it('shows grams per cup and density in each row', () => {
    renderApp();
    expect(screen.getByTestId('ingredient-row-flour-plain')).toHaveTextContent(
      /120 g \/ cup.*0\.507 g\/ml/,
    );
  });

  it('has the 8 categories in order', () => {
    renderApp();
    const laterSections = screen
      .getByTestId('ingredient-list')
      .props.data.flat()
      .flatMap((item) => item.section ?? []);

    expect(screen.getByRole('heading', { name: 'Flours and starches' })).toBeOnTheScreen();
    expect(laterSections).toEqual([
      'sugars',
      'dairy',
      'fats',
      'grains',
      'nuts',
      'leaveners',
      'spices',
    ]);
  });

  it('does not mount rows far below the screen', () => {
    renderApp();
    expect(screen.queryByTestId('ingredient-row-vanilla-extract')).toBeNull();
  });
});

describe('search', () => {
  it('lists each match once, best first', () => {
    renderApp();
    enterText('search-input', 'salt');
    expect(listRowIds(/^ingredient-row-/)).toEqual([
      'salt-table',
      'salt-kosher-diamond-crystal',
      'salt-kosher-morton',
      'salt-flaky',
      'salt-coarse',
      'butter',
    ]);
  });

  it('shows the alias that matched', () => {
    renderApp();
    enterText('search-input', 'turbinado');
    expect(screen.getByTestId('ingredient-row-sugar-demerara')).toHaveTextContent(
      /Turbinado sugar/,
    );
  });

  it('hides the Pinned section', () => {
    renderApp();
    enterText('search-input', 'salt');
    expect(screen.queryByText('Pin ingredients you use often')).toBeNull();
  });

  it('says when nothing matches', () => {
    renderApp();
    enterText('search-input', 'saffron');
    expect(screen.getByText('No ingredient matches')).toBeOnTheScreen();
  });

  it('returns to the catalogue with Clear search', () => {
    renderApp();
    enterText('search-input', 'saffron');
    pressButton('Clear search');
    expect(screen.getByTestId('ingredient-row-flour-plain')).toBeOnTheScreen();
  });

  it('has no clear button while the field is empty', () => {
    renderApp();
    expect(screen.queryByRole('button', { name: 'Clear the search field' })).toBeNull();
  });

  it('returns to the catalogue with the clear button', () => {
    renderApp();
    enterText('search-input', 'salt');
    pressButton('Clear the search field');
    expect(screen.getByTestId('ingredient-row-flour-plain')).toBeOnTheScreen();
  });

  it('is cleared when a tin multiplier is applied', () => {
    renderApp();
    enterText('search-input', 'honey');
    pressControl('tab-tins');
    pressControl('tin-apply-button');
    expect(screen.getByTestId('search-input')).toHaveDisplayValue('');
  });

  it('announces the number of matches', () => {
    renderApp();
    enterText('search-input', 'salt');
    advanceTimers();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '6 ingredients match',
    );
  });
});

describe('pinning', () => {
  it('puts the most recent pin first', () => {
    renderApp('/', { storage: createFakeSettingsStore({ pins: [createPinRecord('honey')] }) });
    fireEvent(screen.getByTestId('ingredient-row-flour-plain'), 'longPress');
    expect(listRowIds(/^pinned-row-/)).toEqual(['flour-plain', 'honey']);
  });

  it('confirms with a toast', () => {
    renderApp('/', {
      storage: createFakeSettingsStore({ pins: [createPinRecord('honey')] }),
    });
    fireEvent(screen.getByTestId('pinned-row-honey'), 'longPress');

    expect(screen.getByText('Unpinned')).toBeOnTheScreen();
  });

  it('plays a haptic tap', () => {
    const { haptics } = renderApp();
    fireEvent(screen.getByTestId('ingredient-row-flour-plain'), 'longPress');
    expect(haptics.playTap).toHaveBeenCalledTimes(1);
  });

  it('is an accessibility action', () => {
    renderApp();
    const row = screen.getByRole('button', { name: /^Plain flour/ });
    expect(row.props.accessibilityActions).toEqual([{ name: 'togglePin', label: 'Pin' }]);

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'togglePin' } });

    expect(screen.getByTestId('pinned-row-flour-plain')).toBeOnTheScreen();
  });

  it('shows a pin made on the Ingredient screen after going back', () => {
    renderApp();
    pressControl('ingredient-row-flour-plain');
    pressControl('pin-button');
    pressControl('back-button');
    expect(screen.getByTestId('pinned-row-flour-plain')).toBeOnTheScreen();
  });
});
