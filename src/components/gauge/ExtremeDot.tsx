import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useExtremeAngle, type ExtremeKind } from '../../hooks/useExtremeAngle';
import { useSettings } from '../../hooks/useSettings';
import { computeDialPoint } from '../../lib/gauge/dialGeometry';
import { getClockwiseSign } from '../../lib/gauge/tiltDirection';
import type { TiltAxis } from '../../lib/tilt/tiltState';

/** As fractions of the dial's size. */
const DOT_SIZE = 0.036;
const DOT_ORBIT_RADIUS = 0.471;

interface ExtremeDotProps {
  axis: TiltAxis;
  kind: ExtremeKind;
  dialSize: number;
}

/** Marks min or max on the rim of a dial. */
export function ExtremeDot({ axis, kind, dialSize }: ExtremeDotProps): ReactElement | null {
  const angleDeg = useExtremeAngle(axis, kind);
  const clockwiseSign = useSettings(({ driverSide }) => getClockwiseSign(axis, driverSide));
  if (angleDeg === null) return null;

  const dotSize = DOT_SIZE * dialSize;
  const centerOffset = (dialSize - dotSize) / 2;
  const { x, y } = computeDialPoint(clockwiseSign * angleDeg, DOT_ORBIT_RADIUS * dialSize);
  const transform = [{ translateX: centerOffset + x }, { translateY: centerOffset + y }];
  return <View style={[styles.dot, { width: dotSize, height: dotSize, transform }]} />;
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 1,
    borderColor: colors.canvas,
    borderRadius: radii.pill,
    backgroundColor: colors.textMain,
  },
});
