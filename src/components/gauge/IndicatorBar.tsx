import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { useTiltAngleValue } from '../../hooks/useTiltAngleValue';
import { getEnabledAlarmConfig } from '../../lib/alarms/alarmSettings';
import { createBarScale, SEGMENTS_PER_SIDE } from '../../lib/gauge/indicatorBarScale';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import type { CardPartProps } from './CardPartProps';

const SEGMENT_INDICES = Array.from({ length: SEGMENTS_PER_SIDE }, (_, index) => index);
const SEGMENT_FILL_RATIO = 0.78;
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
    <View aria-hidden style={[styles.bar, { height: CARD_METRICS.barHeight * scale }]}>
      <View style={styles.mirrored}>
        <BarSide {...sideProps} direction={isPositiveLeft ? 'positive' : 'negative'} />
      </View>
      <BarSide {...sideProps} direction={isPositiveLeft ? 'negative' : 'positive'} />
    </View>
  );
}

interface BarSideProps extends IndicatorBarProps {
  direction: 'positive' | 'negative';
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

  function renderSegment(index: number, backgroundColor: string, opacity = 1): ReactElement {
    const frame = {
      left: (index + (1 - SEGMENT_FILL_RATIO) / 2) * segmentSpacing,
      width: SEGMENT_FILL_RATIO * segmentSpacing,
      borderRadius: 3 * scale,
    };
    return <View key={index} style={[styles.segment, frame, { backgroundColor, opacity }]} />;
  }

  function renderUnlitSegment(index: number): ReactElement {
    if (index < barScale.firstWarningIndex) return renderSegment(index, palette.track);
    return renderSegment(
      index,
      index < barScale.firstDangerIndex ? palette.warningZone : colors.danger,
      UNLIT_ZONE_OPACITY,
    );
  }

  return (
    <View style={[styles.side, { width }]}>
      {SEGMENT_INDICES.map(renderUnlitSegment)}
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        {SEGMENT_INDICES.map((index) => renderSegment(index, palette.indicator))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  mirrored: { transform: [{ scaleX: -1 }] },
  side: { height: '100%', overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0 },
});
