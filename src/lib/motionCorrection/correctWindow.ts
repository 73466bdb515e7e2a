import { interpolateNumber } from '../../utils/math';
import { createAxleMeasurements } from './axleMeasurements';
import { applyMeasurement, type Estimate, type Measurement } from './kalmanFilter';
import { predictWindow } from './predictWindow';
import { clearSensorWindow, computeWindowMean } from './sensorWindow';
import { createBoundedSpeedMeasurement, MIN_MOVING_SPEED_MPS } from './speedMeasurements';
import { createStandstillMeasurements, isWindowStill, MIN_STANDSTILL_SEC } from './standstill';
import { hasRecentSpeed, type TiltFilter } from './tiltFilter';

/** Drivers hold a pace for about this long. */
const CRUISE_TIME_CONSTANT_SEC = 35;

/** Runs the predict and update steps for the samples in the windows, and starts new windows. */
export function correctWindow(filter: TiltFilter): TiltFilter {
  const { accelerometer, gyroscope } = filter;
  const { durationSec } = accelerometer;
  // Decided first: the window in which a movement starts must not be measured as a standstill.
  const isStill = isWindowStill(filter.estimate.state, gyroscope, accelerometer);
  const stillSec = isStill ? filter.stillSec + durationSec : 0;

  const predicted = predictWindow(filter.estimate, gyroscope, accelerometer);
  const updated = applyMeasurements(predicted, createWindowMeasurements({ ...filter, stillSec }));
  const estimate = updated ?? predicted;

  const disagreementChangeSec = updated ? -durationSec : durationSec;
  return {
    ...filter,
    estimate,
    accelerometer: clearSensorWindow(accelerometer),
    gyroscope: clearSensorWindow(gyroscope),
    cruiseSpeedMps: computeCruiseSpeedMps(filter),
    axleDisagreementSec: Math.max(0, filter.axleDisagreementSec + disagreementChangeSec),
    stillSec,
  };
}

/** Returns null if any measurement is an outlier: in a skid or in the hand, none of them holds. */
function applyMeasurements(
  predicted: Estimate,
  measurements: readonly Measurement[],
): Estimate | null {
  let estimate = predicted;
  for (const measurement of measurements) {
    const update = applyMeasurement(estimate, measurement);
    if (update.isOutlier) return null;
    estimate = update.estimate;
  }
  return estimate;
}

function computeCruiseSpeedMps(filter: TiltFilter): number {
  const { forwardMps } = filter.estimate.state;
  if (hasRecentSpeed(filter)) return forwardMps;
  const weight = filter.accelerometer.durationSec / CRUISE_TIME_CONSTANT_SEC;
  return interpolateNumber(filter.cruiseSpeedMps, forwardMps, weight);
}

function createWindowMeasurements(filter: TiltFilter): Measurement[] {
  const { accelerometer, estimate, gyroscope } = filter;
  const angularVelocity = gyroscope.newestSample.vector;
  return [
    ...createAxleMeasurements(estimate.state, angularVelocity, accelerometer.smoothed),
    ...createForwardMeasurements(filter),
  ];
}

/** Returns what holds the pitch while GPS does not show the vehicle moving. */
function createForwardMeasurements(filter: TiltFilter): Measurement[] {
  const { accelerometer, confirmedSpeed, stillSec } = filter;
  const hasGps = hasRecentSpeed(filter);
  if (hasGps && Math.abs(confirmedSpeed.forwardMps) >= MIN_MOVING_SPEED_MPS) return [];
  if (stillSec >= MIN_STANDSTILL_SEC) {
    return createStandstillMeasurements(computeWindowMean(accelerometer));
  }
  return hasGps ? [] : [createBoundedSpeedMeasurement(filter.cruiseSpeedMps)];
}
