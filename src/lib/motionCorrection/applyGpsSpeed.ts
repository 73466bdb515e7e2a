import { addCommonError } from './estimate';
import { allowLargeGyroscopeBias, hasLargeEarlyBias } from './gyroscopeBias';
import { UNKNOWN_SPEED_SIGMAS } from './initialUncertainty';
import { applyMeasurements, isOutlier } from './kalmanUpdate';
import { createGpsSpeedMeasurement } from './speedMeasurements';
import { hasRecentSpeed, type TiltFilter } from './tiltFilter';

/** No vehicle stops from above this speed without the accelerometer showing it. */
const MAX_UNDETECTED_STOP_MPS = 2;

export function applyGpsSpeed(filter: TiltFilter, speedMps: number): void {
  // While the phone does not point along its path, GPS speed is not its forward speed.
  if (filter.axleDisagreementSec > 0) return;

  const { accelerometer, estimate } = filter;
  const measurement = createGpsSpeedMeasurement(estimate, speedMps);
  // Android reports an unknown speed as 0.
  const wasMoving = Math.abs(filter.confirmedSpeed.forwardMps) > MAX_UNDETECTED_STOP_MPS;
  if (speedMps === 0 && wasMoving && isOutlier(estimate, measurement)) return;

  // After an outage the estimated speed is unreliable, so its error must not be attributed to tilt.
  const endsOutage = !hasRecentSpeed(filter) && filter.speedOutlierCount === 0;
  if (endsOutage) addCommonError(estimate, UNKNOWN_SPEED_SIGMAS);
  if (!applyMeasurements(estimate, [measurement])) {
    filter.speedOutlierCount += 1;
    return;
  }

  filter.speedOutlierCount = 0;
  if (!filter.hasLargeGyroscopeBias && hasLargeEarlyBias(estimate)) allowLargeGyroscopeBias(filter);
  if (measurement.isDirectionKnown) {
    const { timestampSec } = accelerometer.newestSample;
    filter.confirmedSpeed = { forwardMps: measurement.value, timestampSec };
  }
}
