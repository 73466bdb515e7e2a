import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import {
  isPermissionMissing,
  isSignalStatus,
  type AccessRestriction,
} from '../../lib/position/positionStatus';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { AccessPanel } from './AccessPanel';
import { CompassPanel } from './CompassPanel';
import { PositionCard } from './PositionCard';
import { TripCard } from './TripCard';
import { TripColumns } from './TripColumns';
import type { TripLayout } from './tripLayout';

const PLACEHOLDER_HEIGHTS = [300, 260];

interface TripContentProps {
  layout: TripLayout;
}

export function TripContent({ layout }: TripContentProps): ReactElement {
  const status = useAppStore('position', (state) => state.status);
  if (status === 'starting') {
    return (
      <LoadingPlaceholder
        accessibilityLabel="Checking location"
        blockHeights={PLACEHOLDER_HEIGHTS}
      />
    );
  }
  if (!isSignalStatus(status)) return <RestrictedContent layout={layout} restriction={status} />;
  return (
    <TripColumns layout={layout}>
      <TripCard layout={layout} />
      <PositionCard layout={layout} />
    </TripColumns>
  );
}

interface RestrictedContentProps extends TripContentProps {
  restriction: AccessRestriction;
}

/** The explanation, with what works without fixes: a trip's timer and the magnetic compass. */
function RestrictedContent({ layout, restriction }: RestrictedContentProps): ReactElement {
  const hasTrip = useAppStore('trip', ({ state }) => state !== 'idle');
  const isMagneticSelected = useSettings(({ compassSource }) => compassSource === 'magnetic');
  const hasMagnetometer = useAppStore('position', (state) => state.hasMagnetometer);
  return (
    <TripColumns layout={layout}>
      <AccessPanel restriction={restriction} />
      {hasTrip && !isPermissionMissing(restriction) && <TripCard layout={layout} />}
      {isMagneticSelected && hasMagnetometer && (
        <Card style={styles.compassCard}>
          <CompassPanel roseSize={layout.roseSize} />
        </Card>
      )}
    </TripColumns>
  );
}

const styles = StyleSheet.create({
  compassCard: { flexGrow: 1, justifyContent: 'center' },
});
