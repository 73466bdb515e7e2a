import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { MeasurementFailure, ProgressListener } from '../../lib/calibration/levelMeasurement';
import { ColumnPair } from '../common/ColumnPair';
import { PillButton } from '../common/PillButton';
import { returnToGauge } from '../navigation/returnToGauge';
import { CalibrationScreenContainer } from './CalibrationScreenContainer';
import { InstructionCard } from './InstructionCard';
import { LevelGroundDrawing } from './LevelGroundDrawing';
import { LiveReadingCard } from './LiveReadingCard';
import { MeasureButton } from './MeasureButton';
import { MountYawCard } from './MountYawCard';
import { ResetCalibrationButton } from './ResetCalibrationButton';

const INSTRUCTIONS = [
  'Park on level ground. The engine can idle.',
  'Fix the phone firmly in its mount.',
  'Tap Set level and sit still for two seconds.',
];

export function CalibrateScreen(): ReactElement {
  const { controllers, services } = useAppRuntime();

  async function setLevel(onProgress: ProgressListener): Promise<MeasurementFailure | null> {
    const outcome = await controllers.tilt.setLevel(onProgress);
    if (outcome !== 'saved') return outcome;
    services.system.announceMessage('Level set');
    returnToGauge();
    return null;
  }

  return (
    <CalibrationScreenContainer title="Calibrate">
      <ColumnPair
        first={<InstructionCard drawing={<LevelGroundDrawing />} instructions={INSTRUCTIONS} />}
        second={
          <>
            <MeasureButton label="Set level" onMeasure={setLevel} />
            <PillButton
              variant="outlined"
              label="No level ground?"
              onPress={() => router.navigate('/calibrate-slope')}
            />
            <LiveReadingCard />
          </>
        }
      />
      <MountYawCard />
      <ResetCalibrationButton />
    </CalibrationScreenContainer>
  );
}
