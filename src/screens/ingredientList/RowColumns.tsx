import { createContext, memo, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { TEXT_STYLES } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

export const PER_CUP_SUFFIX = t('measure.perCupSuffix');

type RowTexts = Record<'name' | 'subtitle' | 'cupWeight' | 'density', string>;

/** The texts arrive by context, so a row that changes ingredient does not render RowColumns. */
export const RowTextsContext = createContext<RowTexts>({
  name: '',
  subtitle: '',
  cupWeight: '',
  density: '',
});

function RowText({ field }: { field: keyof RowTexts }): string {
  return use(RowTextsContext)[field];
}

interface RowColumnsProps {
  isPinned: boolean;
  /** True when the figures are below the names. */
  isStacked: boolean;
}

/** The names and the figures of an ingredient row. */
export const RowColumns = memo(function RowColumns({
  isPinned,
  isStacked,
}: RowColumnsProps): ReactElement {
  return (
    <>
      <View style={!isStacked && styles.names}>
        <AppText variant="bodyBold">
          <RowText field="name" />
          {isPinned && (
            <>
              {'\u00a0'}
              <Icon name="pin" size={16} color="primary" />
            </>
          )}
        </AppText>
        <AppText variant="caption" color="textMuted">
          <RowText field="subtitle" />
        </AppText>
      </View>
      <View style={!isStacked && styles.figures}>
        <AppText variant="quantity">
          <RowText field="cupWeight" />
          <AppText variant="caption" color="textMuted" style={styles.suffix}>
            {PER_CUP_SUFFIX}
          </AppText>
        </AppText>
        <AppText variant="caption" color="textMuted">
          <RowText field="density" />
        </AppText>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  names: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  suffix: { lineHeight: TEXT_STYLES.quantity.lineHeight },
});
