/** The preview entry, for the browser and Expo Go. Neither has MMKV or the embedded fonts. */
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { Services, SettingsStore } from '../src/services/types';
import { FONT_FAMILIES } from '../src/theme';
import { createMemorySettingsStore } from './memorySettingsStore';

const FONT_FILES = {
  [FONT_FAMILIES.title]: require('../assets/fonts/BricolageGrotesque-Bold.ttf'),
  [FONT_FAMILIES.quantity]: require('../assets/fonts/SpaceGrotesk-Bold.ttf'),
  [FONT_FAMILIES.regular]: require('../assets/fonts/NunitoSans-Regular.ttf'),
  [FONT_FAMILIES.bold]: require('../assets/fonts/NunitoSans-ExtraBold.ttf'),
  [FONT_FAMILIES.icons]: require('../assets/fonts/MaterialDesignIcons.ttf'),
};

function openBrowserSettingsStore(): SettingsStore {
  return {
    getString: (key) => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
  };
}

const services: Services = {
  openSettingsStore: Platform.OS === 'web' ? openBrowserSettingsStore : createMemorySettingsStore,
  haptics: { playTap: () => {} },
};

function Preview(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_FILES);
  return areFontsLoaded ? <App services={services} /> : null;
}

registerRootComponent(Preview);
