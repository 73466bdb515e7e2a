import type { Point } from '../../utils/geometry';
import type { VehicleSlope } from './levelingReading';

/** The slope that moves the bubble half way to the rim. The scale is finest near level. */
const HALF_TRAVEL_DEG = 1.5;

/**
 * Returns the offset of a spirit level's bubble, as a fraction of its travel, on a vehicle drawn
 * nose up. x points right and y down. The bubble moves to the high side.
 */
export function computeBubbleOffset({ noseUpDeg, leftDownDeg }: VehicleSlope): Point {
  const divisorDeg = Math.hypot(noseUpDeg, leftDownDeg) + HALF_TRAVEL_DEG;
  return { x: leftDownDeg / divisorDeg, y: -noseUpDeg / divisorDeg };
}
