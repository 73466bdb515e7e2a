import { getAxisAngleDeg, type TiltAxis } from '../lib/tilt/tiltState';
import { useFocusedAppStore } from './useFocusedAppStore';

/** Returns the live angle as text, and re-renders only when that text changes. */
export function useTiltText(
  axis: TiltAxis,
  formatAngle: (angleDeg: number | null) => string,
): string {
  return useFocusedAppStore('tilt', ({ reading }) =>
    formatAngle(reading && getAxisAngleDeg(reading, axis)),
  );
}
