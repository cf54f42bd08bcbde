import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { DURATIONS_MS, SPRING } from '../theme';
import { useIsMotionReduced } from './reducedMotion';

const FADE_START_OPACITY = 0.3;

interface SpringValue {
  value: Animated.Value;
  opacity: Animated.Value;
}

/** Springs value to target on the UI thread. With reduced motion, value jumps and opacity fades in. */
export function useSpringValue(target: number): SpringValue {
  const isMotionReduced = useIsMotionReduced();
  const [{ value, opacity }] = useState(() => ({
    value: new Animated.Value(target),
    opacity: new Animated.Value(1),
  }));
  const previousTarget = useRef(target);

  useEffect(() => {
    if (target === previousTarget.current) return;
    previousTarget.current = target;

    if (isMotionReduced) {
      value.setValue(target);
      opacity.setValue(FADE_START_OPACITY);
      Animated.timing(opacity, {
        toValue: 1,
        duration: DURATIONS_MS.fade,
        useNativeDriver: true,
      }).start();
    } else {
      Animated.spring(value, { toValue: target, ...SPRING, useNativeDriver: true }).start();
    }
  }, [target, isMotionReduced, value, opacity]);

  return { value, opacity };
}
