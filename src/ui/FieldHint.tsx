import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface FieldHintProps {
  text: string;
  testID?: string;
}

export function FieldHint({ text, testID }: FieldHintProps): ReactElement {
  useAnnouncement(text, { announcesInitialText: true });
  return (
    <View style={styles.hint}>
      <Icon name="alert-circle-outline" color="danger" size={18} />
      <AppText variant="captionBold" color="danger" testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingLeft: 2 },
});
