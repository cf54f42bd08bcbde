import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { useTheme } from './themeContext';

interface IconBadgeProps {
  icon: IconName;
  fill: ColorName;
  color?: ColorName;
  size?: number;
}

export function IconBadge({ icon, fill, color, size = 36 }: IconBadgeProps): ReactElement {
  const backgroundColor = useTheme().colors[fill];
  return (
    <View style={[styles.badge, { backgroundColor, width: size, height: size }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
