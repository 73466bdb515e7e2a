import type { AppServices } from '../../services/AppServices';
import type { Vector3 } from '../../services/types';
import { computeAngleBetweenDeg } from '../../utils/vectors';
import type { ExtremesController } from '../extremes/extremesController';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { getActiveCalibration } from './activeMount';
import type { Calibration } from './calibrationSchema';
import {
  startLevelMeasurement,
  type LevelMeasurement,
  type LevelMeasurementResult,
  type MeasurementFailure,
  type ProgressListener,
} from './levelMeasurement';
import { saveMountYaw } from './mountYaw';
import {
  estimateSlope,
  MAX_GROUND_SLOPE_DEG,
  MIN_GROUND_SLOPE_DEG,
} from './twoPositionCalibration';

/** If zero moves further than this, the extremes were measured from a wrong zero and are reset. */
const MAX_ZERO_SHIFT_DEG = 2;

export type CalibrationFailure = MeasurementFailure | 'tooSteep' | 'unchanged';

type SlopeCalibrationResult =
  { outcome: 'saved'; slopeDeg: number } | { outcome: CalibrationFailure };

export interface CalibrationController extends Controller {
  /** Measures gravity on level ground and stores it as zero. */
  setLevel: (onProgress?: ProgressListener) => Promise<'saved' | MeasurementFailure>;
  /** Measures gravity and stores nothing. It is the first half of a calibration on a slope. */
  measureGravity: (onProgress?: ProgressListener) => Promise<LevelMeasurementResult>;
  /** Measures again after a half turn of the vehicle, and stores the zero without the slope. */
  setLevelOnSlope: (
    firstGravity: Vector3,
    onProgress?: ProgressListener,
  ) => Promise<SlopeCalibrationResult>;
  cancelMeasurement: () => void;
  resetCalibration: () => void;
  setMountYaw: (mountYawDeg: number) => void;
  relearnMountYaw: () => void;
}

export function createCalibrationController(
  services: Pick<AppServices, 'clock' | 'lifecycle' | 'motion'>,
  stores: Pick<AppStores, 'position' | 'settings' | 'tilt'>,
  extremes: Pick<ExtremesController, 'resetExtremes'>,
): CalibrationController {
  let measurement: LevelMeasurement | null = null;

  function cancelMeasurement(): void {
    measurement?.cancel();
  }

  function measureGravity(onProgress?: ProgressListener): Promise<LevelMeasurementResult> {
    cancelMeasurement();
    measurement = startLevelMeasurement(services, stores, onProgress);
    return measurement.result;
  }

  function replaceCalibration(calibration: Calibration | null): void {
    const previousZero = getActiveCalibration(stores).refGravity;
    stores.tilt.setState(({ screenOrientation }) => ({
      uncalibratedOrientation: screenOrientation,
    }));
    stores.settings.setState({ calibration });
    const shiftDeg = computeAngleBetweenDeg(previousZero, getActiveCalibration(stores).refGravity);
    if (shiftDeg > MAX_ZERO_SHIFT_DEG) extremes.resetExtremes();
  }

  function saveZero(refGravity: Vector3): void {
    replaceCalibration({
      pitchOffset: 0,
      rollOffset: 0,
      refGravity,
      screenOrientation: stores.tilt.getState().screenOrientation,
      mountYawDeg: getActiveCalibration(stores).mountYawDeg,
      mountYawSource: 'default',
    });
  }

  return {
    measureGravity,
    cancelMeasurement,
    async setLevel(onProgress) {
      const result = await measureGravity(onProgress);
      if (result.outcome !== 'measured') return result.outcome;
      saveZero(result.meanGravity);
      return 'saved';
    },
    async setLevelOnSlope(firstGravity, onProgress) {
      const result = await measureGravity(onProgress);
      if (result.outcome !== 'measured') return result;
      const { refGravity, slopeDeg } = estimateSlope(firstGravity, result.meanGravity);
      if (slopeDeg > MAX_GROUND_SLOPE_DEG) return { outcome: 'tooSteep' };
      if (slopeDeg < MIN_GROUND_SLOPE_DEG) return { outcome: 'unchanged' };
      saveZero(refGravity);
      return { outcome: 'saved', slopeDeg };
    },
    resetCalibration: () => replaceCalibration(null),
    setMountYaw: (mountYawDeg) =>
      saveMountYaw(stores.settings, { mountYawDeg, mountYawSource: 'manual' }),
    relearnMountYaw: () => saveMountYaw(stores.settings, { mountYawSource: 'default' }),
    dispose: cancelMeasurement,
  };
}
