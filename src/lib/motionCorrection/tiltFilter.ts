import type { Vector3 } from '../../services/types';
import { addCommonError, createEstimate, type Estimate } from './estimate';
import { NOMINAL_STATE } from './filterState';
import { INITIAL_SIGMAS, RECENT_SPEED_SIGMAS, UNKNOWN_SPEED_SIGMAS } from './initialUncertainty';
import type { NewestSamples } from './sampleTiming';
import { createSensorWindow, type SensorWindow } from './sensorWindow';
import type { Standstill } from './standstill';

/** Fixes come once or twice a second, so this is an outage and not one late fix. */
export const SPEED_TIMEOUT_SEC = 3;
/** A new filter is so uncertain that vibration moves it by a degree or more. */
const WARM_UP_SEC = 2.5;
/** Above this speed, bends mislead the fused attitude more than vibration misleads a new filter. */
export const MIN_CORNERING_SPEED_MPS = 3;

export interface StartingPoint {
  up: Vector3;
  /** Null if the speed or the direction of travel is unknown. */
  forwardMps: number | null;
}

/** One run of the filter, from a start to the next restart. The steps modify it in place. */
export interface TiltFilter {
  startTimestampSec: number;
  estimate: Estimate;
  accelerometer: SensorWindow;
  gyroscope: SensorWindow;
  /** The matrix steps that remain for the last closed window. */
  pendingSteps: Iterator<void> | null;
  /** The last GPS speed that agreed with the estimate. Negative is reversing. */
  confirmedSpeed: { forwardMps: number; timestampSec: number };
  /** When a GPS speed was last applied, even one of unknown direction. Initially the start time. */
  speedUpdateTimestampSec: number;
  /** The estimated speed, averaged over the time without GPS. */
  cruiseSpeedMps: number;
  /** How many GPS speeds in a row have disagreed with the estimate. */
  speedOutlierCount: number;
  /** Counts up while the phone moves as no vehicle can, and down to 0 otherwise. */
  axleDisagreementSec: number;
  /** Null while the phone turns or accelerates. */
  standstill: Standstill | null;
  /** Whether the gyroscope has shown more bias than the filter first assumed. */
  hasLargeGyroscopeBias: boolean;
}

export function createTiltFilter(
  samples: NewestSamples,
  start: StartingPoint,
  mountYawDeg: number,
): TiltFilter {
  const { timestampSec } = samples.accelerometer;
  const isSpeedKnown = start.forwardMps !== null;
  const forwardMps = start.forwardMps ?? 0;
  const [upX, upY, upZ] = start.up;
  const estimate = createEstimate(
    { ...NOMINAL_STATE, upX, upY, upZ, forwardMps, laggedSpeedMps: forwardMps, mountYawDeg },
    INITIAL_SIGMAS,
  );
  addCommonError(estimate, isSpeedKnown ? RECENT_SPEED_SIGMAS : UNKNOWN_SPEED_SIGMAS);
  return {
    startTimestampSec: timestampSec,
    estimate,
    accelerometer: createSensorWindow(samples.accelerometer),
    gyroscope: createSensorWindow(samples.gyroscope),
    pendingSteps: null,
    confirmedSpeed: { forwardMps, timestampSec: isSpeedKnown ? timestampSec : -Infinity },
    speedUpdateTimestampSec: timestampSec,
    cruiseSpeedMps: 0,
    speedOutlierCount: 0,
    axleDisagreementSec: 0,
    standstill: null,
    hasLargeGyroscopeBias: false,
  };
}

export function hasWarmedUp({ accelerometer, startTimestampSec }: TiltFilter): boolean {
  return accelerometer.newestSample.timestampSec - startTimestampSec >= WARM_UP_SEC;
}

/** Returns whether the filter's up vector is likely to be more accurate than the fused attitude. */
export function isFilterReady(filter: TiltFilter): boolean {
  return hasWarmedUp(filter) || filter.confirmedSpeed.forwardMps >= MIN_CORNERING_SPEED_MPS;
}

export function hasRecentSpeed({ accelerometer, confirmedSpeed }: TiltFilter): boolean {
  return accelerometer.newestSample.timestampSec - confirmedSpeed.timestampSec <= SPEED_TIMEOUT_SEC;
}
