import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { isSignalStatus, type SignalStatus } from '../../lib/position/positionStatus';
import type { Trip } from '../../lib/trip/tripState';
import { StatusChip, type StatusChipProps } from './StatusChip';

const TRIP_CHIPS: Record<Trip['state'], StatusChipProps> = {
  idle: { label: 'Ready', tone: 'neutral' },
  running: { label: 'Running', tone: 'active' },
  paused: { label: 'Paused', tone: 'neutral' },
};

const SIGNAL_CHIPS: Record<SignalStatus, StatusChipProps> = {
  searching: { label: 'Searching', tone: 'neutral' },
  weakFix: { label: 'Weak GPS', tone: 'warning' },
  goodFix: { label: 'Good GPS', tone: 'active' },
  fixLost: { label: 'GPS lost', tone: 'warning' },
};

const NO_ACCESS_CHIP: StatusChipProps = { label: 'No GPS', tone: 'warning' };

export function TripStatusRow(): ReactElement {
  const tripChip = useAppStore('trip', ({ state }) => TRIP_CHIPS[state]);
  const signalChip = useAppStore('position', ({ status }) =>
    isSignalStatus(status) ? SIGNAL_CHIPS[status] : NO_ACCESS_CHIP,
  );
  return (
    <View style={styles.row}>
      <StatusChip {...tripChip} />
      <StatusChip {...signalChip} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
});
