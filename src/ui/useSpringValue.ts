import { useEffect } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS, SPRING } from '../theme';

const FADE_START_OPACITY = 0.3;

interface SpringValue {
  value: SharedValue<number>;
  opacity: SharedValue<number>;
}

/** Springs value to target on the UI thread. With reduced motion, value jumps and opacity fades in. */
export function useSpringValue(target: number): SpringValue {
  const isMotionReduced = useReducedMotion();
  const value = useSharedValue(target);
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!isMotionReduced) {
      value.set(withSpring(target, SPRING));
    } else if (value.get() !== target) {
      value.set(target);
      opacity.set(FADE_START_OPACITY);
      opacity.set(withTiming(1, { duration: DURATIONS_MS.fade, reduceMotion: ReduceMotion.Never }));
    }
  }, [target, isMotionReduced, value, opacity]);

  return { value, opacity };
}
