import { type ReactElement, useState } from 'react';
import {
  Animated,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  BORDER_WIDTHS,
  type ColorName,
  DURATIONS_MS,
  MINIMUM_TOUCH_SIZE,
  PRESSED_OPACITY,
} from '../theme';
import type { ControlProps } from './FlatPressable';
import { useIsMotionReduced } from './reducedMotion';
import { createThemedStyles, useTheme } from './themeContext';

interface SurfacePressableProps extends ControlProps {
  /** 'raised' and 'card' have an outline and a shadow, 'outlined' no shadow, 'soft' a light border. */
  elevation: 'soft' | 'outlined' | 'raised' | 'card';
  fill: ColorName;
  borderRadius: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A bordered control that sinks into its shadow while pressed, or fades when it cannot. */
export function SurfacePressable({
  elevation,
  fill,
  borderRadius,
  style,
  contentStyle,
  children,
  ...pressableProps
}: SurfacePressableProps): ReactElement {
  const { colors, shadowOffsets } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  // Runs from 0 (released) to 1 (pressed).
  const [pressProgress] = useState(() => new Animated.Value(0));
  const shadowOffset = {
    soft: 0,
    outlined: 0,
    raised: shadowOffsets.control,
    card: shadowOffsets.card,
  }[elevation];
  const sinks = shadowOffset > 0 && !isMotionReduced;
  const translation = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, sinks ? shadowOffset : 0],
  });
  const opacity = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, sinks ? 1 : PRESSED_OPACITY],
  });

  function animatePress(toValue: number, duration: number): void {
    Animated.timing(pressProgress, { toValue, duration, useNativeDriver: true }).start();
  }

  return (
    <Pressable
      role="button"
      style={style}
      onPressIn={() => animatePress(1, DURATIONS_MS.pressIn)}
      onPressOut={() => animatePress(0, DURATIONS_MS.pressOut)}
      {...pressableProps}
    >
      {shadowOffset > 0 && (
        <View
          style={[
            styles.shadow,
            {
              borderRadius,
              transform: [{ translateX: shadowOffset }, { translateY: shadowOffset }],
            },
          ]}
        />
      )}
      <Animated.View
        style={[
          styles.surface,
          contentStyle,
          {
            borderRadius,
            backgroundColor: colors[fill],
            borderColor: elevation === 'soft' ? colors.border : colors.outline,
            opacity,
            transform: [{ translateX: translation }, { translateY: translation }],
          },
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shadow: { ...StyleSheet.absoluteFill, backgroundColor: colors.outline },
  surface: {
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTHS.outline,
  },
}));
