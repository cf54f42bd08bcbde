import { CATEGORIES } from './data/ingredientTypes';
import { createTheme } from './theme';

const PAGE_BACKGROUNDS = ['background', 'sheet', 'surface', 'surfaceMuted', 'accentMuted'];

/** Each text colour with every background that it is used on. */
const TEXT_BACKGROUNDS = {
  text: [...PAGE_BACKGROUNDS, 'key', ...CATEGORIES],
  textMuted: PAGE_BACKGROUNDS,
  danger: PAGE_BACKGROUNDS,
  primary: ['surface', 'accentMuted'],
  tin: ['surface'],
  surface: ['text', 'danger'],
  accent: ['tabBar'],
  onPrimary: ['primary'],
  onOven: ['oven'],
  onTin: ['tin'],
  onAccent: ['accent'],
  onTabBar: ['tabBar'],
};

const FIELD_BORDER_BACKGROUNDS = {
  textMuted: ['surface', 'background', 'sheet'],
  primary: ['surface'],
  danger: ['surface', 'background'],
};

function listPairs(backgroundsByColor) {
  return Object.entries(backgroundsByColor).flatMap(([color, backgrounds]) =>
    backgrounds.map((background) => [color, background]),
  );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  const { colors } = createTheme(colorScheme, false);

  it.each(listPairs(TEXT_BACKGROUNDS))('has 4.5:1 for %s text on %s', (color, background) => {
    expect(getContrastRatio(colors[color], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(listPairs(FIELD_BORDER_BACKGROUNDS))(
    'has 3:1 for a %s field border on %s',
    (color, background) => {
      expect(getContrastRatio(colors[color], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
