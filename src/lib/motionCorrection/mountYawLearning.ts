import { addCommonError, getSigma, type Estimate } from './estimate';
import { MIN_MOVING_SPEED_MPS } from './speedMeasurements';

/** Drivers turn a phone by up to about this much to face them. */
const UNKNOWN_SIGMA_DEG = 30;
/** An error of this size moves the roll reading by 0.6° on a 25° climb. */
const CONVERGED_SIGMA_DEG = 1.3;
/** A pass that ends this close to the assumed angle confirms it. */
const MAX_CONFIRMING_CHANGE_DEG = 3;
/** A pass that has moved the angle a long way can end this far off, so another pass follows. */
const UNCONFIRMED_SIGMA_DEG = 5;
/** At this distance from the estimate, the assumed angle is as likely wrong as right. */
const EVEN_ODDS_SIGMA_COUNT = 2.5;
/** A linearised filter understates a wide uncertainty: at this sigma, the true one is twice it. */
const UNDERSTATED_SIGMA_DEG = 4;

export interface MountYaw {
  /** The calibration's angle, or the result of the last pass of learning. */
  assumedDeg: number;
  status: 'fixed' | 'learning' | 'learned';
}

/** The mount yaw is a constant of the filter until it is given an uncertainty. */
export function isEstimatingMountYaw(estimate: Estimate): boolean {
  return getSigma(estimate, 'mountYawDeg') > 0;
}

/**
 * Runs on each GPS fix. A pass starts when the angle is given an uncertainty, and ends when the
 * filter has reduced it. The angle is learned once a pass confirms the angle that it started from.
 */
export function advanceMountYawLearning(
  mountYaw: MountYaw,
  estimate: Estimate,
  speedMps: number,
): MountYaw {
  if (mountYaw.status !== 'learning' || speedMps < MIN_MOVING_SPEED_MPS) return mountYaw;
  if (!isEstimatingMountYaw(estimate)) addCommonError(estimate, { mountYawDeg: UNKNOWN_SIGMA_DEG });
  if (getSigma(estimate, 'mountYawDeg') >= CONVERGED_SIGMA_DEG) return mountYaw;

  const assumedDeg = estimate.state.mountYawDeg;
  if (Math.abs(assumedDeg - mountYaw.assumedDeg) <= MAX_CONFIRMING_CHANGE_DEG) {
    return { assumedDeg, status: 'learned' };
  }
  addCommonError(estimate, { mountYawDeg: UNCONFIRMED_SIGMA_DEG });
  return { assumedDeg, status: 'learning' };
}

/**
 * Returns the mount yaw to show readings with. The assumed angle is usually right and an early
 * estimate wanders, so the estimate takes over only as it proves `assumedDeg` wrong.
 */
export function blendMountYawDeg(estimate: Estimate, assumedDeg: number): number {
  if (!isEstimatingMountYaw(estimate)) return assumedDeg;
  const changeDeg = estimate.state.mountYawDeg - assumedDeg;
  const sigmaDeg = getSigma(estimate, 'mountYawDeg');
  const sigmaCount = changeDeg / (sigmaDeg * (1 + sigmaDeg / UNDERSTATED_SIGMA_DEG));
  const assumedAngleOdds = Math.exp((EVEN_ODDS_SIGMA_COUNT ** 2 - sigmaCount ** 2) / 2);
  return assumedDeg + changeDeg / (1 + assumedAngleOdds);
}
