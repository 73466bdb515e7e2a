import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { DIAL_RADIUS, DIAL_VIEW_BOX } from '../../lib/gauge/dialGeometry';
import { computeBubbleOffset } from '../../lib/leveling/bubbleOffset';
import { LEVEL_TOLERANCE_DEG, type LevelingReading } from '../../lib/leveling/levelingReading';

/** Lengths are in the units of DIAL_VIEW_BOX. */
const VIEW_BOX_SIZE = 200;
const BUBBLE_RADIUS = 19;
const BUBBLE_TRAVEL = DIAL_RADIUS - BUBBLE_RADIUS;
const OUTER_RING_DEG = 2.5;
const MOVE_TIMING = { duration: 250 };

/** Returns the radius of the ring that just encloses the bubble at `slopeDeg`. */
function computeRingRadius(slopeDeg: number): number {
  const { x } = computeBubbleOffset({ noseUpDeg: 0, leftDownDeg: slopeDeg });
  return BUBBLE_RADIUS + x * BUBBLE_TRAVEL;
}

interface BubbleLevelProps {
  reading: LevelingReading;
  size: number;
}

/** A round spirit level. The vehicle is level when the bubble is inside the inner ring. */
export function BubbleLevel({ reading, size }: BubbleLevelProps): ReactElement {
  const { x, y } = computeBubbleOffset(reading);
  const travel = (BUBBLE_TRAVEL / VIEW_BOX_SIZE) * size;
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x * travel, MOVE_TIMING) },
      { translateY: withTiming(y * travel, MOVE_TIMING) },
    ],
  }));
  const color = reading.isLevel ? colors.accent : colors.textMain;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Circle
          r={DIAL_RADIUS}
          fill={reading.isLevel ? colors.accentSurface : colors.canvas}
          stroke={reading.isLevel ? colors.accent : colors.border}
          strokeWidth={6}
        />
        <Path d="M-90 0H90M0-90V90" stroke={colors.border} strokeWidth={1.5} />
        <Circle
          r={computeRingRadius(OUTER_RING_DEG)}
          fill="none"
          stroke={colors.border}
          strokeWidth={1.5}
        />
        <Circle
          r={computeRingRadius(LEVEL_TOLERANCE_DEG)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, bubbleStyle]}>
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Circle r={BUBBLE_RADIUS} fill={color} fillOpacity={0.9} />
        </Svg>
      </Animated.View>
    </View>
  );
}
