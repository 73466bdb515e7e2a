import { addCommonError, getSigma, type Estimate } from './kalmanFilter';
import { MIN_MOVING_SPEED_MPS } from './speedMeasurements';

/** Drivers turn a phone by up to about this much to face them. */
const UNKNOWN_MOUNT_YAW_SIGMA_DEG = 30;

/** An error of this size moves the roll reading by 0.6° on a 25° climb. */
const CONVERGED_SIGMA_DEG = 1.3;
/** At this distance from the estimate, the stored angle is as likely wrong as right. */
const EVEN_ODDS_SIGMA_COUNT = 2.5;
/** A linearised filter understates a wide uncertainty: at this sigma, the true one is twice it. */
const UNDERSTATED_SIGMA_DEG = 4;

/** The mount angle is a constant of the filter until it is given an uncertainty. */
export function isEstimatingMountYaw(estimate: Estimate): boolean {
  return getSigma(estimate, 'mountYawDeg') > 0;
}

/** Lets the filter change the mount angle, from the first time that GPS shows movement. */
export function releaseMountYaw(estimate: Estimate, speedMps: number): Estimate {
  if (isEstimatingMountYaw(estimate) || speedMps < MIN_MOVING_SPEED_MPS) return estimate;
  return addCommonError(estimate, { mountYawDeg: UNKNOWN_MOUNT_YAW_SIGMA_DEG });
}

export function getConvergedMountYawDeg(estimate: Estimate): number | null {
  const hasConverged =
    isEstimatingMountYaw(estimate) && getSigma(estimate, 'mountYawDeg') < CONVERGED_SIGMA_DEG;
  return hasConverged ? estimate.state.mountYawDeg : null;
}

/**
 * Returns the mount angle to show readings with. The stored angle is usually right and an early
 * estimate wanders, so the estimate takes over only as it proves the stored angle wrong.
 */
export function blendMountYawDeg(estimate: Estimate, storedYawDeg: number): number {
  if (!isEstimatingMountYaw(estimate)) return storedYawDeg;
  const changeDeg = estimate.state.mountYawDeg - storedYawDeg;
  const sigmaDeg = getSigma(estimate, 'mountYawDeg');
  const sigmaCount = changeDeg / (sigmaDeg * (1 + sigmaDeg / UNDERSTATED_SIGMA_DEG));
  const storedYawOdds = Math.exp((EVEN_ODDS_SIGMA_COUNT ** 2 - sigmaCount ** 2) / 2);
  return storedYawDeg + changeDeg / (1 + storedYawOdds);
}
