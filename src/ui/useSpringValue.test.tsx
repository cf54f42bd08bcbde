import { renderHook } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { ReducedMotionContext } from './reducedMotion';
import { useSpringValue } from './useSpringValue';

const spring = jest.spyOn(Animated, 'spring');
const timing = jest.spyOn(Animated, 'timing');

function changeTarget(target, isMotionReduced) {
  const wrapper = ({ children }) => (
    <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
  );
  const { result, rerender } = renderHook(useSpringValue, { initialProps: 0, wrapper });
  rerender(target);
  return result.current;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('springs to a new target on the UI thread', () => {
  const { value } = changeTarget(40, false);
  expect(spring).toHaveBeenCalledWith(
    value,
    expect.objectContaining({ toValue: 40, useNativeDriver: true }),
  );
});

it('fades instead of springing with reduced motion', () => {
  const { opacity } = changeTarget(40, true);
  expect(timing).toHaveBeenCalledWith(opacity, expect.objectContaining({ toValue: 1 }));
  expect(spring).not.toHaveBeenCalled();
});
