import { getAxisAngleDeg, type TiltAxis } from '../lib/tilt/tiltState';
import { useFocusedAppStore } from './useFocusedAppStore';

/** Selects from the live angle, and re-renders only when the selection changes. */
export function useTiltSelection<Selection>(
  axis: TiltAxis,
  selector: (angleDeg: number | null) => Selection,
): Selection {
  return useFocusedAppStore('tilt', ({ reading }) =>
    selector(reading && getAxisAngleDeg(reading, axis)),
  );
}
