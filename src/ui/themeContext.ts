import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { createTheme, LARGE_FONT_SCALE, type Theme } from '../theme';

export const ThemeContext = createContext<Theme>(createTheme('light', false));

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
