import type { ScreenOrientation } from '../../services/ScreenRotation';
import type { Vector3 } from '../../services/types';
import { clampNumber, toDegrees } from '../../utils/math';
import {
  computeAngleBetweenDeg,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  rotateAboutAxis,
} from '../../utils/vectors';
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
export const TURN_TOLERANCE_DEG = 20;
/** Just beyond 65°, the steepest lean that must never re-zero the gauge. */
export const MIN_UNAMBIGUOUS_TILT_DEG = 66;

/**
 * `ambiguous`: the phone rests where a turn would leave it, but so would a leaning vehicle.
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

/** Returns how far the screen leans back from vertical. At 90° the phone lies flat, screen up. */
export function computeReclineDeg(up: Vector3): number {
  return 90 - computeAngleBetweenDeg(up, SCREEN_NORMAL);
}

/**
 * Classifies an uncalibrated phone, whose mount has any recline from 0 to `maxReclineDeg`. The part
 * of `up` in the plane of the screen shows a turn, which must be beyond any lean at each recline.
 */
export function classifyUncalibratedTurn(
  defaultCalibration: Calibration,
  up: Vector3,
  screenOrientation: ScreenOrientation,
  maxReclineDeg: number,
): CradleTurn {
  const turn = classifyCradleTurn(defaultCalibration, [up[0], up[1], 0], screenOrientation);
  if (turn !== 'turned') return turn;
  const nearestZero = findNearestZero(defaultCalibration, up, maxReclineDeg);
  const isBeyondAnyLean = computeAngleBetweenDeg(up, nearestZero) >= MIN_UNAMBIGUOUS_TILT_DEG;
  return isBeyondAnyLean ? 'turned' : 'ambiguous';
}

/** Reclines the upright zero by at most `maxReclineDeg`, to where it is nearest to `up`. */
function findNearestZero({ refGravity }: Calibration, up: Vector3, maxReclineDeg: number): Vector3 {
  const screenTop = normalizeVector(refGravity);
  const reclineRad = Math.atan2(
    computeDotProduct(up, SCREEN_NORMAL),
    computeDotProduct(up, screenTop),
  );
  const reclineAxis = computeCrossProduct(screenTop, SCREEN_NORMAL);
  return rotateAboutAxis(
    screenTop,
    reclineAxis,
    clampNumber(toDegrees(reclineRad), 0, maxReclineDeg),
  );
}
