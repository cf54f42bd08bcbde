import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useDeferredValue, useEffect, useMemo } from 'react';

import { t } from '../i18n';
import { usePreferences } from '../state/appContext';
import { SheetHost } from '../ui/SheetHost';
import { useTheme } from '../ui/themeContext';
import { showToast, ToastHost } from '../ui/ToastHost';

const STORAGE_TOAST_DURATION_MS = 6000;

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const hasStorageFailed = usePreferences((state) => state.hasStorageFailed);
  // False for the first frame, which shows no toast.
  const isToastHostMounted = useDeferredValue(true, false);

  // The navigators' background shows during transitions.
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);

  useEffect(() => hideSplashScreen(), []);

  useEffect(() => {
    if (hasStorageFailed && isToastHostMounted) {
      showToast(t('common.storageFailed'), STORAGE_TOAST_DURATION_MS);
    }
  }, [hasStorageFailed, isToastHostMounted]);

  return (
    <ThemeProvider value={navigationTheme}>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
      {isToastHostMounted && <ToastHost />}
    </ThemeProvider>
  );
}
