import type { DeviceMotionSample, MotionSource, VectorSample } from '../../services/MotionSource';
import type { Unsubscribe } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { createActiveMountGetter } from '../calibration/activeMount';
import { computeMountFrame, toDeviceAxes, toVehicleFrame } from '../calibration/mountFrame';
import { isLearningMountYaw, saveMountYaw } from '../calibration/mountYaw';
import { createMotionCorrection } from '../motionCorrection/createMotionCorrection';
import { getReliableSpeedMps } from '../position/fixAccuracy';
import type { AppStores } from '../runtime/appStores';
import { computeSmoothingLagSec } from './angleFilter';
import { createStepCounter } from './stepCounter';
import { SENSOR_INTERVAL_MS } from './tiltState';
import { isValidUpSample, type UpVectorListener } from './upVectorSource';

/** If the newest samples of two sensors are further apart than this, one sensor has stopped. */
const MAX_SENSOR_SKEW_SEC = 0.25;

/** Feeds motion correction with all motion sensors and GPS speed, and reports its up vector. */
export function subscribeCorrectedUpVector(
  motion: MotionSource,
  stores: Pick<AppStores, 'position' | 'settings' | 'tilt'>,
  listener: UpVectorListener,
): Unsubscribe {
  const getActiveMount = createActiveMountGetter(stores);
  const { calibration } = getActiveMount();
  // The estimator applies the mount yaw itself, so its inputs must not include it.
  const inputFrame = computeMountFrame({ ...calibration, mountYawDeg: 0 }, 'fusion');
  const correction = createMotionCorrection({
    mountYawDeg: calibration.mountYawDeg,
    shouldLearnMountYaw: isLearningMountYaw(stores.settings),
  });
  const countDueSteps = createStepCounter();
  let accelerometerTimestampSec = -Infinity;
  let attitudeTimestampSec = -Infinity;

  function toInputSample({ timestampSec, vector }: VectorSample): VectorSample {
    return { timestampSec, vector: toVehicleFrame(inputFrame, vector) };
  }

  function areSensorsInSync(): boolean {
    return Math.abs(accelerometerTimestampSec - attitudeTimestampSec) <= MAX_SENSOR_SKEW_SEC;
  }

  function handleAccelerometerSample(sample: VectorSample): void {
    if (!isValidUpSample(sample)) return;
    accelerometerTimestampSec = sample.timestampSec;
    correction.addAccelerometerSample(toInputSample(sample));
    // The estimator falls back on the fused attitude, so without it the estimate could be frozen.
    if (areSensorsInSync()) reportDueSteps(sample.timestampSec);
  }

  function handleDeviceMotionSample({ timestampSec, attitudeUp }: DeviceMotionSample): void {
    const sample = { timestampSec, vector: attitudeUp };
    if (!isValidUpSample(sample)) return;
    attitudeTimestampSec = timestampSec;
    correction.addFusedUp(toInputSample(sample));
    if (!areSensorsInSync()) reportDueSteps(timestampSec);
  }

  function reportDueSteps(timestampSec: number): void {
    const stepCount = countDueSteps(timestampSec);
    if (stepCount === 0) return;
    saveLearnedMountYaw();
    const up = correction.getUp(computeSmoothingLagSec(stores.settings.getState().sensitivity));
    if (up !== null) listener(toDeviceAxes(getActiveMount().frame, up), stepCount);
  }

  function saveLearnedMountYaw(): void {
    const mountYawDeg = correction.getLearnedMountYawDeg();
    if (mountYawDeg !== null && isLearningMountYaw(stores.settings)) {
      saveMountYaw(stores.settings, { mountYawDeg, mountYawSource: 'learned' });
    }
  }

  return combineSubscriptions([
    motion.subscribeDeviceMotion(SENSOR_INTERVAL_MS, handleDeviceMotionSample),
    motion.subscribeAccelerometer(SENSOR_INTERVAL_MS, handleAccelerometerSample),
    motion.subscribeGyroscope(SENSOR_INTERVAL_MS, (sample) =>
      correction.addGyroscopeSample(toInputSample(sample)),
    ),
    stores.position.subscribe(({ fix }, previous) => {
      const speedMps = fix === previous.fix ? null : getReliableSpeedMps(fix);
      if (speedMps !== null) correction.addSpeed(speedMps);
    }),
  ]);
}
