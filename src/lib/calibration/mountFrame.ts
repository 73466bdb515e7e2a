import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { Vector3 } from '../../services/types';
import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import {
  addVectors,
  computeAngleBetweenDeg,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  rotateAboutAxis,
  scaleVector,
} from '../../utils/vectors';
import type { TiltMode } from '../tilt/tiltState';
import type { Calibration } from './calibrationSchema';

/** The device's z axis, out of the screen. */
export const SCREEN_NORMAL: Vector3 = [0, 0, 1];
const PHONE_BACK: Vector3 = [0, 0, -1];

/** The top of the user interface, in device axes. */
const SCREEN_TOP: Record<ScreenOrientation, Vector3> = {
  portrait: [0, 1, 0],
  landscape: [1, 0, 0],
  reversePortrait: [0, -1, 0],
  reverseLandscape: [-1, 0, 0],
};

/** A device axis closer to vertical than this has no reliable horizontal direction. */
const MIN_ANGLE_FROM_VERTICAL_DEG = 25;

/** The vehicle's axes as unit vectors in device axes. */
export interface MountFrame {
  forward: Vector3;
  left: Vector3;
  up: Vector3;
}

/** Returns the zero of an uncalibrated phone: upright, or lying screen up in `flat` mode. */
export function createDefaultCalibration(
  screenOrientation: ScreenOrientation,
  mode: TiltMode,
): Calibration {
  const up = mode === 'flat' ? SCREEN_NORMAL : SCREEN_TOP[screenOrientation];
  return {
    pitchOffset: 0,
    rollOffset: 0,
    refGravity: scaleVector(up, STANDARD_GRAVITY_MPS2),
    screenOrientation,
    mountYawDeg: 0,
    mountYawSource: 'default',
  };
}

export function computeMountFrame(calibration: Calibration, mode: TiltMode): MountFrame {
  const up = normalizeVector(calibration.refGravity);
  const phoneLeft = normalizeVector(computeCrossProduct(up, selectForwardAxis(calibration, mode)));
  const left = rotateAboutAxis(phoneLeft, up, -calibration.mountYawDeg);
  return { forward: computeCrossProduct(left, up), left, up };
}

/** Returns the device axis whose horizontal direction is forward at a mount yaw of 0. */
function selectForwardAxis(
  { refGravity, screenOrientation }: Calibration,
  mode: TiltMode,
): Vector3 {
  const screenTop = SCREEN_TOP[screenOrientation];
  const usesScreenTop =
    mode === 'flat'
      ? !isNearVertical(screenTop, refGravity)
      : isNearVertical(PHONE_BACK, refGravity);
  if (!usesScreenTop) return PHONE_BACK;
  // On a phone mounted overhead, screen down, the top of the screen is nearest to the driver.
  const isScreenDown = computeDotProduct(SCREEN_NORMAL, refGravity) < 0;
  return isScreenDown ? scaleVector(screenTop, -1) : screenTop;
}

function isNearVertical(axis: Vector3, up: Vector3): boolean {
  const angleDeg = computeAngleBetweenDeg(axis, up);
  return Math.min(angleDeg, 180 - angleDeg) <= MIN_ANGLE_FROM_VERTICAL_DEG;
}

export function toVehicleFrame(frame: MountFrame, deviceVector: Vector3): Vector3 {
  return [
    computeDotProduct(frame.forward, deviceVector),
    computeDotProduct(frame.left, deviceVector),
    computeDotProduct(frame.up, deviceVector),
  ];
}

export function toDeviceAxes(frame: MountFrame, [x, y, z]: Vector3): Vector3 {
  const horizontalPart = addVectors(scaleVector(frame.forward, x), scaleVector(frame.left, y));
  return addVectors(horizontalPart, scaleVector(frame.up, z));
}
