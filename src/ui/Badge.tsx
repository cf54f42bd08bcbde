import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTHS, RADII } from '../theme';
import { AppText } from './AppText';
import { createThemedStyles } from './themeContext';

interface BadgeProps {
  text: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A short qualifier on a ResultCard. */
export function Badge({ text, style, testID }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="quantitySmall" color="onAccent" testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 3,
    backgroundColor: colors.accent,
    borderColor: colors.onAccent,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.button,
  },
}));
