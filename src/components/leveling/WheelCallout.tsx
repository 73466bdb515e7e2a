import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '../../constants/theme';
import { TOP_VIEW_WHEEL_POSITIONS } from '../../constants/vehicles/topView';
import { useShortLengthUnit } from '../../hooks/useShortLengthUnit';
import type { Wheel } from '../../lib/leveling/wheelLifts';
import { roundToDecimals } from '../../utils/math';
import { convertFromMeters } from '../../utils/units';
import { Icon } from '../common/Icon';
import { GaugeText } from '../gauge/GaugeText';

/** The width and height of a callout at a `scale` of 1. */
export const CALLOUT_SIZE = 84;

const WHEEL_LABELS: Record<Wheel, string> = {
  frontLeft: 'Front left',
  frontRight: 'Front right',
  rearLeft: 'Rear left',
  rearRight: 'Rear right',
};

interface WheelCalloutProps {
  wheel: Wheel;
  liftM: number;
  vehicleHeight: number;
  scale: number;
}

/** How far to raise one wheel. It positions itself beside that wheel, at the diagram's edge. */
export function WheelCallout({
  wheel,
  liftM,
  vehicleHeight,
  scale,
}: WheelCalloutProps): ReactElement {
  const unit = useShortLengthUnit();
  const exactLift = convertFromMeters(liftM, unit);
  const lift = roundToDecimals(exactLift, unit === 'in' && exactLift < 10 ? 1 : 0);
  const size = CALLOUT_SIZE * scale;
  const valueSize = typography.numberLarge.fontSize * scale;
  const captionProps = {
    variant: 'controlSmall',
    color: colors.textSecondary,
    fontSize: typography.controlSmall.fontSize * scale,
  } as const;
  const { x, y } = TOP_VIEW_WHEEL_POSITIONS[wheel];
  return (
    <View
      accessible
      aria-label={`${WHEEL_LABELS[wheel]}: ${lift > 0 ? `raise ${lift} ${unit}` : 'leave as it is'}`}
      style={[
        styles.callout,
        x < 0.5 ? styles.left : styles.right,
        { top: y * vehicleHeight - size / 2, width: size, height: size },
      ]}
    >
      <GaugeText {...captionProps}>{WHEEL_LABELS[wheel]}</GaugeText>
      <View style={[styles.value, { height: size / 2 }]}>
        {lift > 0 ? (
          <View style={styles.quantity}>
            <GaugeText variant="numberLarge" fontSize={valueSize}>
              {lift}
            </GaugeText>
            <GaugeText {...captionProps}>{unit}</GaugeText>
          </View>
        ) : (
          <Icon name="checkmark-circle" size={valueSize} color={colors.accent} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  left: { left: 0 },
  right: { right: 0 },
  value: { justifyContent: 'center' },
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
