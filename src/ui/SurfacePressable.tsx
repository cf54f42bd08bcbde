import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  BORDER_WIDTHS,
  type ColorName,
  DURATIONS_MS,
  MINIMUM_TOUCH_SIZE,
  PRESSED_OPACITY,
} from '../theme';
import type { ControlProps } from './FlatPressable';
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
  const isMotionReduced = useReducedMotion();
  const shadowOffset = {
    soft: 0,
    outlined: 0,
    raised: shadowOffsets.control,
    card: shadowOffsets.card,
  }[elevation];
  const shadowTransform = [{ translateX: shadowOffset }, { translateY: shadowOffset }];
  const pressedStyle =
    shadowOffset > 0 && !isMotionReduced
      ? { transform: shadowTransform }
      : { opacity: PRESSED_OPACITY };

  return (
    <Pressable role="button" style={style} {...pressableProps}>
      {({ pressed }) => (
        <>
          {shadowOffset > 0 && (
            <View style={[styles.shadow, { borderRadius, transform: shadowTransform }]} />
          )}
          <Animated.View
            style={[
              styles.surface,
              contentStyle,
              {
                borderRadius,
                backgroundColor: colors[fill],
                borderColor: elevation === 'soft' ? colors.border : colors.outline,
                transitionProperty: ['transform', 'opacity'],
                transitionDuration: pressed ? DURATIONS_MS.pressIn : DURATIONS_MS.pressOut,
              },
              pressed && pressedStyle,
            ]}
          >
            {children}
          </Animated.View>
        </>
      )}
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
    opacity: 1,
    transform: [{ translateX: 0 }, { translateY: 0 }],
  },
}));
