import { addCommonError } from './estimate';
import { allowLargeGyroscopeBias, hasLargeEarlyBias } from './gyroscopeBias';
import { UNKNOWN_SPEED_SIGMAS } from './initialUncertainty';
import { applyMeasurements, isOutlier } from './kalmanUpdate';
import { createGpsSpeedMeasurement } from './speedMeasurements';
import { hasRecentSpeed, hasWarmedUp, SPEED_TIMEOUT_SEC, type TiltFilter } from './tiltFilter';

/** No vehicle stops from above this speed without the accelerometer showing it. */
const MAX_UNDETECTED_STOP_MPS = 2;

export function applyGpsSpeed(filter: TiltFilter, speedMps: number): void {
  // While the phone does not point along its path, GPS speed is not its forward speed.
  if (filter.axleDisagreementSec > 0) return;

  const { accelerometer, estimate } = filter;
  const { timestampSec } = accelerometer.newestSample;
  const measurement = createGpsSpeedMeasurement(estimate, speedMps);
  if (isOutlier(estimate, measurement)) {
    // Android reports an unknown speed as 0.
    const wasMoving = Math.abs(filter.confirmedSpeed.forwardMps) > MAX_UNDETECTED_STOP_MPS;
    if (speedMps === 0 && wasMoving) return;
    // The first fix after an outage is trusted over the estimate.
    const endsOutage = timestampSec - filter.speedUpdateTimestampSec > SPEED_TIMEOUT_SEC;
    if (!endsOutage || filter.speedOutlierCount > 0) {
      filter.speedOutlierCount += 1;
      return;
    }
  }

  // An unconfirmed speed estimate is unreliable, so its error must not be attributed to tilt. A new
  // filter still has its initial uncertainty, which relates the speed to the roll in a bend.
  if (hasWarmedUp(filter) && !hasRecentSpeed(filter)) {
    addCommonError(estimate, UNKNOWN_SPEED_SIGMAS);
  }
  applyMeasurements(estimate, [measurement]);
  if (!filter.hasLargeGyroscopeBias && hasLargeEarlyBias(estimate)) allowLargeGyroscopeBias(filter);

  filter.speedOutlierCount = 0;
  filter.speedUpdateTimestampSec = timestampSec;
  if (measurement.isDirectionKnown) {
    filter.confirmedSpeed = { forwardMps: measurement.value, timestampSec };
  }
}
