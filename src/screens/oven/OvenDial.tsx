import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { OVEN_RANGES } from '../../lib/oven';
import { useResultCardLayout } from '../../ui/ResultCard';
import { useTheme } from '../../ui/themeContext';
import { useSpringValue } from '../../ui/useSpringValue';

const VIEW_BOX = '-50 -50 100 100';
const SWEEP_DEGREES = 270;
const TICK_COUNT = 11;

/** Returns the clockwise angle from vertical, for a position from 0 to 1 along the dial. */
function getAngle(position: number): number {
  return (position - 0.5) * SWEEP_DEGREES;
}

/** A dial that points at celsius, or rests at its lowest position when celsius is null. */
export const OvenDial = memo(function OvenDial({
  celsius,
}: {
  celsius: number | null;
}): ReactElement {
  const { colors } = useTheme();
  const { illustrationSize: size } = useResultCardLayout();
  const { minimum, maximum } = OVEN_RANGES.celsius;
  const { value: angle, opacity } = useSpringValue(
    getAngle(((celsius ?? minimum) - minimum) / (maximum - minimum)),
  );
  const rotate = angle.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] });
  const pointerStyle = { opacity, transform: [{ rotate }] };
  const isOff = celsius === null;
  const knobColor = isOff ? colors.textMuted : colors.onAccent;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <Line
            key={index}
            x1={0}
            y1={-41}
            x2={0}
            y2={-47}
            transform={`rotate(${getAngle(index / (TICK_COUNT - 1))})`}
            stroke={isOff ? colors.textMuted : colors.onOven}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
        ))}
        <Circle r={32} fill={isOff ? 'none' : colors.accent} stroke={knobColor} strokeWidth={2.2} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, pointerStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Line
            x1={0}
            y1={-6}
            x2={0}
            y2={-24}
            stroke={knobColor}
            strokeWidth={6}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
});
