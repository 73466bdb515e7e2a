import type { TiltAxis } from '../lib/tilt/tiltState';
import { useAppStore } from './useAppStore';

export function useAxisExtremes(axis: TiltAxis): { maxDeg: number | null; minDeg: number | null } {
  return useAppStore('extremes', ({ maxRoll, minRoll, maxPitch, minPitch }) =>
    axis === 'roll' ? { maxDeg: maxRoll, minDeg: minRoll } : { maxDeg: maxPitch, minDeg: minPitch },
  );
}
