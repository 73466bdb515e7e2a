import { vec3 } from 'gl-matrix';

import type { Vector3 } from '../../services/types';
import { toRadians } from '../../utils/math';
import { normalizeVector } from '../../utils/vectors';
import type { FilterState } from './filterState';
import type { Measurement } from './kalmanUpdate';
import { isManeuvering, MIN_MANEUVER_MPS2 } from './motionModel';
import { computeWindowMean, type SensorWindows } from './sensorWindow';

/** Even on a motorway, the body rocks faster than this several times in `MIN_STANDSTILL_SEC`. */
const MAX_RATE_CHANGE_RAD_PER_SEC = toRadians(0.4);
/** A steady rate above this is a turn, and not the bias of a gyroscope. */
const MAX_BIAS_RAD_PER_SEC = toRadians(2);
export const MIN_STANDSTILL_SEC = 2;
/** The direction of one window's mean force with the engine idling: about 1°. */
const GRAVITY_DIRECTION_SIGMA_RAD = 0.015;

/** A period in which the readings of both sensors have been steady. */
export interface Standstill {
  durationSec: number;
  meanAngularVelocity: [...Vector3];
  meanSpecificForce: [...Vector3];
}

/**
 * Returns `standstill` extended by the windows, a new standstill, or null while the phone moves.
 * Readings are compared with their own means, so an unknown gyroscope bias does not end it.
 */
export function advanceStandstill(
  standstill: Standstill | null,
  state: FilterState,
  { accelerometer, gyroscope }: SensorWindows,
): Standstill | null {
  const newest: Standstill = {
    durationSec: accelerometer.durationSec,
    meanAngularVelocity: [...computeWindowMean(gyroscope)],
    meanSpecificForce: [...accelerometer.smoothed],
  };
  if (vec3.length(newest.meanAngularVelocity) > MAX_BIAS_RAD_PER_SEC) return null;
  if (standstill && areReadingsSteady(standstill, newest)) {
    extendStandstill(standstill, newest);
    return standstill;
  }
  // Constant braking gives steady readings too, so a standstill cannot begin in a manoeuvre.
  return isManeuvering(state, accelerometer.smoothed) ? null : newest;
}

/** At a standstill the accelerometer reads gravity alone, so it measures the up vector directly. */
export function createStandstillMeasurements(specificForce: Vector3): Measurement[] {
  const [x, y] = normalizeVector(specificForce);
  return [
    { value: x, sigma: GRAVITY_DIRECTION_SIGMA_RAD, weights: { upX: 1 } },
    { value: y, sigma: GRAVITY_DIRECTION_SIGMA_RAD, weights: { upY: 1 } },
  ];
}

function areReadingsSteady(earlier: Standstill, later: Standstill): boolean {
  const rateChange = vec3.distance(earlier.meanAngularVelocity, later.meanAngularVelocity);
  const forceChangeMps2 = vec3.distance(earlier.meanSpecificForce, later.meanSpecificForce);
  return rateChange < MAX_RATE_CHANGE_RAD_PER_SEC && forceChangeMps2 < MIN_MANEUVER_MPS2;
}

function extendStandstill(standstill: Standstill, later: Standstill): void {
  const { meanAngularVelocity, meanSpecificForce } = standstill;
  standstill.durationSec += later.durationSec;
  const weight = later.durationSec / standstill.durationSec;
  vec3.lerp(meanAngularVelocity, meanAngularVelocity, later.meanAngularVelocity, weight);
  vec3.lerp(meanSpecificForce, meanSpecificForce, later.meanSpecificForce, weight);
}
