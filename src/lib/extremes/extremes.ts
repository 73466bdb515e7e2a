import { roundToDecimals } from '../../utils/math';
import type { TiltAngles } from '../tilt/tiltState';
import type { Extremes } from './extremesState';

/** Half of the displayed precision of 0.1°. */
const ROUNDING_MARGIN_DEG = 0.05;

export function createEmptyExtremes(resetEpochMs: number): Extremes {
  const resetAt = new Date(resetEpochMs).toISOString();
  return { maxPitch: null, minPitch: null, maxRoll: null, minRoll: null, resetAt };
}

function isWithinRange(angleDeg: number, minDeg: number | null, maxDeg: number | null): boolean {
  if (minDeg === null || maxDeg === null) return false;
  return angleDeg > minDeg - ROUNDING_MARGIN_DEG && angleDeg < maxDeg + ROUNDING_MARGIN_DEG;
}

/** Returns `extremes` itself if `reading` is no new extreme at the displayed precision. */
export function extendExtremes(extremes: Extremes, reading: TiltAngles): Extremes {
  const isWithinExtremes =
    isWithinRange(reading.pitchDeg, extremes.minPitch, extremes.maxPitch) &&
    isWithinRange(reading.rollDeg, extremes.minRoll, extremes.maxRoll);
  if (isWithinExtremes) return extremes;
  const pitchDeg = roundToDecimals(reading.pitchDeg, 1);
  const rollDeg = roundToDecimals(reading.rollDeg, 1);
  return {
    ...extremes,
    maxPitch: Math.max(extremes.maxPitch ?? pitchDeg, pitchDeg),
    minPitch: Math.min(extremes.minPitch ?? pitchDeg, pitchDeg),
    maxRoll: Math.max(extremes.maxRoll ?? rollDeg, rollDeg),
    minRoll: Math.min(extremes.minRoll ?? rollDeg, rollDeg),
  };
}

/** Returns the same leans under the opposite sign convention for roll. */
export function negateRollExtremes(extremes: Extremes): Extremes {
  return {
    ...extremes,
    maxRoll: extremes.minRoll === null ? null : -extremes.minRoll,
    minRoll: extremes.maxRoll === null ? null : -extremes.maxRoll,
  };
}
