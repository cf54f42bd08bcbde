import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTHS, RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { createThemedStyles } from './themeContext';

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  getText: (value: Value) => string;
  /** Returns an abbreviated option in words, for screen readers. */
  getHint?: (value: Value) => string;
  testIdPrefix: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  onSelect,
  getText,
  getHint,
  testIdPrefix,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <FlatPressable
            key={value}
            role="radio"
            aria-label={getText(value)}
            accessibilityHint={getHint?.(value)}
            aria-checked={isSelected}
            testID={`${testIdPrefix}-${value}`}
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="detailBold" color={isSelected ? 'surface' : 'textMuted'}>
                {getText(value)}
              </AppText>
            </View>
          </FlatPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTHS.soft,
    borderRadius: RADII.field,
  },
  option: { flexGrow: 1, padding: 3 },
  segment: {
    minWidth: 40,
    minHeight: 41,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - 4,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
