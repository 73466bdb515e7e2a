import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAppStore } from '../../hooks/useAppStore';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import type { Trip } from '../../lib/trip/tripState';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PillButton, type PillButtonProps } from '../common/PillButton';

const MAIN_BUTTONS: Record<Trip['state'], Pick<PillButtonProps, 'label' | 'icon'>> = {
  idle: { label: 'Start trip', icon: 'play' },
  running: { label: 'Pause', icon: 'pause' },
  paused: { label: 'Resume', icon: 'play' },
};

export function TripControls(): ReactElement {
  const { startTrip, pauseTrip, resetTrip } = useAppRuntime().controllers.trip;
  const tripState = useAppStore('trip', ({ state }) => state);
  const toggleTrip = useSelectionFeedback(tripState === 'running' ? pauseTrip : startTrip);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <View>
      <View style={styles.row}>
        <PillButton {...MAIN_BUTTONS[tripState]} onPress={toggleTrip} style={styles.mainButton} />
        {tripState !== 'idle' && (
          <PillButton
            variant="outlined"
            label="Reset"
            onPress={() => setIsConfirmingReset(true)}
            style={styles.resetButton}
          />
        )}
      </View>
      <ConfirmSheet
        isVisible={isConfirmingReset}
        title="Reset this trip?"
        message="Trip time and distance go back to zero. Your logs are kept."
        confirmLabel="Reset trip"
        onConfirm={resetTrip}
        onClose={() => setIsConfirmingReset(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  mainButton: { flexGrow: 3, minHeight: sizes.gloveTarget },
  resetButton: { flexGrow: 1 },
});
