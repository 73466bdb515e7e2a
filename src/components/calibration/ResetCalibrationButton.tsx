import { useState, type ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettings } from '../../hooks/useSettings';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PillButton } from '../common/PillButton';
import { returnToGauge } from '../navigation/returnToGauge';

export function ResetCalibrationButton(): ReactElement {
  const { resetCalibration } = useAppRuntime().controllers.tilt;
  const isCalibrated = useSettings(({ calibration }) => calibration !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    resetCalibration();
    returnToGauge();
  }

  return (
    <>
      <PillButton
        variant="destructive"
        label="Reset calibration"
        disabled={!isCalibrated}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Reset calibration?"
        message="Sidehill forgets level and the mount angle. Pitch and roll will include the lean of your mount until you set level again."
        confirmLabel="Reset"
        onConfirm={confirmReset}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
