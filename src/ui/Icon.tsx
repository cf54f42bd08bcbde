import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';

import { type ColorName, FONT_FAMILIES } from '../theme';
import { ICON_GLYPHS, type IconName } from './iconGlyphs';
import { useTheme } from './themeContext';

const IconGlyph = createIconSet(
  ICON_GLYPHS,
  FONT_FAMILIES.icons,
  require('../../assets/fonts/MaterialDesignIcons.ttf'),
);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  return <IconGlyph aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
});
