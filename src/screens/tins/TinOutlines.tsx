import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect, type RectProps } from 'react-native-svg';

import type { TinComparison, TinGeometry } from '../../lib/tins';
import type { TinRole } from '../../state/tinsStore';
import { useResultCardLayout } from '../../ui/ResultCard';
import { useTheme } from '../../ui/themeContext';

const VIEW_BOX = '-50 -50 100 100';
/** The longest dimension of the two tins, in view box units. */
const DRAWING_SIZE = 95;
const CORNER_RADIUS = 4;
const DASHED_STROKE = { fill: 'none', strokeWidth: 2.2, strokeDasharray: '5 4' };

/** Returns a centred rectangle for tin. A round tin's corner radius makes it a circle. */
function getOutline({ shape, length, width }: TinGeometry, scale: number): RectProps {
  return {
    x: (-length * scale) / 2,
    y: (-width * scale) / 2,
    width: length * scale,
    height: width * scale,
    rx: shape === 'round' ? (length * scale) / 2 : CORNER_RADIUS,
  };
}

function ScaledTins({ from, to }: TinComparison): ReactElement {
  const { colors } = useTheme();
  const scale = DRAWING_SIZE / Math.max(from.length, from.width, to.length, to.width);
  return (
    <>
      <Rect
        {...getOutline(to, scale)}
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={2}
        testID="tin-to-outline"
      />
      {/* Dark dashes over a light line show on both the card and the To tin. */}
      <Rect
        {...getOutline(from, scale)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={DASHED_STROKE.strokeWidth}
      />
      <Rect
        {...getOutline(from, scale)}
        {...DASHED_STROKE}
        stroke={colors.onAccent}
        testID="tin-from-outline"
      />
    </>
  );
}

/** Both tins from above, to one scale: the From tin dashed, the To tin filled. */
export function TinOutlines({ comparison }: { comparison: TinComparison | null }): ReactElement {
  const { colors } = useTheme();
  const { illustrationSize: size } = useResultCardLayout();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {comparison ? (
          <ScaledTins {...comparison} />
        ) : (
          <Circle r={42} {...DASHED_STROKE} stroke={colors.textMuted} />
        )}
      </Svg>
    </View>
  );
}

export function TinLegendMark({ role }: { role: TinRole }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={14} height={14} viewBox="-7 -7 14 14">
      {role === 'from' ? (
        <Circle
          r={5.5}
          fill="none"
          stroke={colors.onTin}
          strokeWidth={1.8}
          strokeDasharray="3.4 2.36"
        />
      ) : (
        <Circle r={5.5} fill={colors.accent} stroke={colors.onAccent} strokeWidth={1.4} />
      )}
    </Svg>
  );
}
