import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSpringValue } from './useSpringValue';

const withSpring = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withSpring');

beforeEach(() => {
  withSpring.mockClear();
});

it('springs to a new target', () => {
  useReducedMotion.mockReturnValue(false);
  renderHook(useSpringValue, { initialProps: 0 }).rerender(40);
  expect(withSpring).toHaveBeenLastCalledWith(40, expect.anything());
});

it('does not spring with reduced motion', () => {
  useReducedMotion.mockReturnValue(true);
  const { result, rerender } = renderHook(useSpringValue, { initialProps: 0 });
  rerender(40);
  expect(result.current.value.get()).toBe(40);
  expect(withSpring).not.toHaveBeenCalled();
});
