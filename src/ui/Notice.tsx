import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { createThemedStyles } from './themeContext';

interface NoticeProps {
  icon?: IconName;
  title?: string;
  text: string;
  action?: ReactNode;
  testID?: string;
}

export function Notice({
  icon = 'information-outline',
  title,
  text,
  action,
  testID,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice} testID={testID}>
      <Icon name={icon} size={title === undefined ? 20 : 26} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="detailBold">{title}</AppText>}
        <AppText variant="caption">{text}</AppText>
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.accentMuted,
  },
  text: { flex: 1 },
}));
