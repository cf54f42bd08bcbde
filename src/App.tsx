import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './components/AppProviders';
import type { Services } from './services/types';

const routeModules = require.context('./app');

// The first mounted view is empty, so RootNavigator hides the splash once a screen has rendered.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
