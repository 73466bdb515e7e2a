import type { LocationFix } from '../../services/LocationSource';

/** A fix with this error or more is weak: it is shown, but adds no trip distance. */
export const WEAK_FIX_ACCURACY_M = 25;

/** An error beyond this is an estimate from cell towers, which can be in the next valley. */
const MAX_USABLE_ACCURACY_M = 200;

/** Returns false if the accuracy of `fix` is unknown. */
export function isAccuracyBelow(fix: LocationFix, limitM: number): boolean {
  return fix.accuracyM !== null && fix.accuracyM < limitM;
}

export function isUsableFix(fix: LocationFix): boolean {
  return fix.accuracyM === null || fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

export function isGoodFix(fix: LocationFix): boolean {
  return isAccuracyBelow(fix, WEAK_FIX_ACCURACY_M);
}

/** Returns the speed of `fix`, or null if there is no fix or the fix is weak. */
export function getReliableSpeedMps(fix: LocationFix | null): number | null {
  return fix && isGoodFix(fix) ? fix.speedMps : null;
}
