import { createAxleMeasurements } from './axleMeasurements';
import { MAX_AXLE_DISAGREEMENT_SEC } from './divergence';
import type { FilterState } from './filterState';
import { isHandTurn } from './handTurn';
import { applyMeasurements, isOutlier } from './kalmanUpdate';
import type { TiltFilter } from './tiltFilter';

/** One second of agreement cancels this many seconds of disagreement. */
const RECOVERY_RATE = 2;
/** Bumps and tight turns move a mounted phone across its forward axis at up to this speed. */
const MAX_OFF_AXIS_SPEED_MPS = 1;
/** Slip and drift of the estimate add up to this share of the forward speed: an angle of 22°. */
const MAX_OFF_AXIS_SPEED_RATIO = 0.4;

/**
 * Applies the axle measurements while the phone moves as a vehicle does. After a skid or a lift
 * from the mount they must first agree for a while, or the end of that movement would read as tilt.
 */
export function applyAxleMeasurements(filter: TiltFilter, durationSec: number): void {
  const { accelerometer, axleDisagreementSec, estimate, gyroscope } = filter;
  const angularVelocity = gyroscope.newestSample.vector;
  const measurements = createAxleMeasurements(
    estimate.state,
    angularVelocity,
    accelerometer.smoothed,
  );
  // Without updates the uncertainty grows until nothing is an outlier, so the direction counts too.
  const isDisagreeing =
    measurements.some((measurement) => isOutlier(estimate, measurement)) ||
    (axleDisagreementSec > 0 && isMovingOffAxis(estimate.state));

  if (isDisagreeing) {
    filter.axleDisagreementSec = Math.min(
      axleDisagreementSec + durationSec,
      MAX_AXLE_DISAGREEMENT_SEC,
    );
  } else if (!isHandTurn(angularVelocity)) {
    filter.axleDisagreementSec = Math.max(axleDisagreementSec - RECOVERY_RATE * durationSec, 0);
    if (filter.axleDisagreementSec === 0) applyMeasurements(estimate, measurements);
  }
}

function isMovingOffAxis({ forwardMps, leftwardMps, upwardMps }: FilterState): boolean {
  const limitMps = MAX_OFF_AXIS_SPEED_MPS + MAX_OFF_AXIS_SPEED_RATIO * Math.abs(forwardMps);
  return Math.hypot(leftwardMps, upwardMps) > limitMps;
}
