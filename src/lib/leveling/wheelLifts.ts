import { toRadians } from '../../utils/math';
import type { Settings } from '../settings/settingsSchema';
import type { VehicleSlope } from './levelingReading';

export const WHEELS = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const;
export type Wheel = (typeof WHEELS)[number];

/** A taller stack of levelling blocks can topple. */
const MAX_STABLE_LIFT_M = 0.3;

/** Returns how far to raise each wheel, in metres, to bring it to the height of the highest. */
export function computeWheelLiftsM(
  { noseUpDeg, leftDownDeg }: VehicleSlope,
  { wheelbaseM, trackWidthM }: Pick<Settings, 'wheelbaseM' | 'trackWidthM'>,
): Record<Wheel, number> {
  const pitchRad = toRadians(noseUpDeg);
  const frontAboveRearM = wheelbaseM * Math.sin(pitchRad);
  const rightAboveLeftM = trackWidthM * Math.cos(pitchRad) * Math.sin(toRadians(leftDownDeg));

  const frontLiftM = Math.max(0, -frontAboveRearM);
  const rearLiftM = Math.max(0, frontAboveRearM);
  const leftLiftM = Math.max(0, rightAboveLeftM);
  const rightLiftM = Math.max(0, -rightAboveLeftM);
  return {
    frontLeft: frontLiftM + leftLiftM,
    frontRight: frontLiftM + rightLiftM,
    rearLeft: rearLiftM + leftLiftM,
    rearRight: rearLiftM + rightLiftM,
  };
}

export function exceedsStableLift(liftsM: Record<Wheel, number>): boolean {
  return Object.values(liftsM).some((liftM) => liftM > MAX_STABLE_LIFT_M);
}
