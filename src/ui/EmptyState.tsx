import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useTheme } from './themeContext';
import { VesselIllustration } from './VesselIllustration';

interface EmptyStateProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      <VesselIllustration vessel="cup" fillLevel={0} size={isCompact ? 96 : 136} color="text" />
      <AppText role="heading" variant="titleSmall" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="detail" color="textMuted" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
  spacious: { paddingTop: 56 },
  text: { textAlign: 'center' },
  message: { maxWidth: 280, marginBottom: SPACING.md },
});
