import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { Vector3 } from '../../services/types';
import { computeAngleBetweenDeg, rotateAboutAxis } from '../../utils/vectors';
import type { Calibration } from './calibrationSchema';
import { SCREEN_NORMAL } from './mountFrame';

/** How far the phone is turned counter-clockwise from portrait, as the driver sees it. */
const ORIENTATION_ANGLES_DEG: Record<ScreenOrientation, number> = {
  portrait: 0,
  landscape: 90,
  reversePortrait: 180,
  reverseLandscape: 270,
};

/** A turned phone rests within this angle of the exact quarter or half turn. */
const TURN_TOLERANCE_DEG = 20;
/** Just beyond 65°, the steepest lean that must never re-zero the gauge. */
const MIN_UNAMBIGUOUS_TILT_DEG = 66;

/**
 * `ambiguous`: the phone rests where a turn would leave it, but so would a vehicle on its wheels.
 * That is the case for every mount reclined by 40° or more.
 */
export type CradleTurn = 'none' | 'ambiguous' | 'turned';

export function classifyCradleTurn(
  calibration: Calibration,
  up: Vector3,
  screenOrientation: ScreenOrientation,
): CradleTurn {
  if (screenOrientation === calibration.screenOrientation) return 'none';
  const turnedZero = turnCalibration(calibration, screenOrientation).refGravity;
  if (computeAngleBetweenDeg(up, turnedZero) > TURN_TOLERANCE_DEG) return 'none';
  const isBeyondAnyLean = [up, turnedZero].every(
    (vector) => computeAngleBetweenDeg(vector, calibration.refGravity) >= MIN_UNAMBIGUOUS_TILT_DEG,
  );
  return isBeyondAnyLean ? 'turned' : 'ambiguous';
}

/** Returns the calibration of the same cradle with the phone turned to `screenOrientation`. */
export function turnCalibration(
  calibration: Calibration,
  screenOrientation: ScreenOrientation,
): Calibration {
  const turnDeg =
    ORIENTATION_ANGLES_DEG[screenOrientation] -
    ORIENTATION_ANGLES_DEG[calibration.screenOrientation];
  const refGravity = rotateAboutAxis(calibration.refGravity, SCREEN_NORMAL, -turnDeg);
  return { ...calibration, screenOrientation, refGravity };
}

/**
 * Classifies an uncalibrated phone in an upright mount. The mount's recline is unknown, so only the
 * part of `up` in the plane of the screen is compared.
 */
export function classifyUncalibratedTurn(
  defaultCalibration: Calibration,
  [upX, upY]: Vector3,
  screenOrientation: ScreenOrientation,
): CradleTurn {
  return classifyCradleTurn(defaultCalibration, [upX, upY, 0], screenOrientation);
}
