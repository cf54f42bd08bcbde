import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { AppProviders } from '../src/components/AppProviders';
import { createFakeSettingsStore } from './fakeSettingsStore';

/** Mounts the real routes at path over fake services, and returns those services. Clears mock calls. */
export function renderApp(
  path = '/',
  { storage = createFakeSettingsStore(), openSettingsStore = () => storage, fontScale = 1 } = {},
) {
  jest.clearAllMocks();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const haptics = { playTap: jest.fn() };
  const services = { haptics, openSettingsStore };
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  return { haptics, storage };
}

/** Runs the timers of closing sheets, deferred list batches and announcements. */
export function advanceTimers(durationMs = 1000) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function pressControl(testId) {
  fireEvent.press(screen.getByTestId(testId));
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function enterText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

export function selectUnit(side, unit) {
  pressControl(`${side}-unit-button`);
  pressControl(`unit-option-${unit}`);
}

export function openIngredient(query, ingredientId) {
  enterText('search-input', query);
  pressControl(`ingredient-row-${ingredientId}`);
}
