import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { FlatPressable } from './FlatPressable';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { type ListPosition, useListRowStyle } from './listStyles';

interface ListRowProps extends ListPosition {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown at the end of the row in place of the chevron. */
  value?: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  value,
  color = 'text',
  isFirst,
  isLast,
  ...pressableProps
}: ListRowProps): ReactElement {
  const rowStyle = useListRowStyle({ isFirst, isLast });
  return (
    <FlatPressable
      aria-label={[title, detail, value].filter(Boolean).join(', ')}
      style={rowStyle}
      {...pressableProps}
    >
      {icon !== undefined && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {value === undefined ? (
        <Icon name="chevron-right" color="textMuted" />
      ) : (
        <AppText variant="quantity" color={color} style={styles.value}>
          {value}
        </AppText>
      )}
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
