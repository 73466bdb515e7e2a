import type { ScreenOrientation } from '../../src/services/ScreenRotation';
import { composeRotation, type Rotation } from './rotations';

export interface PhoneMount {
  orientation: ScreenOrientation;
  /** How far the phone leans back from upright. At 90 it lies flat, screen up. */
  reclineDeg: number;
  /** Counter-clockwise turn in the plane of the screen. */
  twistDeg: number;
  /** Counter-clockwise turn seen from above. Negative faces a driver on the left. */
  yawDeg: number;
}

export const UPRIGHT_MOUNT: PhoneMount = {
  orientation: 'portrait',
  reclineDeg: 0,
  twistDeg: 0,
  yawDeg: 0,
};

const ORIENTATION_TURN_DEG: Record<ScreenOrientation, number> = {
  portrait: 0,
  landscape: 90,
  reversePortrait: 180,
  reverseLandscape: -90,
};

/** Returns the rotation from device axes to the vehicle frame (x forward, y left, z up). */
export function computeDeviceToVehicle(mount: PhoneMount): Rotation {
  return composeRotation(
    ['z', mount.yawDeg - 90],
    ['x', 90 - mount.reclineDeg],
    ['z', ORIENTATION_TURN_DEG[mount.orientation] + mount.twistDeg],
  );
}
