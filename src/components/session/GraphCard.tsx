import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';

import { SERIES_COLORS } from '../../constants/seriesColors';
import { colors, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSettings } from '../../hooks/useSettings';
import { findAdjacentMoment } from '../../lib/sessionReview/moments';
import { formatTimeWithSeconds } from '../../utils/dateFormatters';
import { formatTilt } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TiltGraph, type TiltGraphProps } from './TiltGraph';

/** Reserved for both angles, so that the readout does not wrap and unwrap during a drag. */
const ANGLES_WIDTH = 166;
/** The card's content width on the narrowest phone. */
const MAX_ANGLES_WIDTH = 254;
const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface GraphCardProps extends Omit<TiltGraphProps, 'size'> {
  minHeight: number;
}

export function GraphCard({ minHeight, ...graphProps }: GraphCardProps): ReactElement {
  const { moments, cursor, onSelect } = graphProps;
  const [size, measureGraph] = useMeasuredSize();
  const { fontScale } = useWindowDimensions();
  const angleUnit = useSettings(({ units }) => units.angle);
  const timeText = `At ${formatTimeWithSeconds(cursor.timeMs)}`;
  const rollText = `Roll ${formatTilt(cursor.rollDeg, angleUnit)}`;
  const pitchText = `Pitch ${formatTilt(cursor.pitchDeg, angleUnit)}`;

  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 'later' : 'earlier';
    const moment = findAdjacentMoment(moments, cursor.timeMs, direction);
    if (moment) onSelect(moment);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <AppText variant="label" color={colors.textSecondary} style={styles.time}>
          {timeText}
        </AppText>
        <View
          style={[
            styles.angles,
            { minWidth: Math.min(ANGLES_WIDTH * fontScale, MAX_ANGLES_WIDTH) },
          ]}
        >
          <AppText variant="numberSmall" color={SERIES_COLORS.roll}>
            {rollText}
          </AppText>
          <AppText variant="numberSmall" color={SERIES_COLORS.pitch}>
            {pitchText}
          </AppText>
        </View>
      </View>
      <View
        testID="graph-area"
        accessible
        // On iOS, role="slider" does not set the trait that enables swiping up and down.
        accessibilityRole="adjustable"
        aria-label="Roll and pitch graph"
        aria-valuetext={[timeText, rollText, pitchText].join(', ')}
        accessibilityActions={SLIDER_ACTIONS}
        onAccessibilityAction={stepCursor}
        onLayout={measureGraph}
        style={[styles.graph, { minHeight }]}
      >
        {size && <TiltGraph {...graphProps} size={size} />}
      </View>
      {moments.length === 1 && (
        <AppText variant="hint" color={colors.textSecondary} style={styles.hint}>
          Only one sample, so there is no line to draw.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  readout: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.xs },
  angles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
  hint: { textAlign: 'center' },
  // The graph has margins of its own.
  graph: { flexGrow: 1, marginHorizontal: -spacing.sm },
});
