import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { AppText } from '../../ui/AppText';
import { useListRowStyle } from '../../ui/listStyles';

export function NoPinsHint(): ReactElement {
  const rowStyle = useListRowStyle({ isFirst: true, isLast: true });
  return (
    <View accessible style={[rowStyle, styles.hint]}>
      <AppText variant="detailBold">{t('ingredientList.noPins')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('ingredientList.noPinsHelp')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 0,
    minHeight: 60,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
});
