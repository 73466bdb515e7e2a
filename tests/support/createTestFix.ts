import { advancePosition, START_POSITION } from '../../dev/simulator/environment';
import type { LocationFix } from '../../src/services/LocationSource';

export interface TestFixOptions extends Partial<LocationFix> {
  northM?: number;
  eastM?: number;
}

/** Creates a good fix of a moving vehicle, `northM` and `eastM` from START_POSITION. */
export function createTestFix({
  northM = 0,
  eastM = 0,
  ...fields
}: TestFixOptions = {}): LocationFix {
  const position = advancePosition(START_POSITION, [northM, -eastM, 0], 1);
  return { ...position, accuracyM: 4, speedMps: 5, bearingDeg: 90, ...fields };
}
