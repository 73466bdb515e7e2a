import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { isPermissionMissing, isSignalStatus } from '../../lib/position/positionStatus';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { PlaceholderCard } from '../common/PlaceholderCard';
import { AccessPanel } from './AccessPanel';
import { CompassPanel } from './CompassPanel';
import { PositionCard } from './PositionCard';
import { TripCard } from './TripCard';
import type { TripLayout } from './tripLayout';

interface TripContentProps {
  layout: TripLayout;
}

/** Without location access it shows why, and what needs no fix: a trip's timer and the compass. */
export function TripContent({ layout }: TripContentProps): ReactElement {
  const status = useAppStore('position', (state) => state.status);
  const hasTrip = useAppStore('trip', ({ state }) => state !== 'idle');
  const isMagneticSelected = useSettings(({ compassSource }) => compassSource === 'magnetic');
  const hasMagnetometer = useAppStore('position', (state) => state.hasMagnetometer);
  const containerStyle = [styles.container, layout.isTwoColumn && styles.row];
  const cellStyle = layout.isTwoColumn && styles.cell;

  if (status === 'starting') {
    return (
      <LoadingPlaceholder accessibilityLabel="Checking location" style={containerStyle}>
        <PlaceholderCard
          shapes={['title', 'drawing', 'stats', 'button']}
          style={[styles.stretched, cellStyle]}
        />
        <PlaceholderCard shapes={['dial', 'stats']} style={[styles.stretched, cellStyle]} />
      </LoadingPlaceholder>
    );
  }

  const hasAccess = isSignalStatus(status);
  const hasTripCard = hasAccess || (hasTrip && !isPermissionMissing(status));
  return (
    <View style={containerStyle}>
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
