import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SurfacePressable } from './SurfacePressable';
import { useTheme } from './themeContext';

interface OptionTileProps {
  title: string;
  detail: string;
  /** An abbreviated title in words, for screen readers. */
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  showsCheck?: boolean;
  testID?: string;
}

export function OptionTile({
  title,
  detail,
  hint,
  isSelected,
  showsCheck = false,
  ...pressableProps
}: OptionTileProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <SurfacePressable
      role="radio"
      aria-label={`${title}, ${detail}`}
      accessibilityHint={hint}
      aria-checked={isSelected}
      elevation={isSelected ? 'raised' : 'soft'}
      fill={isSelected ? 'accent' : 'surface'}
      borderRadius={RADII.button}
      style={styles.tile}
      contentStyle={styles.content}
      {...pressableProps}
    >
      <View style={styles.titleRow}>
        <AppText
          variant={isCompact ? 'headingSmall' : 'heading'}
          color={isSelected ? 'onAccent' : 'text'}
        >
          {title}
        </AppText>
        {showsCheck && isSelected && (
          <View style={styles.check}>
            <Icon name="check" color="onAccent" size={20} />
          </View>
        )}
      </View>
      <AppText variant="caption" color={isSelected ? 'onAccent' : 'textMuted'}>
        {detail}
      </AppText>
    </SurfacePressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  check: { marginRight: SPACING.xs },
  content: {
    flexGrow: 1,
    alignItems: 'stretch',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
