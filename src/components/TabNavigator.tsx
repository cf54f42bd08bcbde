import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { t } from '../i18n';
import { type Tab, TabBar } from '../ui/TabBar';

const TABS: readonly (Tab & { routeName: string })[] = [
  {
    routeName: 'index',
    label: t('tabs.ingredients'),
    icon: 'basket-outline',
    testID: 'tab-ingredients',
  },
  { routeName: 'oven', label: t('tabs.oven'), icon: 'stove', testID: 'tab-oven' },
  { routeName: 'tins', label: t('tabs.tins'), icon: 'cake-variant-outline', testID: 'tab-tins' },
  { routeName: 'settings', label: t('tabs.settings'), icon: 'cog-outline', testID: 'tab-settings' },
];

/** Each tab mounts on its first visit. */
export function TabNavigator(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          activeIndex={state.index}
          onSelect={({ routeName }) => navigation.navigate(routeName)}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
