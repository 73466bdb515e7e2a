import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useAxisExtremes } from '../../hooks/useAxisExtremes';
import { useSettings } from '../../hooks/useSettings';
import { computeDialPoint } from '../../lib/gauge/dialGeometry';
import { getClockwiseSign } from '../../lib/gauge/tiltDirection';
import type { TiltAxis } from '../../lib/tilt/tiltState';

/** As fractions of the dial's size. */
const DOT_SIZE = 0.036;
const DOT_ORBIT_RADIUS = 0.471;

interface ExtremeDotsProps {
  axis: TiltAxis;
  dialSize: number;
}

/** Marks min and max on the rim of a dial. */
export function ExtremeDots({ axis, dialSize }: ExtremeDotsProps): ReactElement {
  const { maxDeg, minDeg } = useAxisExtremes(axis);
  const clockwiseSign = useSettings(({ driverSide }) => getClockwiseSign(axis, driverSide));
  const dotSize = DOT_SIZE * dialSize;
  return (
    <View style={styles.overlay}>
      {[maxDeg, minDeg].map((angleDeg, index) => {
        if (angleDeg === null) return null;
        const { x, y } = computeDialPoint(clockwiseSign * angleDeg, DOT_ORBIT_RADIUS * dialSize);
        const transform = [{ translateX: x }, { translateY: y }];
        return (
          <View key={index} style={[styles.dot, { width: dotSize, height: dotSize, transform }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.canvas,
    borderRadius: radii.pill,
    backgroundColor: colors.textMain,
  },
});
