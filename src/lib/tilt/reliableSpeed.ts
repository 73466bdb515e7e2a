import type { LocationFix } from '../../services/LocationSource';
import { isAccuracyBelow, WEAK_FIX_ACCURACY_M } from '../position/fixAccuracy';

/** Returns the speed of `fix`, or null if there is no fix or the fix is weak. */
export function getReliableSpeedMps(fix: LocationFix | null): number | null {
  return fix && isAccuracyBelow(fix, WEAK_FIX_ACCURACY_M) ? fix.speedMps : null;
}
