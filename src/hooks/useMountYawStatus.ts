import { isAccessRestriction } from '../lib/position/positionStatus';
import { isMotionCorrectionActive } from '../lib/tilt/tiltModes';
import { useAppStore } from './useAppStore';
import { useSettings } from './useSettings';

export type MountYawStatus =
  'uncalibrated' | 'learning' | 'needsMotionCorrection' | 'needsLocation' | 'learned' | 'manual';

/** Returns where the mount yaw came from or, while it is unknown, what learning it depends on. */
export function useMountYawStatus(): MountYawStatus {
  const source = useSettings(({ calibration }) => calibration?.mountYawSource);
  const availability = useAppStore('tilt', (tilt) => tilt.availability);
  const hasMotionCorrection = useSettings(
    (settings) => availability !== null && isMotionCorrectionActive(settings, availability),
  );
  const isLocationRestricted = useAppStore('position', ({ status }) => isAccessRestriction(status));

  if (source === undefined) return 'uncalibrated';
  if (source !== 'default') return source;
  if (!hasMotionCorrection) return 'needsMotionCorrection';
  return isLocationRestricted ? 'needsLocation' : 'learning';
}
