import { wrapSignedDeg } from '../../src/utils/math';
import type { Drive, TimedAngles } from './Drive';

/** A drive can start in the middle of a bend, so every estimator first gets this time to settle. */
export const SETTLING_TIME_SEC = 20;

export interface ErrorScore {
  rmsDeg: number;
  peakDeg: number;
}

/** Scores √(pitch error² + roll error²) for each reading that has a reference at its time. */
export function scoreReadings(readings: readonly TimedAngles[], drive: Drive): ErrorScore {
  const scoringStartSec = (drive.samples[0]?.timeSec ?? 0) + SETTLING_TIME_SEC;
  const referenceByTime = new Map(drive.reference.map((angles) => [angles.timeSec, angles]));
  const errorsDeg = readings.flatMap(({ timeSec, pitchDeg, rollDeg }) => {
    const reference = referenceByTime.get(timeSec);
    if (!reference || timeSec < scoringStartSec) return [];
    return [Math.hypot(pitchDeg - reference.pitchDeg, wrapSignedDeg(rollDeg - reference.rollDeg))];
  });
  if (errorsDeg.length === 0) {
    throw new Error(`${drive.name}: no reference angles after the first ${SETTLING_TIME_SEC} s`);
  }
  const squareSum = errorsDeg.reduce((sum, errorDeg) => sum + errorDeg ** 2, 0);
  return {
    rmsDeg: Math.sqrt(squareSum / errorsDeg.length),
    peakDeg: errorsDeg.reduce((peakDeg, errorDeg) => Math.max(peakDeg, errorDeg)),
  };
}
