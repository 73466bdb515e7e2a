import { useState } from 'react';

import type { CalibrationFailure } from '../lib/calibration/calibrationController';
import type { ProgressListener } from '../lib/calibration/levelMeasurement';
import type { Vector3 } from '../services/types';
import { useAppRuntime } from './useAppRuntime';

type SlopeCalibrationStep =
  | { name: 'first' }
  | { name: 'second'; firstGravity: Vector3 }
  | { name: 'saved'; slopeDeg: number };

interface SlopeCalibration {
  step: SlopeCalibrationStep;
  /** Takes the current step's measurement. Resolves to the reason for a failure, or to null. */
  measurePosition: (onProgress: ProgressListener) => Promise<CalibrationFailure | null>;
  restartCalibration: () => void;
}

/** Steps through the two measurements of a calibration on sloping ground. */
export function useSlopeCalibration(): SlopeCalibration {
  const { measureGravity, setLevelOnSlope } = useAppRuntime().controllers.tilt;
  const [step, setStep] = useState<SlopeCalibrationStep>({ name: 'first' });

  async function measurePosition(onProgress: ProgressListener): Promise<CalibrationFailure | null> {
    const result = await (step.name === 'second'
      ? setLevelOnSlope(step.firstGravity, onProgress)
      : measureGravity(onProgress));
    if (result.outcome === 'measured')
      setStep({ name: 'second', firstGravity: result.meanGravity });
    else if (result.outcome === 'saved') setStep({ name: 'saved', slopeDeg: result.slopeDeg });
    else return result.outcome;
    return null;
  }

  return { step, measurePosition, restartCalibration: () => setStep({ name: 'first' }) };
}
