import type { Vector3 } from '../../services/types';
import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import { computeAngleBetweenDeg } from '../../utils/vectors';
import { TILT_STEP_MS } from '../tilt/tiltState';
import { computeReclineDeg, MIN_UNAMBIGUOUS_TILT_DEG, TURN_TOLERANCE_DEG } from './cradleTurn';
import type { MountFrame } from './mountFrame';

/** During a rollover, the accelerometer can read upright for a few steps. */
const MIN_UPRIGHT_DURATION_MS = 500;
/** A hand turns the phone through the range of sideways leans in less time. */
const MAX_TURN_LEAN_DURATION_MS = 2000;
const MIN_IMPACT_MPS2 = 1.8 * STANDARD_GRAVITY_MPS2;
/** A vehicle takes 100 ms or more to stop on the ground. A cradle's detent takes one sample. */
const MIN_IMPACT_SAMPLE_COUNT = 3;
/** A cradle turns about the screen's normal, which leaves the recline as it was. */
const MAX_RECLINE_CHANGE_DEG = 10;

const MIN_DRIVING_SPEED_MPS = 1.5;
/** From one fix to the next, 1 s later. A vehicle that slides on its side loses more speed. */
const MAX_DRIVING_SPEED_LOSS_MPS = 1.5;
/** Longer than a receiver extrapolates its speed after a sudden stop. */
const MIN_DRIVING_FIX_COUNT = 5;

/** What has happened since the phone was last upright. */
interface RolloverEvidence {
  /** Up in device axes at that time. Null if the phone has not been upright since launch. */
  uprightUp: Vector3 | null;
  /** The length of the current run of upright readings. */
  uprightDurationMs: number;
  leanDurationMs: number;
  /** Consecutive samples over `MIN_IMPACT_MPS2`. It stays at `MIN_IMPACT_SAMPLE_COUNT`. */
  impactSampleCount: number;
  /** Consecutive fixes of steady driving since the phone left the range of leans. */
  drivingFixCount: number;
}

export const NO_EVIDENCE: RolloverEvidence = {
  uprightUp: null,
  uprightDurationMs: 0,
  leanDurationMs: 0,
  impactSampleCount: 0,
  drivingFixCount: 0,
};

function classifyAttitude(up: Vector3, frame: MountFrame): 'upright' | 'leaning' | 'overturned' {
  if (computeAngleBetweenDeg(up, frame.up) >= MIN_UNAMBIGUOUS_TILT_DEG) return 'overturned';
  const sidewaysLeanDeg = Math.abs(90 - computeAngleBetweenDeg(up, frame.left));
  return sidewaysLeanDeg > TURN_TOLERANCE_DEG ? 'leaning' : 'upright';
}

/** Adds one reading. */
export function addUpVector(
  evidence: RolloverEvidence,
  up: Vector3,
  frame: MountFrame,
): RolloverEvidence {
  const attitude = classifyAttitude(up, frame);
  const uprightDurationMs = attitude === 'upright' ? evidence.uprightDurationMs + TILT_STEP_MS : 0;
  if (uprightDurationMs >= MIN_UPRIGHT_DURATION_MS) {
    return { ...NO_EVIDENCE, uprightUp: up, uprightDurationMs };
  }
  return {
    ...evidence,
    uprightDurationMs,
    leanDurationMs: evidence.leanDurationMs + (attitude === 'leaning' ? TILT_STEP_MS : 0),
    drivingFixCount: attitude === 'overturned' ? evidence.drivingFixCount : 0,
  };
}

export function addSpecificForce(
  evidence: RolloverEvidence,
  specificForce: Vector3,
): RolloverEvidence {
  if (hasImpact(evidence)) return evidence;
  const isImpactSample = Math.hypot(...specificForce) >= MIN_IMPACT_MPS2;
  return { ...evidence, impactSampleCount: isImpactSample ? evidence.impactSampleCount + 1 : 0 };
}

export function addFixSpeed(
  evidence: RolloverEvidence,
  speedMps: number | null,
  previousSpeedMps: number | null,
): RolloverEvidence {
  const isDriving =
    speedMps !== null &&
    speedMps >= MIN_DRIVING_SPEED_MPS &&
    (previousSpeedMps ?? speedMps) - speedMps <= MAX_DRIVING_SPEED_LOSS_MPS;
  return { ...evidence, drivingFixCount: isDriving ? evidence.drivingFixCount + 1 : 0 };
}

function hasImpact({ impactSampleCount }: RolloverEvidence): boolean {
  return impactSampleCount >= MIN_IMPACT_SAMPLE_COUNT;
}

function hasOtherRecline(up: Vector3, otherUp: Vector3): boolean {
  return Math.abs(computeReclineDeg(up) - computeReclineDeg(otherUp)) > MAX_RECLINE_CHANGE_DEG;
}

/**
 * Returns whether the vehicle, and not only the phone, may have turned to `up`. `refGravity` is that
 * of the stored calibration, or null without one.
 */
export function suggestsRollover(
  evidence: RolloverEvidence,
  up: Vector3,
  refGravity: Vector3 | null,
): boolean {
  if (evidence.drivingFixCount >= MIN_DRIVING_FIX_COUNT) return false;
  // A phone that goes from the hand into its cradle changes its recline too, to the calibrated one.
  const hasTurnedOffAxis = [evidence.uprightUp, refGravity].every(
    (otherUp) => otherUp !== null && hasOtherRecline(up, otherUp),
  );
  return (
    evidence.leanDurationMs > MAX_TURN_LEAN_DURATION_MS || hasImpact(evidence) || hasTurnedOffAxis
  );
}
