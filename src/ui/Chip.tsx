import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { SurfacePressable } from './SurfacePressable';

interface ChipProps {
  text: string;
  /** The text in words, for screen readers. */
  hint: string;
  isSelected: boolean;
  onPress: () => void;
  /** Chips share a row equally by default; a full-width chip takes its own row. */
  isFullWidth?: boolean;
  testID?: string;
}

export function Chip({
  text,
  hint,
  isSelected,
  isFullWidth = false,
  ...pressableProps
}: ChipProps): ReactElement {
  return (
    <SurfacePressable
      role="radio"
      aria-label={text}
      accessibilityHint={hint}
      aria-checked={isSelected}
      elevation={isSelected ? 'raised' : 'soft'}
      fill={isSelected ? 'accent' : 'surface'}
      borderRadius={RADII.pill}
      style={isFullWidth ? styles.fullWidth : styles.sharedWidth}
      contentStyle={styles.content}
      {...pressableProps}
    >
      <AppText variant="quantity" color={isSelected ? 'onAccent' : 'text'}>
        {text}
      </AppText>
    </SurfacePressable>
  );
}

const styles = StyleSheet.create({
  sharedWidth: { flexGrow: 1 },
  fullWidth: { width: '100%' },
  content: { minWidth: 50, paddingHorizontal: SPACING.xs },
});
