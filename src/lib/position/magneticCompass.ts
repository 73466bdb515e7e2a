import type { Vector3 } from '../../services/types';
import { interpolateAngleDeg, toDegrees, wrapHeadingDeg } from '../../utils/math';
import { computeCrossProduct, computeDotProduct } from '../../utils/vectors';
import type { TiltState } from '../tilt/tiltState';
import { isFieldPlausible, type EarthField } from './earthField';

/** The weight of each sample. At 10 samples a second, the time constant is 0.3 s. */
const SMOOTHING_FACTOR = 0.3;
/** Consecutive samples that start and end interference, so that a passing truck reports none. */
const INTERFERENCE_START_SAMPLE_COUNT = 10;
const INTERFERENCE_END_SAMPLE_COUNT = 30;

type DeviceVectors = NonNullable<TiltState['deviceVectors']>;

interface MagneticCompass {
  /** Smoothed, and clockwise from magnetic north. Null without tilt and during interference. */
  headingDeg: number | null;
  hasInterference: boolean;
  /** Consecutive samples whose strength contradicts `hasInterference`. */
  debounceCount: number;
}

export const INITIAL_MAGNETIC_COMPASS: MagneticCompass = {
  headingDeg: null,
  hasInterference: false,
  debounceCount: 0,
};

/** Returns the horizontal direction of the vehicle's forward axis, clockwise from magnetic north. */
function computeMagneticHeadingDeg(
  fieldUt: Vector3,
  { up, vehicleForward }: DeviceVectors,
): number {
  const east = computeCrossProduct(fieldUt, up);
  const north = computeCrossProduct(up, east);
  const headingRad = Math.atan2(
    computeDotProduct(vehicleForward, east),
    computeDotProduct(vehicleForward, north),
  );
  return wrapHeadingDeg(toDegrees(headingRad));
}

export function updateMagneticCompass(
  compass: MagneticCompass,
  fieldUt: Vector3,
  deviceVectors: DeviceVectors | null,
  earthField: EarthField | null,
): MagneticCompass {
  const isPlausible = isFieldPlausible(fieldUt, earthField);
  const nextCompass = debounceInterference(compass, !isPlausible);
  if (nextCompass.hasInterference || deviceVectors === null) {
    return { ...nextCompass, headingDeg: null };
  }
  if (!isPlausible) return nextCompass;
  const measuredDeg = computeMagneticHeadingDeg(fieldUt, deviceVectors);
  return { ...nextCompass, headingDeg: smoothHeadingDeg(compass.headingDeg, measuredDeg) };
}

function debounceInterference(compass: MagneticCompass, isDisturbed: boolean): MagneticCompass {
  const debounceCount = isDisturbed === compass.hasInterference ? 0 : compass.debounceCount + 1;
  const requiredCount = isDisturbed
    ? INTERFERENCE_START_SAMPLE_COUNT
    : INTERFERENCE_END_SAMPLE_COUNT;
  return debounceCount < requiredCount
    ? { ...compass, debounceCount }
    : { ...compass, hasInterference: isDisturbed, debounceCount: 0 };
}

function smoothHeadingDeg(previousDeg: number | null, measuredDeg: number): number {
  if (previousDeg === null) return measuredDeg;
  return wrapHeadingDeg(interpolateAngleDeg(previousDeg, measuredDeg, SMOOTHING_FACTOR));
}
