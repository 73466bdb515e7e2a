import type { DeviceMotionMeasurement } from 'expo-sensors';

import { STANDARD_GRAVITY_MPS2, toRadians } from '../../utils/math';
import {
  addVectors,
  isFiniteVector,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../../utils/vectors';
import type { DeviceMotionSample } from '../MotionSource';
import type { Vector3 } from '../types';

/** Per event. It averages over about 1 s, which removes the vibration in Android's gravity. */
const MISMATCH_SMOOTHING_FACTOR = 0.02;
const MAX_MISMATCH_RAD = toRadians(10);

/** Android omits each part until its sensor has reported, although the typings require them. */
type DeviceMotionEvent = Partial<DeviceMotionMeasurement>;

/** Returns null for an event that is incomplete or stale. */
type ConvertDeviceMotionEvent = (event: DeviceMotionEvent) => DeviceMotionSample | null;

/** Creates the converter for the events of one DeviceMotion subscription. */
export function createDeviceMotionConverter(): ConvertDeviceMotionEvent {
  const verifyAttitudeUp = createAttitudeVerifier();
  let previousTimestamps: number[] | null = null;

  return ({ acceleration, accelerationIncludingGravity: total, rotation }) => {
    if (!acceleration || !total || !rotation) return null;

    // Android resends each sensor's last value on every display frame, even a value from before
    // this subscription. An event counts only once all of its timestamps have changed.
    const timestamps = [acceleration.timestamp, total.timestamp, rotation.timestamp];
    previousTimestamps ??= timestamps;
    if (previousTimestamps.some((timestamp, index) => timestamp === timestamps[index])) return null;
    previousTimestamps = timestamps;

    const gravityUp = subtractVectors(toVector(acceleration), toVector(total));
    const attitudeUp = verifyAttitudeUp(computeAttitudeUp(rotation), gravityUp);
    return { timestampSec: rotation.timestamp, gravityUp, attitudeUp };
  };
}

export function toVector({ x, y, z }: { x: number; y: number; z: number }): Vector3 {
  return [x, y, z];
}

/** Returns the last row of the device-to-world rotation Rz(alpha)·Rx(beta)·Ry(gamma). */
function computeAttitudeUp({ beta, gamma }: DeviceMotionMeasurement['rotation']): Vector3 {
  return [-Math.cos(beta) * Math.sin(gamma), Math.sin(beta), Math.cos(beta) * Math.cos(gamma)];
}

/**
 * Creates a function that returns `attitudeUp` while it agrees with `gravityUp`. After a lasting
 * mismatch, as from a phone with another Euler convention, it returns the direction of gravity.
 */
function createAttitudeVerifier(): (attitudeUp: Vector3, gravityUp: Vector3) => Vector3 {
  let meanMismatch: Vector3 = [0, 0, 0];
  let isAttitudeTrusted = true;

  return (attitudeUp, gravityUp) => {
    const mismatch = subtractVectors(attitudeUp, scaleVector(gravityUp, 1 / STANDARD_GRAVITY_MPS2));
    // `beta` can be NaN for a phone that is exactly upright.
    if (!isFiniteVector(mismatch)) return normalizeVector(gravityUp);
    meanMismatch = addVectors(
      scaleVector(meanMismatch, 1 - MISMATCH_SMOOTHING_FACTOR),
      scaleVector(mismatch, MISMATCH_SMOOTHING_FACTOR),
    );
    if (Math.hypot(...meanMismatch) > MAX_MISMATCH_RAD) isAttitudeTrusted = false;
    return isAttitudeTrusted ? attitudeUp : normalizeVector(gravityUp);
  };
}
