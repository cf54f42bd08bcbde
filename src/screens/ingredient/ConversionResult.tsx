import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { t } from '../../i18n';
import { useCupStandard } from '../../state/appContext';
import type { ConverterStore } from '../../state/converterStore';
import { FONT_FAMILIES } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { ResultCard, useResultCardLayout } from '../../ui/ResultCard';
import { ResultValue } from '../../ui/ResultValue';
import { VesselIllustration } from '../../ui/VesselIllustration';
import { describeConversion } from './describeConversion';

export function ConversionResult({ store }: { store: ConverterStore }): ReactElement {
  const conversion = describeConversion(useStore(store), useCupStandard());
  const { illustrationSize } = useResultCardLayout();
  const { vessel = 'cup', fillLevel = 0, countText = null } = conversion?.vesselFill ?? {};

  const illustration = (
    <View aria-hidden>
      <VesselIllustration
        vessel={vessel}
        fillLevel={fillLevel}
        size={illustrationSize}
        color={conversion ? 'onPrimary' : 'textMuted'}
      />
      {countText !== null && <Badge text={countText} style={styles.count} />}
    </View>
  );

  return (
    <ResultCard
      fill="primary"
      spokenResult={conversion?.spokenResult ?? null}
      spokenDetail={conversion?.exactText}
      emptyText={t('converter.empty')}
      illustration={illustration}
    >
      {conversion && (
        <>
          <AppText variant="label" color="onPrimary" style={styles.caption}>
            {conversion.caption}
          </AppText>
          <ResultValue
            segments={conversion.resultSegments}
            color="onPrimary"
            testID="result-value"
          />
          <AppText variant="captionBold" color="onPrimary">
            {conversion.exactText}
          </AppText>
        </>
      )}
    </ResultCard>
  );
}

const styles = StyleSheet.create({
  // The caption contains the typed amount, and the label font has no ⅛, ⅓ or ⅔.
  caption: { fontFamily: FONT_FAMILIES.quantity, fontSize: 13 },
  count: { position: 'absolute', right: 0, bottom: 0 },
});
