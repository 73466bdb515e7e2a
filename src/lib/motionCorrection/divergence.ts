import type { TiltFilter } from './tiltFilter';

/** Longer than a skid or a drop off a ledge, and short enough that a wrong tilt does not last. */
export const MAX_AXLE_DISAGREEMENT_SEC = 1.5;
/** Multipath corrupts a few consecutive fixes. More rejections than this mean a wrong estimate. */
const MAX_SPEED_OUTLIER_COUNT = 3;
/** An estimate this far from the assumed angle has mistaken reversing for going forward. */
const MAX_MOUNT_YAW_CHANGE_DEG = 75;

/** Returns whether the filter has diverged and must restart. */
export function hasDiverged(filter: TiltFilter, assumedYawDeg: number): boolean {
  const { state } = filter.estimate;
  return (
    !Object.values(state).every(Number.isFinite) ||
    filter.axleDisagreementSec >= MAX_AXLE_DISAGREEMENT_SEC ||
    filter.speedOutlierCount > MAX_SPEED_OUTLIER_COUNT ||
    Math.abs(state.mountYawDeg - assumedYawDeg) > MAX_MOUNT_YAW_CHANGE_DEG
  );
}
