import { addCommonError, applyMeasurement } from './kalmanFilter';
import { createGpsSpeedMeasurement } from './speedMeasurements';
import { UNKNOWN_SPEED_SIGMAS } from './initialUncertainty';
import { hasRecentSpeed, type TiltFilter } from './tiltFilter';

/** No vehicle stops from above this speed without the accelerometer showing it. */
const MAX_UNDETECTED_STOP_MPS = 2;

export function applyGpsSpeed(filter: TiltFilter, speedMps: number): TiltFilter {
  // While the phone does not point along its path, GPS speed is not its forward speed.
  if (filter.axleDisagreementSec > 0) return filter;

  const measurement = createGpsSpeedMeasurement(filter.estimate, speedMps);
  const update = applyMeasurement(filter.estimate, measurement);
  // Android reports an unknown speed as 0.
  const wasMoving = Math.abs(filter.confirmedSpeed.forwardMps) > MAX_UNDETECTED_STOP_MPS;
  if (update.isOutlier && speedMps === 0 && wasMoving) return filter;

  // After an outage the estimated speed is unreliable, so its error must not be attributed to tilt.
  const endsOutage = !hasRecentSpeed(filter) && filter.speedOutlierCount === 0;
  const { estimate, isOutlier } = endsOutage
    ? applyMeasurement(addCommonError(filter.estimate, UNKNOWN_SPEED_SIGMAS), measurement)
    : update;
  if (isOutlier) return { ...filter, speedOutlierCount: filter.speedOutlierCount + 1 };

  const { timestampSec } = filter.accelerometer.newestSample;
  const confirmedSpeed = measurement.isDirectionKnown
    ? { forwardMps: measurement.value, timestampSec }
    : filter.confirmedSpeed;
  return { ...filter, estimate, confirmedSpeed, speedOutlierCount: 0 };
}
