import type { AppServices } from '../../services/AppServices';
import type { VectorSample } from '../../services/MotionSource';
import type { Vector3 } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { computeMeanVector } from '../../utils/vectors';
import { createWatchdog } from '../../utils/watchdog';
import { getReliableSpeedMps } from '../position/fixAccuracy';
import type { AppStores } from '../runtime/appStores';
import { SENSOR_INTERVAL_MS, STALL_TIMEOUT_MS } from '../tilt/tiltState';
import { isValidUpSample } from '../tilt/upVectorSource';
import { isPhoneStill } from './stillness';

export const LEVEL_MEASUREMENT_DURATION_MS = 2000;
/** Above the speed noise of a parked receiver. A steady bend would pass the stillness test. */
const MAX_PARKED_SPEED_MPS = 1.5;

export type MeasurementFailure = 'moved' | 'driving' | 'noReading' | 'canceled';

export type LevelMeasurementResult =
  { outcome: 'measured'; meanGravity: Vector3 } | { outcome: MeasurementFailure };

/** Receives the completed fraction of a measurement, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface LevelMeasurement {
  result: Promise<LevelMeasurementResult>;
  cancel: () => void;
}

/** Averages the accelerometer for `LEVEL_MEASUREMENT_DURATION_MS` of sensor time. */
export function startLevelMeasurement(
  { clock, lifecycle, motion }: Pick<AppServices, 'clock' | 'lifecycle' | 'motion'>,
  stores: Pick<AppStores, 'position'>,
  onProgress?: ProgressListener,
): LevelMeasurement {
  const specificForces: Vector3[] = [];
  let startTimestampSec: number | null = null;
  let resolveResult: (result: LevelMeasurementResult) => void;
  const result = new Promise<LevelMeasurementResult>((resolve) => {
    resolveResult = resolve;
  });

  function addSample(sample: VectorSample): void {
    if (!isValidUpSample(sample)) return;
    watchdog.restartTimeout();
    startTimestampSec ??= sample.timestampSec;
    specificForces.push(sample.vector);
    const elapsedMs = Math.round((sample.timestampSec - startTimestampSec) * 1000);
    const speedMps = getReliableSpeedMps(stores.position.getState().fix) ?? 0;
    if (speedMps > MAX_PARKED_SPEED_MPS) finishMeasurement({ outcome: 'driving' });
    else if (elapsedMs >= LEVEL_MEASUREMENT_DURATION_MS) finishMeasurement(evaluateSamples());
    else onProgress?.(elapsedMs / LEVEL_MEASUREMENT_DURATION_MS);
  }

  function evaluateSamples(): LevelMeasurementResult {
    return isPhoneStill(specificForces)
      ? { outcome: 'measured', meanGravity: computeMeanVector(specificForces) }
      : { outcome: 'moved' };
  }

  function finishMeasurement(finalResult: LevelMeasurementResult): void {
    unsubscribe();
    resolveResult(finalResult);
  }

  const watchdog = createWatchdog(clock, STALL_TIMEOUT_MS, () =>
    finishMeasurement({ outcome: 'noReading' }),
  );
  watchdog.restartTimeout();
  const unsubscribe = combineSubscriptions([
    watchdog.cancelTimeout,
    motion.subscribeAccelerometer(SENSOR_INTERVAL_MS, addSample),
    lifecycle.subscribe((state) => {
      if (state === 'background') finishMeasurement({ outcome: 'noReading' });
    }),
  ]);
  return { result, cancel: () => finishMeasurement({ outcome: 'canceled' }) };
}
