import { clampNumber, toRadians } from '../../utils/math';
import { addCommonError, getSigma, type Estimate } from './estimate';
import { LEVER_ARM_LEFTWARD_SIGMA_M } from './initialUncertainty';
import { applyMeasurements, type Measurement } from './kalmanUpdate';

/** Drivers turn a phone by up to about this much to face them. */
const UNKNOWN_SIGMA_DEG = 30;
/** An error of this size moves the roll reading by 0.6° on a 25° climb. */
const CONVERGED_SIGMA_DEG = 1.3;
/** A pass that ends this close to the assumed angle confirms it. */
const MAX_CONFIRMING_CHANGE_DEG = 3;
/** A pass that has moved the angle a long way can end this far off, so another pass follows. */
const UNCONFIRMED_SIGMA_DEG = 5;
/** Side slip on sand can pull an estimate by this many of its sigmas, up to the maximum below. */
const SLIP_ERROR_SIGMA_COUNT = 2;
const MAX_SLIP_ERROR_DEG = 6;
/** Between these distances from the assumed angle, readings change over to the estimate. */
const BLEND_START_SIGMA_COUNT = 1.3;
const BLEND_END_SIGMA_COUNT = 1.9;
/** A slow crawl. The speed that a parked receiver reports is usually lower. */
const MIN_LEARNING_SPEED_MPS = 0.5;
/** A speed estimate nearer to 0 than this may have the wrong sign, which misleads learning. */
const KNOWN_DIRECTION_SIGMA_COUNT = 2;

/** The phone is near the centre line, so the lever arm gives a first, rough forward direction. */
const CENTER_LINE_MEASUREMENT: Measurement = {
  value: 0,
  sigma: LEVER_ARM_LEFTWARD_SIGMA_M,
  weights: { leverArmLeftwardM: 1 },
};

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
  if (mountYaw.status !== 'learning' || speedMps < MIN_LEARNING_SPEED_MPS) return mountYaw;
  if (!isEstimatingMountYaw(estimate)) {
    if (!isTravelDirectionKnown(estimate)) return mountYaw;
    addMountYawError(estimate, UNKNOWN_SIGMA_DEG);
    applyMeasurements(estimate, [CENTER_LINE_MEASUREMENT]);
  }
  if (getSigma(estimate, 'mountYawDeg') >= CONVERGED_SIGMA_DEG) return mountYaw;

  const assumedDeg = estimate.state.mountYawDeg;
  if (Math.abs(assumedDeg - mountYaw.assumedDeg) <= MAX_CONFIRMING_CHANGE_DEG) {
    return { assumedDeg, status: 'learned' };
  }
  addMountYawError(estimate, UNCONFIRMED_SIGMA_DEG);
  return { assumedDeg, status: 'learning' };
}

function isTravelDirectionKnown(estimate: Estimate): boolean {
  const minSpeedMps = KNOWN_DIRECTION_SIGMA_COUNT * getSigma(estimate, 'forwardMps');
  return Math.abs(estimate.state.forwardMps) >= minSpeedMps;
}

/** The lever arm was estimated with the current angle, so it shares the error of that angle. */
function addMountYawError(estimate: Estimate, sigmaDeg: number): void {
  const { leverArmForwardM, leverArmLeftwardM } = estimate.state;
  addCommonError(estimate, {
    mountYawDeg: sigmaDeg,
    leverArmForwardM: -leverArmLeftwardM * toRadians(sigmaDeg),
    leverArmLeftwardM: leverArmForwardM * toRadians(sigmaDeg),
  });
}

/**
 * Returns the mount yaw to show readings with. The assumed angle is usually right and an early
 * estimate wanders, so the estimate takes over only as it proves `assumedDeg` wrong.
 */
export function blendMountYawDeg(estimate: Estimate, assumedDeg: number): number {
  if (!isEstimatingMountYaw(estimate)) return assumedDeg;
  const changeDeg = estimate.state.mountYawDeg - assumedDeg;
  const sigmaDeg = getSigma(estimate, 'mountYawDeg');
  const slipErrorDeg = Math.min(SLIP_ERROR_SIGMA_COUNT * sigmaDeg, MAX_SLIP_ERROR_DEG);
  const sigmaCount = Math.abs(changeDeg) / Math.hypot(sigmaDeg, slipErrorDeg);
  const fraction =
    (sigmaCount - BLEND_START_SIGMA_COUNT) / (BLEND_END_SIGMA_COUNT - BLEND_START_SIGMA_COUNT);
  return assumedDeg + changeDeg * clampNumber(fraction, 0, 1);
}
