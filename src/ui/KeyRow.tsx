import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../theme';
import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { createThemedStyles } from './themeContext';

interface KeyRowProps<Key extends string> {
  keys: readonly Key[];
  getText?: (key: Key) => string;
  /** Returns the key in words, for screen readers. */
  getHint: (key: Key) => string;
  onPress: (key: Key) => void;
}

/** Keys for the characters that number pads lack. */
export function KeyRow<Key extends string>({
  keys,
  getText = String,
  getHint,
  onPress,
}: KeyRowProps<Key>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {keys.map((key) => (
        <FlatPressable
          key={key}
          aria-label={getText(key)}
          accessibilityHint={getHint(key)}
          onPress={() => onPress(key)}
          style={styles.touchArea}
        >
          <View style={styles.key}>
            <AppText variant="quantity">{getText(key)}</AppText>
          </View>
        </FlatPressable>
      ))}
    </View>
  );
}

/** The gap between keys belongs to their touch areas, so that six fit a 320 pt screen. */
const KEY_INSET = 3;

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_INSET },
  touchArea: { flexGrow: 1, padding: KEY_INSET },
  key: {
    minHeight: isCompact ? 38 : 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field - 2,
    backgroundColor: colors.key,
  },
}));
