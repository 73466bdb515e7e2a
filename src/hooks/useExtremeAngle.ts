import type { TiltAxis } from '../lib/tilt/tiltState';
import { useFocusedAppStore } from './useFocusedAppStore';

export type ExtremeKind = 'max' | 'min';

const FIELD_NAMES = {
  roll: { max: 'maxRoll', min: 'minRoll' },
  pitch: { max: 'maxPitch', min: 'minPitch' },
} as const;

export function useExtremeAngle(axis: TiltAxis, kind: ExtremeKind): number | null {
  return useFocusedAppStore('extremes', (extremes) => extremes[FIELD_NAMES[axis][kind]]);
}
