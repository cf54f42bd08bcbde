import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { SPACING } from '../../theme';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface SearchSummaryProps {
  matchCount: number;
  onClearSearch: () => void;
}

export function SearchSummary({ matchCount, onClearSearch }: SearchSummaryProps): ReactElement {
  const summary =
    matchCount === 0 ? t('search.noMatches') : t('search.matches', { count: matchCount });
  useAnnouncement(summary, { announcesInitialText: true });

  if (matchCount === 0) {
    return (
      <EmptyState
        title={summary}
        message={t('search.noMatchesHelp')}
        actionLabel={t('search.clear')}
        onAction={onClearSearch}
      />
    );
  }
  return (
    <AppText variant="captionBold" color="textMuted" style={styles.count}>
      {summary}
    </AppText>
  );
}

const styles = StyleSheet.create({ count: { paddingLeft: SPACING.xs, paddingBottom: SPACING.sm } });
