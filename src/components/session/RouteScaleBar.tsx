import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import type { RouteProjection } from '../../lib/sessionReview/routeProjection';
import { computeScaleBar } from '../../lib/sessionReview/scaleBar';
import { AppText } from '../common/AppText';

const MAX_WIDTH_FRACTION = 0.3;

interface RouteScaleBarProps {
  projection: RouteProjection;
}

export function RouteScaleBar({
  projection: { metersPerPoint, size },
}: RouteScaleBarProps): ReactElement {
  const distanceUnit = useSettings(({ units }) => units.distance);
  const { width, label } = computeScaleBar(
    metersPerPoint,
    MAX_WIDTH_FRACTION * size.width,
    distanceUnit,
  );
  return (
    <View accessible aria-label={`Scale: ${label}`} style={styles.container}>
      <AppText variant="numberCaption" color={colors.textMuted}>
        {label}
      </AppText>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  bar: { height: spacing.xs, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textMuted },
});
