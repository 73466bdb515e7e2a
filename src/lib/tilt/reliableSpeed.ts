import type { LocationFix } from '../../services/LocationSource';

/** The speed of a fix with this accuracy or worse is not reliable. */
const MAX_SPEED_FIX_ACCURACY_M = 25;

export function getReliableSpeedMps(fix: LocationFix | null): number | null {
  return fix && (fix.accuracyM ?? Infinity) < MAX_SPEED_FIX_ACCURACY_M ? fix.speedMps : null;
}
