import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { isPermissionMissing, isSignalStatus } from '../../lib/position/positionStatus';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { AccessPanel } from './AccessPanel';
import { CompassPanel } from './CompassPanel';
import { PositionCard } from './PositionCard';
import { TripCard } from './TripCard';
import type { TripLayout } from './tripLayout';

const PLACEHOLDER_HEIGHTS = [300, 260];

interface TripContentProps {
  layout: TripLayout;
}

/** Without location access it shows why, and what needs no fix: a trip's timer and the compass. */
export function TripContent({ layout }: TripContentProps): ReactElement {
  const status = useAppStore('position', (state) => state.status);
  const hasTrip = useAppStore('trip', ({ state }) => state !== 'idle');
  const isMagneticSelected = useSettings(({ compassSource }) => compassSource === 'magnetic');
  const hasMagnetometer = useAppStore('position', (state) => state.hasMagnetometer);
  if (status === 'starting') {
    return (
      <LoadingPlaceholder
        accessibilityLabel="Checking location"
        blockHeights={PLACEHOLDER_HEIGHTS}
      />
    );
  }

  const hasAccess = isSignalStatus(status);
  const hasTripCard = hasAccess || (hasTrip && !isPermissionMissing(status));
  const cellStyle = layout.isTwoColumn && styles.cell;
  return (
    <View style={[styles.container, layout.isTwoColumn && styles.row]}>
      {!hasAccess && (
        <View style={[styles.stretched, cellStyle]}>
          <AccessPanel restriction={status} />
        </View>
      )}
      {hasTripCard && (
        <View style={cellStyle}>
          <TripCard layout={layout} />
        </View>
      )}
      {hasAccess && <PositionCard layout={layout} style={cellStyle} />}
      {!hasAccess && isMagneticSelected && hasMagnetometer && (
        <Card style={[styles.stretched, cellStyle]}>
          <CompassPanel roseSize={layout.roseSize} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  // Two cells of this basis fit in a row and three do not.
  cell: { flexGrow: 1, flexBasis: '40%' },
  stretched: { flexGrow: 1, justifyContent: 'center' },
});
