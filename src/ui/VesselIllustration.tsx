import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../theme';
import { useTheme } from './themeContext';
import { useSpringValue } from './useSpringValue';

const VIEW_BOX_SIZE = 100;

/** Paths and fill heights in view box units. */
const VESSELS = {
  cup: {
    body: 'M3 12H76L69.5 82Q68.7 90 61 90H26Q18.3 90 17.5 82L12.5 25Z',
    handle: 'M74.7 26H86Q96 26 96 37V42Q96 62 78 62H71.4',
    marks: 'M25 30H41M26 46.5H35M27 63H43M28 79H37',
    fullY: 21,
    emptyY: 90,
  },
  spoon: {
    body: 'M4 36H62Q62 72 33 72Q4 72 4 36Z',
    handle: 'M62 36L91 27Q96.5 26 97 30.5Q97.3 34 93 35.5L61 46',
    marks: 'M15 47H25M19 58H26',
    fullY: 36,
    emptyY: 72,
  },
};

type VesselName = keyof typeof VESSELS;

interface DrawingProps {
  vessel: VesselName;
  size: number;
  stroke: string;
}

const Outline = memo(function Outline({ vessel, size, stroke }: DrawingProps): ReactElement {
  const { body, handle, marks } = VESSELS[vessel];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} fill="none">
      <Path
        d={body + handle + marks}
        stroke={stroke}
        strokeWidth={3.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const Contents = memo(function Contents({ vessel, size, stroke }: DrawingProps): ReactElement {
  const { colors } = useTheme();
  const { body, marks } = VESSELS[vessel];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Path
        d={body}
        fill={colors.accent}
        stroke={stroke}
        strokeWidth={3.2}
        strokeLinejoin="round"
      />
      <Path d={marks} stroke={colors.onAccent} strokeWidth={3.4} strokeLinecap="round" />
    </Svg>
  );
});

interface VesselIllustrationProps {
  vessel: VesselName;
  /** From 0 (empty) to 1 (full). */
  fillLevel: number;
  size: number;
  color: ColorName;
}

/** A measuring cup or spoon whose contents spring to fillLevel. */
export const VesselIllustration = memo(function VesselIllustration({
  vessel,
  fillLevel,
  size,
  color,
}: VesselIllustrationProps): ReactElement {
  const stroke = useTheme().colors[color];
  const { fullY, emptyY } = VESSELS[vessel];
  const { value: surfaceY, opacity } = useSpringValue(
    ((emptyY + (fullY - emptyY) * fillLevel) * size) / VIEW_BOX_SIZE,
  );
  // The clip moves down and its contents move back up, so only transforms animate.
  const clipStyle = { opacity, transform: [{ translateY: surfaceY }] };
  const contentsStyle = { transform: [{ translateY: Animated.multiply(surfaceY, -1) }] };

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Outline vessel={vessel} size={size} stroke={stroke} />
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={contentsStyle}>
          <Contents vessel={vessel} size={size} stroke={stroke} />
        </Animated.View>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
