import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { colors, spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { useTiltAngleValue } from '../../hooks/useTiltAngleValue';
import { getEnabledAlarmConfig, type TiltDirection } from '../../lib/alarms/alarmSettings';
import {
  createBarScale,
  createSegmentsPath,
  SEGMENTS_PER_SIDE,
} from '../../lib/gauge/indicatorBarScale';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import type { CardPartProps } from './CardPartProps';

const UNLIT_ZONE_OPACITY = 0.3;

interface IndicatorBarProps extends CardPartProps {
  width: number;
}

/** Lights up from the centre: toward the low side for roll, and to the right for nose up. */
export function IndicatorBar({ width, ...partProps }: IndicatorBarProps): ReactElement {
  const { axis, scale } = partProps;
  const isPositiveLeft = useSettings(({ driverSide }) => axis === 'roll' && driverSide === 'left');
  const sideProps = { ...partProps, width: (width - spacing.xs * scale) / 2 };
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.mirrored}>
        <BarSide {...sideProps} direction={isPositiveLeft ? 'positive' : 'negative'} />
      </View>
      <BarSide {...sideProps} direction={isPositiveLeft ? 'negative' : 'positive'} />
    </View>
  );
}

interface BarSideProps extends IndicatorBarProps {
  direction: TiltDirection;
}

/** A row of lit segments slides in over the unlit ones, a whole segment at a time. */
function BarSide({ axis, direction, palette, scale, width }: BarSideProps): ReactElement {
  const limits = useSettings(({ alarms }) => getEnabledAlarmConfig(alarms, axis, direction));
  const barScale = useMemo(() => createBarScale(limits), [limits]);
  const countLitSegments = useCallback(
    (angleDeg: number) =>
      barScale.countLitSegments(direction === 'positive' ? angleDeg : -angleDeg),
    [barScale, direction],
  );
  const litCount = useTiltAngleValue(axis, countLitSegments);

  const segmentSpacing = width / SEGMENTS_PER_SIDE;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((litCount.get() ?? 0) - SEGMENTS_PER_SIDE) * segmentSpacing }],
  }));

  const { firstWarningIndex, firstDangerIndex } = barScale;
  const size = { width, height: CARD_METRICS.barHeight * scale };
  return (
    <View style={styles.side}>
      <Svg {...size}>
        <Path d={createSegmentsPath(0, firstWarningIndex, size)} fill={palette.track} />
        <G fillOpacity={UNLIT_ZONE_OPACITY}>
          <Path
            d={createSegmentsPath(firstWarningIndex, firstDangerIndex, size)}
            fill={palette.warningZone}
          />
          <Path
            d={createSegmentsPath(firstDangerIndex, SEGMENTS_PER_SIDE, size)}
            fill={colors.danger}
          />
        </G>
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        <Svg {...size}>
          <Path d={createSegmentsPath(0, SEGMENTS_PER_SIDE, size)} fill={palette.indicator} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  mirrored: { transform: [{ scaleX: -1 }] },
  side: { overflow: 'hidden' },
});
