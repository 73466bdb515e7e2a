import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, radii } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { VehicleImage } from '../vehicles/VehicleImage';
import { DRAWING_PALETTE } from './drawingPalette';

const SCENE_WIDTH = 320;
const SCENE_HEIGHT = 132;
const GROUND_Y = 100;
const VEHICLE_WIDTH = 140;

const FAR_RIDGE_PATH =
  'M0 66l24-14 18 8 30-24 26 20 20-8 38 22 44-26 22 12 34-22 36 26 28-12V132H0z';
const NEAR_RIDGE_PATH = 'M0 84q30-16 62-6t70 2 82-4 106-2V132H0z';
const STONES_PATH = 'M-140 14h12M-112 23h7M-84 12h9M-62 24h12M58 22h9M80 12h13M112 24h7M134 15h11';

interface GroundSceneProps {
  accessibilityLabel: string;
  /** Positive rises to the right. */
  slopeDeg?: number;
  isFacingLeft?: boolean;
  /** SVG elements. Their origin is on the ground under the vehicle, and they tilt with the slope. */
  children: ReactNode;
}

/** The user's vehicle parked in a landscape, seen from the side. It fills the available width. */
export function GroundScene({
  accessibilityLabel,
  slopeDeg = 0,
  isFacingLeft = false,
  children,
}: GroundSceneProps): ReactElement {
  const [size, measureScene] = useMeasuredSize();
  const skyGradientId = useId();
  const pointsPerUnit = (size?.width ?? 0) / SCENE_WIDTH;
  const vehiclePlacement = {
    bottom: (SCENE_HEIGHT - GROUND_Y) * pointsPerUnit,
    transform: [{ rotate: `${-slopeDeg}deg` }, { scaleX: isFacingLeft ? -1 : 1 }],
  };
  return (
    <View
      testID="ground-scene-area"
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={measureScene}
      style={styles.scene}
    >
      <Svg viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`} width="100%" height="100%">
        <Defs>
          <LinearGradient id={skyGradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={DRAWING_PALETTE.skyTop} />
            <Stop offset="0.55" stopColor={DRAWING_PALETTE.skyHorizon} />
          </LinearGradient>
        </Defs>
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${skyGradientId})`} />
        <Path d={FAR_RIDGE_PATH} fill={DRAWING_PALETTE.farRidge} />
        <Path d={NEAR_RIDGE_PATH} fill={DRAWING_PALETTE.nearRidge} />
        <G transform={`translate(${SCENE_WIDTH / 2} ${GROUND_Y}) rotate(${-slopeDeg})`}>
          <Rect
            transform="translate(-200 0)"
            width={400}
            height={80}
            fill={DRAWING_PALETTE.ground}
          />
          <Path
            d={STONES_PATH}
            stroke={DRAWING_PALETTE.stone}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Path d="M-200 .75H200" stroke={colors.accent} strokeWidth={1.5} />
          {children}
        </G>
      </Svg>
      {size && (
        <View style={[styles.vehicle, vehiclePlacement]}>
          <VehicleImage view="side" width={VEHICLE_WIDTH * pointsPerUnit} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, overflow: 'hidden', borderRadius: radii.md },
  vehicle: { position: 'absolute', alignSelf: 'center', transformOrigin: 'bottom' },
});
