import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Services } from '../services/types';
import { AppContext, createAppContextValue } from '../state/appContext';
import { COMPACT_WIDTH, createTheme } from '../theme';
import { ReducedMotionContext, useSystemReducedMotion } from '../ui/reducedMotion';
import { ThemeContext } from '../ui/themeContext';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Creates the stores and the theme. Storage is read synchronously, so the first frame is themed. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [appContext] = useState(() => createAppContextValue(services));
  const themePreference = useStore(appContext.preferences, (state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const isMotionReduced = useSystemReducedMotion();
  const theme = useMemo(() => createTheme(colorScheme, isCompact), [colorScheme, isCompact]);

  return (
    <AppContext value={appContext}>
      <ThemeContext value={theme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
        </GestureHandlerRootView>
      </ThemeContext>
    </AppContext>
  );
}
