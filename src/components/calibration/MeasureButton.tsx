import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { CalibrationFailure } from '../../lib/calibration/calibrationController';
import type { ProgressListener } from '../../lib/calibration/levelMeasurement';
import { MAX_GROUND_SLOPE_DEG } from '../../lib/calibration/twoPositionCalibration';
import { InlineError } from '../common/InlineError';
import { PillButton } from '../common/PillButton';
import { ProgressBar } from '../common/ProgressBar';

const FAILURE_MESSAGES: Record<Exclude<CalibrationFailure, 'canceled'>, string> = {
  moved: 'The phone moved, so nothing was saved. Let go of it, sit still and try again.',
  driving: 'The vehicle is moving, so nothing was saved. Stop, then try again.',
  noReading: 'The motion sensor stopped, so nothing was saved. Keep Sidehill open and try again.',
  unchanged:
    'Both measurements are the same. Turn the vehicle round first. If you already have, this spot is level: go back and tap Set level.',
  tooSteep: `The ground slopes more than ${MAX_GROUND_SLOPE_DEG}°, or the phone shifted in its mount. Start over on a flatter spot.`,
};

interface MeasureButtonProps {
  label: string;
  /** Runs one measurement, and resolves to the reason for its failure or to null. */
  onMeasure: (onProgress: ProgressListener) => Promise<CalibrationFailure | null>;
}

/** Starts a measurement, shows its progress, and explains a refusal. */
export function MeasureButton({ label, onMeasure }: MeasureButtonProps): ReactElement {
  const { controllers, services } = useAppRuntime();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Leaving the screen cancels the measurement, so that nothing is saved while it is hidden.
  useFocusEffect(useCallback(() => controllers.tilt.cancelMeasurement, [controllers]));

  async function runMeasurement(): Promise<void> {
    setErrorMessage(null);
    setProgress(0);
    const failure = await onMeasure(setProgress);
    setProgress(null);
    if (failure === 'canceled') return;
    services.haptics.playFeedback(failure ? 'error' : 'success');
    setErrorMessage(failure && FAILURE_MESSAGES[failure]);
  }

  const isMeasuring = progress !== null;
  return (
    <>
      {errorMessage !== null && <InlineError message={errorMessage} />}
      <View>
        {isMeasuring && (
          <ProgressBar
            accessibilityLabel="Measuring"
            fraction={progress}
            style={styles.progressBar}
          />
        )}
        <PillButton
          variant={isMeasuring ? 'outlined' : 'filled'}
          icon="locate-outline"
          label={isMeasuring ? 'Hold still…' : label}
          isBusy={isMeasuring}
          onPress={() => void runMeasurement()}
          style={isMeasuring && styles.measuringButton}
        />
      </View>
    </>
  );
}

// The bar lies behind the button and fills it, so nothing moves while the driver holds still.
const styles = StyleSheet.create({
  progressBar: { position: 'absolute', width: '100%', height: '100%', opacity: 0.4 },
  measuringButton: { borderColor: colors.accent, backgroundColor: colors.transparent },
});
