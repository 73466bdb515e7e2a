import { interpolateNumber } from '../../utils/math';
import { createAxleMeasurements } from './axleMeasurements';
import { predictCovariance } from './kalmanPredict';
import { applyMeasurements, type Measurement } from './kalmanUpdate';
import { linearizeWindow } from './linearizeWindow';
import { createProcessNoise } from './processNoise';
import { closeSensorWindow, computeWindowMean, type SensorWindows } from './sensorWindow';
import { createBoundedSpeedMeasurement, MIN_MOVING_SPEED_MPS } from './speedMeasurements';
import { createStandstillMeasurements, isWindowStill, MIN_STANDSTILL_SEC } from './standstill';
import { hasRecentSpeed, type TiltFilter } from './tiltFilter';

/** Drivers hold a pace for about this long. */
const CRUISE_TIME_CONSTANT_SEC = 35;

/**
 * Closes the sensor windows and runs the matrix steps for them. Each `yield` waits for the next
 * accelerometer sample, so that no single sample delays a frame.
 */
export function* correctWindow(filter: TiltFilter): Generator<void, void> {
  const { estimate } = filter;
  const windows = {
    accelerometer: closeSensorWindow(filter.accelerometer),
    gyroscope: closeSensorWindow(filter.gyroscope),
  };
  applyForwardMeasurements(filter, windows);
  yield;
  const gradients = linearizeWindow(estimate.state, windows);
  yield;
  predictCovariance(estimate, gradients, createProcessNoise(estimate, windows));
  yield;
  applyAxleMeasurements(filter, windows.accelerometer.durationSec);
}

function applyAxleMeasurements(filter: TiltFilter, durationSec: number): void {
  const { accelerometer, estimate, gyroscope } = filter;
  const isAccepted = applyMeasurements(
    estimate,
    createAxleMeasurements(estimate.state, gyroscope.newestSample.vector, accelerometer.smoothed),
  );
  const changeSec = isAccepted ? -durationSec : durationSec;
  filter.axleDisagreementSec = Math.max(0, filter.axleDisagreementSec + changeSec);
}

function applyForwardMeasurements(filter: TiltFilter, windows: SensorWindows): void {
  const { estimate } = filter;
  const { durationSec } = windows.accelerometer;
  // Decided first: the window in which a movement starts must not be measured as a standstill.
  filter.stillSec = isWindowStill(estimate.state, windows) ? filter.stillSec + durationSec : 0;
  filter.cruiseSpeedMps = computeCruiseSpeedMps(filter, durationSec);
  applyMeasurements(estimate, createForwardMeasurements(filter, windows));
}

function computeCruiseSpeedMps(filter: TiltFilter, durationSec: number): number {
  const { forwardMps } = filter.estimate.state;
  if (hasRecentSpeed(filter)) return forwardMps;
  const weight = durationSec / CRUISE_TIME_CONSTANT_SEC;
  return interpolateNumber(filter.cruiseSpeedMps, forwardMps, weight);
}

/** Returns what holds the pitch while GPS does not show the vehicle moving. */
function createForwardMeasurements(filter: TiltFilter, windows: SensorWindows): Measurement[] {
  const hasGps = hasRecentSpeed(filter);
  if (hasGps && Math.abs(filter.confirmedSpeed.forwardMps) >= MIN_MOVING_SPEED_MPS) return [];
  if (filter.stillSec >= MIN_STANDSTILL_SEC) {
    return createStandstillMeasurements(computeWindowMean(windows.accelerometer));
  }
  return hasGps ? [] : [createBoundedSpeedMeasurement(filter.cruiseSpeedMps)];
}
