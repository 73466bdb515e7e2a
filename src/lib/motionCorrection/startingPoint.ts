import { computeAngleBetweenDeg, isFiniteVector } from '../../utils/vectors';
import { getUpVector } from './filterState';
import type { NewestSamples } from './sampleTiming';
import {
  MIN_CORNERING_SPEED_MPS,
  SPEED_TIMEOUT_SEC,
  type StartingPoint,
  type TiltFilter,
} from './tiltFilter';

/** No bend misleads the fused attitude by more than this. */
const MAX_FUSED_ERROR_DEG = 20;

export interface SpeedSample {
  speedMps: number;
  timestampSec: number;
}

/**
 * A new filter starts from the fused attitude and an unknown speed. On a restart while driving
 * forward, the newest GPS speed and the up vector of the `previous` filter are better guesses.
 */
export function chooseStartingPoint(
  { accelerometer, fusedUp }: NewestSamples,
  speed: SpeedSample | null,
  previous: TiltFilter | null,
): StartingPoint {
  const isDrivingForward =
    speed !== null &&
    speed.speedMps >= MIN_CORNERING_SPEED_MPS &&
    Math.abs(accelerometer.timestampSec - speed.timestampSec) <= SPEED_TIMEOUT_SEC &&
    previous !== null &&
    previous.confirmedSpeed.forwardMps > 0;
  if (!isDrivingForward) return { up: fusedUp.vector, forwardMps: null };

  const previousUp = getUpVector(previous.estimate.state);
  const isPlausible =
    isFiniteVector(previousUp) &&
    computeAngleBetweenDeg(previousUp, fusedUp.vector) <= MAX_FUSED_ERROR_DEG;
  return { up: isPlausible ? previousUp : fusedUp.vector, forwardMps: speed.speedMps };
}
