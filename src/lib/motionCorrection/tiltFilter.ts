import { addCommonError, createEstimate, type Estimate } from './estimate';
import { NOMINAL_STATE } from './filterState';
import { INITIAL_SIGMAS, UNKNOWN_SPEED_SIGMAS } from './initialUncertainty';
import type { NewestSamples } from './sampleTiming';
import { createSensorWindow, type SensorWindow } from './sensorWindow';
import type { Standstill } from './standstill';

/** Fixes come once or twice a second, so this is an outage and not one late fix. */
const SPEED_TIMEOUT_SEC = 3;
/** A new filter is so uncertain that vibration moves it by a degree or more. */
const WARM_UP_SEC = 2.5;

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

export function createTiltFilter(samples: NewestSamples, mountYawDeg: number): TiltFilter {
  const [upX, upY, upZ] = samples.fusedUp.vector;
  const estimate = createEstimate({ ...NOMINAL_STATE, upX, upY, upZ, mountYawDeg }, INITIAL_SIGMAS);
  addCommonError(estimate, UNKNOWN_SPEED_SIGMAS);
  return {
    startTimestampSec: samples.accelerometer.timestampSec,
    estimate,
    accelerometer: createSensorWindow(samples.accelerometer),
    gyroscope: createSensorWindow(samples.gyroscope),
    pendingSteps: null,
    confirmedSpeed: { forwardMps: 0, timestampSec: -Infinity },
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

export function hasRecentSpeed({ accelerometer, confirmedSpeed }: TiltFilter): boolean {
  return accelerometer.newestSample.timestampSec - confirmedSpeed.timestampSec <= SPEED_TIMEOUT_SEC;
}
