import { getAxisAngleDeg, type TiltAxis } from '../lib/tilt/tiltState';
import { useAppStore } from './useAppStore';

/** Returns the live angle as text, and re-renders only when that text changes. */
export function useTiltText(
  axis: TiltAxis,
  formatAngle: (angleDeg: number | null) => string,
): string {
  return useAppStore('tilt', ({ reading }) =>
    formatAngle(reading && getAxisAngleDeg(reading, axis)),
  );
}
