import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useSettings } from '../../hooks/useSettings';
import { useSmoothRotation } from '../../hooks/useSmoothRotation';
import type { AlarmLevel } from '../../lib/alarms/alarmState';
import {
  computeMinVisibleTurnDeg,
  DIAL_VIEW_BOX,
  DIAL_WIDTH,
  POINTER_RADIUS,
} from '../../lib/gauge/dialGeometry';
import { PLAIN_GAUGE_PALETTE, type GaugePalette } from '../../lib/gauge/gaugePalette';
import { getClockwiseSign } from '../../lib/gauge/tiltDirection';
import { TILT_STEP_MS, type TiltAxis } from '../../lib/tilt/tiltState';
import { VehicleImage } from '../vehicles/VehicleImage';
import { DialFace } from './DialFace';

const GROUND_RADIUS = 66;
const POINTERS_PATH = `M${POINTER_RADIUS} 0l-11-5.5v11zM${-POINTER_RADIUS} 0l11-5.5v11z`;
const NO_READING_OPACITY = 0.2;

/** In the units of `DIAL_VIEW_BOX`. */
const VEHICLE_PLACEMENTS = {
  roll: { view: 'rear', width: 82, groundY: 38 },
  pitch: { view: 'side', width: 122, groundY: 30 },
} as const;

interface TiltDialProps {
  axis: TiltAxis;
  size: number;
  /** Null dims the vehicle, so that a missing reading cannot pass for level. */
  angleDeg: SharedValue<number | null>;
  level: AlarmLevel;
  palette?: GaugePalette;
  /** Drawn over the dial. */
  children?: ReactNode;
}

export function TiltDial({
  axis,
  size,
  angleDeg,
  level,
  palette = PLAIN_GAUGE_PALETTE,
  children,
}: TiltDialProps): ReactElement {
  const clockwiseSign = useSettings(({ driverSide }) => getClockwiseSign(axis, driverSide));
  const rotationDeg = useSmoothRotation(angleDeg, TILT_STEP_MS, computeMinVisibleTurnDeg(size));
  const turnStyle = useAnimatedStyle(() => ({
    opacity: angleDeg.get() === null ? NO_READING_OPACITY : 1,
    transform: [{ rotate: `${(clockwiseSign * rotationDeg.get()).toFixed(2)}deg` }],
  }));

  const { view, width, groundY } = VEHICLE_PLACEMENTS[axis];
  const { indicator } = palette[level];
  const pointsPerUnit = size / DIAL_WIDTH;
  const groundX = Math.sqrt(GROUND_RADIUS ** 2 - groundY ** 2);
  const groundLinePath = `M${-groundX} ${groundY}H${groundX}`;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <DialFace axis={axis} size={size} palette={palette[level]} />
      <Animated.View
        testID={`${axis}-vehicle`}
        renderToHardwareTextureAndroid
        style={[styles.turningLayer, turnStyle]}
      >
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Path
            d={`${groundLinePath}A${GROUND_RADIUS} ${GROUND_RADIUS} 0 0 1 ${-groundX} ${groundY}z`}
            fill={indicator}
            fillOpacity={0.17}
          />
          <Path d={groundLinePath} stroke={indicator} strokeWidth={1.6} strokeLinecap="round" />
          <Path d={POINTERS_PATH} fill={indicator} />
        </Svg>
        <View style={[styles.vehicle, { bottom: size / 2 - groundY * pointsPerUnit }]}>
          <VehicleImage view={view} width={width * pointsPerUnit} />
        </View>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden back face gives the view its own layer, so a turn does not redraw the vehicle.
  turningLayer: { position: 'absolute', inset: 0, backfaceVisibility: 'hidden' },
  vehicle: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
