import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { SurfacePressable } from './SurfacePressable';

const APPEARANCES = {
  primary: { elevation: 'raised', fill: 'accent', color: 'onAccent' },
  secondary: { elevation: 'soft', fill: 'surface', color: 'text' },
  danger: { elevation: 'raised', fill: 'danger', color: 'surface' },
  disabled: { elevation: 'soft', fill: 'surfaceMuted', color: 'textMuted' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  disabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  variant = 'primary',
  disabled = false,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { color, ...surfaceProps } = APPEARANCES[disabled ? 'disabled' : variant];
  return (
    <SurfacePressable
      aria-label={label}
      disabled={disabled}
      borderRadius={RADII.button}
      contentStyle={styles.content}
      {...surfaceProps}
      {...pressableProps}
    >
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </SurfacePressable>
  );
}

const styles = StyleSheet.create({
  content: {
    minWidth: 168,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { textAlign: 'center' },
});
