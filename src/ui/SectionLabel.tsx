import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { AppText } from './AppText';

/** A small heading above a group. The text arrives in upper case, so that units keep theirs. */
export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.xs, marginBottom: -SPACING.xs } });
