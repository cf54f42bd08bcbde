import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import * as tins from '../src/lib/tins';
import { createFakeSettingsStore, throwStorageError } from './fakeSettingsStore';
import { advanceTimers, pressButton, pressControl, renderApp } from './renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const STORAGE_MESSAGE = 'Levelcup can’t save on this phone. Changes will last until you close it.';

it.each([
  '/',
  '/ingredient/honey',
  '/oven',
  '/tins',
  '/settings',
  '/privacy',
  '/about',
  '/recipe',
  '/ingredient/saffron',
])('shows the cup standard on %s', (path) => {
  renderApp(path);
  expect(screen.getByTestId('cup-standard-button')).toHaveTextContent(/US cup · 236\.6 ml/);
});

describe('launch', () => {
  it('hides the splash once a screen has rendered', () => {
    renderApp();
    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('mounts only the first tab', () => {
    renderApp();
    expect(screen.queryByTestId('oven-input', { includeHiddenElements: true })).toBeNull();
  });

  it('applies the stored theme to text and the status bar', () => {
    const settings = { cupStandard: 'us', weightUnit: 'g', theme: 'dark', schemaVersion: 1 };
    renderApp('/', { storage: createFakeSettingsStore({ settings }) });

    expect(screen.getByRole('heading', { name: 'Larder' })).toHaveStyle({ color: '#F7EDE1' });
    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
  });
});

describe('a storage failure', () => {
  it('on open shows a toast', () => {
    renderApp('/', { openSettingsStore: throwStorageError });
    expect(screen.getByText(STORAGE_MESSAGE)).toBeOnTheScreen();
  });

  it('on every write is reported once', () => {
    renderApp('/settings', { storage: { ...createFakeSettingsStore(), set: throwStorageError } });
    pressControl('cup-standard-metric');
    pressControl('weight-unit-oz');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[STORAGE_MESSAGE]]);
  });
});

describe('an open sheet', () => {
  it('hides the screen behind it from screen readers', () => {
    renderApp();
    pressControl('cup-standard-button');
    expect(screen.queryByRole('heading', { name: 'Larder' })).toBeNull();
  });

  it('unmounts after it closes', () => {
    renderApp();
    pressControl('cup-standard-button');
    pressButton('Close');
    advanceTimers();
    expect(screen.queryByText('Cup size', { includeHiddenElements: true })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('takes the back button before the router does', () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      renderApp('/ingredient/honey');
      pressControl('from-unit-button');
      // Android calls the most recent listener first, and stops when one returns true.
      const [, listener] = addEventListener.mock.lastCall;

      act(() => {
        expect(listener()).toBe(true);
      });

      expect(screen.getByTestId('result-value')).toBeOnTheScreen();
    });
  }
});

it('gives the result card’s width to its text at 200% text size', () => {
  renderApp('/tins', { fontScale: 2 });
  expect(screen.queryByTestId('tin-to-outline', { includeHiddenElements: true })).toBeNull();
});

it('recovers from a render error with Try again', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const compareTins = jest.spyOn(tins, 'compareTins').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  renderApp('/tins');
  compareTins.mockRestore();

  pressButton('Try again');

  expect(screen.getByTestId('cup-standard-button')).toBeOnTheScreen();
  consoleError.mockRestore();
});
