import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CupStandardPicker } from '../../components/CupStandardPicker';
import { PrivacyNotice } from '../../components/PrivacyNotice';
import { TabHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';
import { WEIGHT_UNITS } from '../../lib/units';
import { usePreferences } from '../../state/appContext';
import { THEME_PREFERENCES } from '../../state/storedRecords';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ClearPinsRow } from './ClearPinsRow';

export function SettingsScreen(): ReactElement {
  const settings = usePreferences((state) => state.settings);
  const updateSettings = usePreferences((state) => state.updateSettings);

  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        <SectionLabel text={t('settings.cupSize')} />
        <CupStandardPicker />

        <SectionLabel text={t('settings.weightUnit')} />
        <SegmentedControl
          label={t('settings.weightUnitGroup')}
          values={WEIGHT_UNITS}
          selectedValue={settings.weightUnit}
          onSelect={(weightUnit) => updateSettings({ weightUnit })}
          getText={(unit) => t(`units.${unit}.plural`)}
          getHint={(unit) => t(`units.${unit}.spokenPlural`)}
          testIdPrefix="weight-unit"
        />

        <SectionLabel text={t('settings.theme')} />
        <SegmentedControl
          label={t('settings.themeGroup')}
          values={THEME_PREFERENCES}
          selectedValue={settings.theme}
          onSelect={(theme) => updateSettings({ theme })}
          getText={(theme) => t(`settings.themes.${theme}`)}
          testIdPrefix="theme"
        />

        <PrivacyNotice />
        <View>
          <ListRow
            isFirst
            icon="shield-lock-outline"
            title={t('settings.privacy')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.about')}
            onPress={() => router.navigate('/about')}
          />
          <ClearPinsRow />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
