import type { AppServices } from '../../services/AppServices';
import type { VectorSample } from '../../services/MotionSource';
import type { Unsubscribe, Vector3 } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { computeAngleBetweenDeg } from '../../utils/vectors';
import { getReliableSpeedMps } from '../position/fixAccuracy';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { SENSOR_INTERVAL_MS } from '../tilt/tiltState';
import { createActiveMountGetter } from './activeMount';
import {
  addFixSpeed,
  addSpecificForce,
  addUpVector,
  NO_EVIDENCE,
  suggestsRollover,
} from './rolloverEvidence';

/** The accelerometer is read for an impact only beyond this tilt, so ordinary driving skips it. */
const IMPACT_DETECTION_TILT_DEG = 45;

interface RolloverDetector extends Controller {
  /** Returns whether the vehicle may have tipped over to `up`, the newest up vector. */
  isRolloverSuspected: (up: Vector3) => boolean;
}

/** Collects the evidence that separates a rollover from a turn of the phone in its cradle. */
export function startRolloverDetector(
  { motion }: Pick<AppServices, 'motion'>,
  stores: Pick<AppStores, 'position' | 'settings' | 'tilt'>,
): RolloverDetector {
  const getActiveMount = createActiveMountGetter(stores);
  let evidence = NO_EVIDENCE;
  let unsubscribeAccelerometer: Unsubscribe | null = null;

  function handleAccelerometerSample({ vector }: VectorSample): void {
    evidence = addSpecificForce(evidence, vector);
  }

  function startImpactDetection(): void {
    unsubscribeAccelerometer ??= motion.subscribeAccelerometer(
      SENSOR_INTERVAL_MS,
      handleAccelerometerSample,
    );
  }

  function stopImpactDetection(): void {
    unsubscribeAccelerometer?.();
    unsubscribeAccelerometer = null;
  }

  function handleUpVector(up: Vector3): void {
    const { frame } = getActiveMount();
    evidence = addUpVector(evidence, up, frame);
    if (computeAngleBetweenDeg(up, frame.up) > IMPACT_DETECTION_TILT_DEG) startImpactDetection();
    else stopImpactDetection();
  }

  return {
    isRolloverSuspected: (up) =>
      suggestsRollover(evidence, up, stores.settings.getState().calibration?.refGravity ?? null),
    dispose: combineSubscriptions([
      stopImpactDetection,
      stores.tilt.subscribe(({ deviceVectors }, previous) => {
        if (deviceVectors === null) stopImpactDetection();
        else if (deviceVectors !== previous.deviceVectors) handleUpVector(deviceVectors.up);
      }),
      stores.position.subscribe(({ fix }, previous) => {
        if (fix === previous.fix) return;
        // Driving proves nothing while the phone's attitude is unknown.
        const speedMps = stores.tilt.getState().status === 'live' ? getReliableSpeedMps(fix) : null;
        evidence = addFixSpeed(evidence, speedMps, getReliableSpeedMps(previous.fix));
      }),
    ]),
  };
}
