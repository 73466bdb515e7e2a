import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { formatDistance, formatSpeed } from '../../utils/positionFormatters';
import { Card } from '../common/Card';
import { StatTile } from '../common/StatTile';
import { TripControls } from './TripControls';
import type { TripLayout } from './tripLayout';
import { TripStatusRow } from './TripStatusRow';
import { TripTimer } from './TripTimer';

interface TripCardProps {
  layout: TripLayout;
}

export function TripCard({ layout }: TripCardProps): ReactElement {
  const unit = useSettings(({ units }) => units.distance);
  const distance = useAppStore('trip', ({ distanceM }) => formatDistance(distanceM, unit));
  const speed = useAppStore('position', ({ fix }) => formatSpeed(fix?.speedMps ?? null, unit));
  const tileProps = { valueVariant: layout.tripStatVariant, style: styles.stat };
  return (
    <Card style={layout.isTripCardStretched && styles.stretchedCard}>
      <TripStatusRow />
      <View style={styles.readouts}>
        <TripTimer layout={layout} />
        <View style={[styles.statRow, { marginVertical: layout.tripStatMargin }]}>
          <StatTile {...tileProps} label="Distance" {...distance} />
          <StatTile {...tileProps} label="Speed" {...speed} />
        </View>
      </View>
      <TripControls />
    </Card>
  );
}

const styles = StyleSheet.create({
  stretchedCard: { flexGrow: 1 },
  readouts: { flexGrow: 1, justifyContent: 'space-evenly' },
  statRow: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center' },
});
