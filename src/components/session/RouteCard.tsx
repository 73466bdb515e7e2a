import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { hasPosition } from '../../lib/logging/sampleGaps';
import type { Moment } from '../../lib/sessionReview/moments';
import { createRouteProjection } from '../../lib/sessionReview/routeProjection';
import { joinQuantity } from '../../utils/joinQuantity';
import { formatLatitude, formatLongitude } from '../../utils/positionFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { RouteDrawing } from './RouteDrawing';
import { RouteMarker } from './RouteMarker';
import { RouteScaleBar } from './RouteScaleBar';

interface RouteCardProps {
  detail: SessionDetail;
  moments: readonly Moment[];
  cursor: Moment;
}

export function RouteCard(props: RouteCardProps): ReactElement {
  return (
    <Card heading="Route" style={styles.card}>
      {props.moments.some(hasPosition) ? <RouteMap {...props} /> : <NoRouteMessage />}
    </Card>
  );
}

function RouteMap({ detail, moments, cursor }: RouteCardProps): ReactElement {
  const [size, measureMap] = useMeasuredSize();
  const projection = useMemo(
    () => size && createRouteProjection(moments.filter(hasPosition), size),
    [moments, size],
  );
  return (
    <>
      <View
        testID="route-area"
        accessible
        role="img"
        aria-label="Route, north up, coloured by tilt"
        onLayout={measureMap}
        style={styles.map}
      >
        {projection && <RouteDrawing detail={detail} projection={projection} />}
        {projection && hasPosition(cursor) && (
          <RouteMarker center={projection.projectPosition(cursor)} />
        )}
      </View>
      <View style={styles.legend}>
        <AppText variant="numberCaption" color={colors.textMuted}>
          {describePosition(cursor)}
        </AppText>
        {projection && <RouteScaleBar projection={projection} />}
      </View>
    </>
  );
}

/** Always two lines, so that the map keeps its size while the cursor moves. */
function describePosition(moment: Moment): string {
  if (!hasPosition(moment)) return 'No position\nat this time';
  return [formatLatitude(moment.lat), formatLongitude(moment.lon)].map(joinQuantity).join('\n');
}

function NoRouteMessage(): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name="map-outline" size={sizes.iconLarge} color={colors.textMuted} />
      <AppText variant="controlSmall" style={styles.messageText}>
        No position logged
      </AppText>
      <AppText variant="hint" color={colors.textSecondary} style={styles.messageText}>
        Location was off, or the GPS had no fix.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingBottom: spacing.md },
  // The projection has padding of its own.
  map: { flexGrow: 1, marginHorizontal: -spacing.sm },
  legend: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  messageText: { textAlign: 'center' },
});
