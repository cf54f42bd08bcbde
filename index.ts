import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { deviceHaptics } from './src/services/deviceHaptics';
import { openMmkvSettingsStore } from './src/services/mmkvSettingsStore';
import type { Services } from './src/services/types';

const services: Services = { openSettingsStore: openMmkvSettingsStore, haptics: deviceHaptics };

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
