import type { TiltAngles } from '../tilt/tiltState';
import type { SessionExtremes } from './logTypes';

export const NO_EXTREMES: SessionExtremes = {
  maxPitchDeg: null,
  minPitchDeg: null,
  maxRollDeg: null,
  minRollDeg: null,
};

/** Applies `combineValues` if both values are known, and otherwise returns the known one. */
export function combineKnownValues(
  combineValues: (first: number, second: number) => number,
  first: number | null,
  second: number | null,
): number | null {
  return first === null || second === null ? (first ?? second) : combineValues(first, second);
}

export function mergeExtremes(first: SessionExtremes, second: SessionExtremes): SessionExtremes {
  return {
    maxPitchDeg: combineKnownValues(Math.max, first.maxPitchDeg, second.maxPitchDeg),
    minPitchDeg: combineKnownValues(Math.min, first.minPitchDeg, second.minPitchDeg),
    maxRollDeg: combineKnownValues(Math.max, first.maxRollDeg, second.maxRollDeg),
    minRollDeg: combineKnownValues(Math.min, first.minRollDeg, second.minRollDeg),
  };
}

export function includeAngles(
  extremes: SessionExtremes,
  { pitchDeg, rollDeg }: TiltAngles,
): SessionExtremes {
  return mergeExtremes(extremes, {
    maxPitchDeg: pitchDeg,
    minPitchDeg: pitchDeg,
    maxRollDeg: rollDeg,
    minRollDeg: rollDeg,
  });
}
