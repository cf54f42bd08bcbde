/** Design tokens. LOOK.md describes how they are used. */
import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F8F1E4',
  surface: '#FFFDF8',
  surfaceMuted: '#F0E5D2',
  outline: '#221A16',
  border: '#DCCBB3',
  text: '#221A16',
  textMuted: '#66513F',
  primary: '#2B4FC7',
  onPrimary: '#FFFFFF',
  oven: '#BF3D1A',
  onOven: '#FFFFFF',
  tin: '#14705F',
  onTin: '#FFFFFF',
  accent: '#FFC94D',
  onAccent: '#221A16',
  accentMuted: '#FFF0CC',
  danger: '#B3261E',
  tabBar: '#221A16',
  onTabBar: '#C9B7A4',
  key: '#F0E5D2',
  scrim: '#221A16',
  sheet: '#F8F1E4',
  // Tints of the ingredient categories.
  flours: '#FCE7B8',
  sugars: '#FBD9DF',
  dairy: '#DDE6FF',
  fats: '#D4EEF2',
  grains: '#E7EBC4',
  nuts: '#F1D9C2',
  leaveners: '#E6DCF5',
  spices: '#FCD9C8',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Record<ColorName, string> = {
  background: '#16130F',
  surface: '#241E19',
  surfaceMuted: '#1D1814',
  outline: '#4A3D32',
  border: '#3A2F26',
  text: '#F7EDE1',
  textMuted: '#C4B09E',
  primary: '#A3B8FF',
  onPrimary: '#101A3D',
  oven: '#FF9873',
  onOven: '#2E1006',
  tin: '#72D2BE',
  onTin: '#062822',
  accent: '#FFD370',
  onAccent: '#221A16',
  accentMuted: '#382B10',
  danger: '#FF9A8F',
  tabBar: '#2A231D',
  onTabBar: '#C4B09E',
  key: '#3A2F26',
  scrim: '#000000',
  sheet: '#1D1814',
  flours: '#4A3A14',
  sugars: '#4A2630',
  dairy: '#253058',
  fats: '#1B3F45',
  grains: '#373C17',
  nuts: '#47301C',
  leaveners: '#372A52',
  spices: '#4E2817',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  /** True on windows narrower than COMPACT_WIDTH. */
  isCompact: boolean;
  /** Horizontal margin of a screen. */
  gutter: number;
  shadowOffsets: { card: number; control: number };
}

export const COMPACT_WIDTH = 360;

export function createTheme(colorScheme: ColorScheme, isCompact: boolean): Theme {
  const isLight = colorScheme === 'light';
  return {
    colorScheme,
    colors: isLight ? LIGHT_COLORS : DARK_COLORS,
    isCompact,
    gutter: isCompact ? 14 : 20,
    shadowOffsets: isLight ? { card: 5, control: 3 } : { card: 0, control: 0 },
  };
}

/** PostScript names of the files in assets/fonts. */
export const FONT_FAMILIES = {
  title: 'BricolageGrotesque-Bold',
  quantity: 'SpaceGrotesk-Bold',
  regular: 'NunitoSans-Regular',
  bold: 'NunitoSans-ExtraBold',
  icons: 'MaterialDesignIcons',
};

const { title, quantity, regular, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  titleLarge: { fontFamily: title, fontSize: 36, lineHeight: 44, letterSpacing: -0.7 },
  title: { fontFamily: title, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  titleSmall: { fontFamily: title, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: title, fontSize: 20, lineHeight: 26 },
  headingSmall: { fontFamily: title, fontSize: 17, lineHeight: 22 },
  // A result mixes two sizes on one line, which a fixed line height would clip.
  result: { fontFamily: quantity, fontSize: 64 },
  resultWord: { fontFamily: title, fontSize: 26 },
  quantityLarge: { fontFamily: quantity, fontSize: 22, lineHeight: 28 },
  quantity: { fontFamily: quantity, fontSize: 17, lineHeight: 23 },
  quantitySmall: { fontFamily: quantity, fontSize: 14, lineHeight: 19 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  bodyBold: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  detail: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  detailBold: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 17, letterSpacing: 1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAXIMUM_FONT_SCALE = 2;
/** From this font scale up, decoration gives way to text and columns stack. */
export const LARGE_FONT_SCALE = 1.3;
export const MINIMUM_TOUCH_SIZE = 44;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const RADII = { field: 14, button: 18, list: 20, inputCard: 22, resultCard: 26, pill: 999 };
export const BORDER_WIDTHS = { soft: 1.5, outline: 2 };

export const DURATIONS_MS = { pressIn: 90, pressOut: 160, fade: 150, sheet: 240 };
export const SPRING = { stiffness: 320, damping: 27, mass: 1 };
export const PRESSED_OPACITY = 0.6;
