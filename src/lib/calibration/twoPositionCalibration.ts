import type { Vector3 } from '../../services/types';
import { computeAngleBetweenDeg, computeMeanVector } from '../../utils/vectors';

/** A steeper result means that the phone moved in its mount, or that the suspension leans too far. */
export const MAX_GROUND_SLOPE_DEG = 15;
/** A smaller result is sensor noise, and would also come from a vehicle that was not turned. */
export const MIN_GROUND_SLOPE_DEG = 0.25;

interface SlopeEstimate {
  /** What the accelerometer would read with the vehicle on level ground. */
  refGravity: Vector3;
  slopeDeg: number;
}

/**
 * Combines two measurements taken on one spot, facing opposite ways. The half turn mirrors gravity
 * about the vehicle's up axis, so that axis bisects the two measurements.
 */
export function estimateSlope(firstGravity: Vector3, secondGravity: Vector3): SlopeEstimate {
  return {
    refGravity: computeMeanVector([firstGravity, secondGravity]),
    slopeDeg: computeAngleBetweenDeg(firstGravity, secondGravity) / 2,
  };
}
