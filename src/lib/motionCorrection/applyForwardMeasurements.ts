import { interpolateNumber } from '../../utils/math';
import { allowLargeGyroscopeBias, contradictsGyroscopeBias } from './gyroscopeBias';
import { applyMeasurements } from './kalmanUpdate';
import { computeWindowMean, type SensorWindows } from './sensorWindow';
import { createBoundedSpeedMeasurement, MIN_MOVING_SPEED_MPS } from './speedMeasurements';
import { advanceStandstill, createStandstillMeasurements, MIN_STANDSTILL_SEC } from './standstill';
import { hasRecentSpeed, type TiltFilter } from './tiltFilter';

/** Drivers hold a pace for about this long. */
const CRUISE_TIME_CONSTANT_SEC = 35;

/** Applies what holds the pitch while GPS does not show the vehicle moving. */
export function applyForwardMeasurements(filter: TiltFilter, windows: SensorWindows): void {
  filter.standstill = advanceStandstill(filter.standstill, filter.estimate.state, windows);
  filter.cruiseSpeedMps = computeCruiseSpeedMps(filter, windows.accelerometer.durationSec);

  const { confirmedSpeed, estimate, standstill } = filter;
  const hasGps = hasRecentSpeed(filter);
  if (hasGps && Math.abs(confirmedSpeed.forwardMps) >= MIN_MOVING_SPEED_MPS) return;
  // In a skid or in the hand, none of these measurements holds.
  if (filter.axleDisagreementSec > 0) return;

  if (standstill && standstill.durationSec >= MIN_STANDSTILL_SEC) {
    if (contradictsGyroscopeBias(estimate, standstill.meanAngularVelocity)) {
      allowLargeGyroscopeBias(filter);
    }
    const specificForce = computeWindowMean(windows.accelerometer);
    applyMeasurements(estimate, createStandstillMeasurements(specificForce));
  } else if (!hasGps) {
    applyMeasurements(estimate, [createBoundedSpeedMeasurement(filter.cruiseSpeedMps)]);
  }
}

function computeCruiseSpeedMps(filter: TiltFilter, durationSec: number): number {
  const { forwardMps } = filter.estimate.state;
  if (hasRecentSpeed(filter)) return forwardMps;
  const weight = durationSec / CRUISE_TIME_CONSTANT_SEC;
  return interpolateNumber(filter.cruiseSpeedMps, forwardMps, weight);
}
