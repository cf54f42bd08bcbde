import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MINIMUM_TOUCH_SIZE, PRESSED_OPACITY } from '../theme';

export interface ControlProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Contains the visible text, which voice control matches. Spell abbreviations in the hint. */
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control of at least the minimum touch size that dims while pressed. */
export function FlatPressable({ style, ...pressableProps }: ControlProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.control, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: { minWidth: MINIMUM_TOUCH_SIZE, minHeight: MINIMUM_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
