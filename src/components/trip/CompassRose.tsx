import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, opacities, radii } from '../../constants/theme';
import { useCompassRotationStyle } from '../../hooks/useCompassRotationStyle';
import { useFocusedAppStore } from '../../hooks/useFocusedAppStore';
import { DIAL_VIEW_BOX } from '../../lib/gauge/dialGeometry';
import { formatHeading } from '../../utils/positionFormatters';
import { GaugeText } from '../gauge/GaugeText';
import { CompassRoseFace } from './CompassRoseFace';

/** Font sizes as fractions of the rose's size. The hub fits "359°M". */
const HEADING_FONT_FRACTION = 0.135;
const POINT_FONT_FRACTION = 0.07;

interface CompassRoseProps {
  size: number;
}

/** A compass that turns the vehicle's heading to the pointer at the top. */
export function CompassRose({ size }: CompassRoseProps): ReactElement {
  const heading = useFocusedAppStore(
    'position',
    (state) =>
      state.heading && { ...state.heading, headingDeg: Math.round(state.heading.headingDeg) },
  );
  const rotationStyle = useCompassRotationStyle(heading);
  const { value, unit } = formatHeading(heading);
  return (
    <View
      accessible
      role="img"
      aria-label={unit === undefined ? 'No heading' : `Heading ${value} ${unit}`}
      style={[styles.rose, { width: size, height: size }]}
    >
      <Animated.View
        testID="compass-face"
        style={[StyleSheet.absoluteFill, heading === null && styles.inactiveFace, rotationStyle]}
      >
        <CompassRoseFace size={size} />
      </Animated.View>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={99.5} fill="none" stroke={colors.border} />
        <Circle r={41} fill={colors.card} stroke={colors.border} />
        <Path
          d="M-7-99H7L0-84Z"
          fill={heading === null ? colors.textMuted : colors.accent}
          stroke={colors.canvas}
          strokeWidth={1.5}
        />
      </Svg>
      <GaugeText variant="number" fontSize={HEADING_FONT_FRACTION * size}>
        {value}
      </GaugeText>
      {unit !== undefined && (
        <GaugeText
          variant="label"
          color={colors.textSecondary}
          fontSize={POINT_FONT_FRACTION * size}
        >
          {unit}
        </GaugeText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rose: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.canvas,
  },
  inactiveFace: { opacity: opacities.disabled },
});
