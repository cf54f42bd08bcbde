import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { createCustomMultiplier, isApplicableMultiplier } from '../../lib/multipliers';
import { compareTins } from '../../lib/tins';
import { useTins } from '../../state/appContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';

export function ApplyMultiplierButton(): ReactElement {
  const multiplier = useTins(({ tins }) => compareTins(tins.from, tins.to)?.multiplier);
  const setAppliedMultiplier = useTins((state) => state.setAppliedMultiplier);
  const isOutOfRange = multiplier !== undefined && !isApplicableMultiplier(multiplier);

  function applyMultiplier(): void {
    if (multiplier === undefined) return;
    setAppliedMultiplier(createCustomMultiplier(multiplier));
    Keyboard.dismiss();
    router.navigate('/');
  }

  return (
    <>
      <Button
        label={t('tins.apply')}
        disabled={multiplier === undefined || isOutOfRange}
        testID="tin-apply-button"
        onPress={applyMultiplier}
      />
      <AppText
        variant={isOutOfRange ? 'captionBold' : 'caption'}
        color={isOutOfRange ? 'danger' : 'textMuted'}
        style={styles.note}
      >
        {t(isOutOfRange ? 'tins.notApplicable' : 'tins.method')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
