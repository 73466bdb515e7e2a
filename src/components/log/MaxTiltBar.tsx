import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SERIES_COLORS } from '../../constants/seriesColors';
import { colors, radii, spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import type { SessionExtremes } from '../../lib/logging/logTypes';
import { computeMaxMagnitudeDeg } from '../../lib/sessionReview/sessionSummary';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { formatTilt } from '../../utils/formatters';
import { AppText } from '../common/AppText';

/** Every bar has the same scale, so that sessions can be compared down the list. */
const FULL_SCALE_DEG = 45;

interface MaxTiltBarProps {
  axis: TiltAxis;
  extremes: SessionExtremes;
}

export function MaxTiltBar({ axis, extremes }: MaxTiltBarProps): ReactElement {
  const angleUnit = useSettings(({ units }) => units.angle);
  const magnitudeDeg = computeMaxMagnitudeDeg(extremes, axis);
  const fillPercent = 100 * Math.min(1, (magnitudeDeg ?? 0) / FULL_SCALE_DEG);
  return (
    <View style={styles.container}>
      <View style={styles.caption}>
        <AppText variant="labelSmall" color={colors.textSecondary}>{`Max ${axis}`}</AppText>
        <AppText variant="numberSmall">{formatTilt(magnitudeDeg, angleUnit)}</AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.track, { width: `${fillPercent}%`, backgroundColor: SERIES_COLORS[axis] }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  track: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
});
