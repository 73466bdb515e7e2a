import { roundToDecimals } from '../../utils/math';
import type { TiltAngles } from '../tilt/tiltState';
import type { Extremes } from './extremesState';

export function createEmptyExtremes(resetEpochMs: number): Extremes {
  const resetAt = new Date(resetEpochMs).toISOString();
  return { maxPitch: null, minPitch: null, maxRoll: null, minRoll: null, resetAt };
}

/** Extremes are kept at the displayed precision, so that sensor noise causes no storage writes. */
export function extendExtremes(extremes: Extremes, reading: TiltAngles): Extremes {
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
