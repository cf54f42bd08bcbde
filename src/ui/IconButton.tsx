import type { ReactElement } from 'react';

import { RADII } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconGlyphs';
import { SurfacePressable } from './SurfacePressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isRound?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  isActive = false,
  isRound = false,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <SurfacePressable
      aria-label={label}
      elevation={isActive ? 'raised' : 'outlined'}
      fill={isActive ? 'accent' : 'surface'}
      borderRadius={isRound ? RADII.pill : RADII.field}
      {...pressableProps}
    >
      <Icon name={icon} color={isActive ? 'onAccent' : 'text'} />
    </SurfacePressable>
  );
}
