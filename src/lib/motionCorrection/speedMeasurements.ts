import { getSigma, type Estimate } from './estimate';
import { applyMountYaw, getUpVector } from './filterState';
import type { Measurement } from './kalmanUpdate';

/** A parked receiver's speed stays below this. */
export const MIN_MOVING_SPEED_MPS = 1;

/** The receiver's noise, and the part of its latency that a first-order lag does not describe. */
const GPS_SPEED_SIGMA_MPS = 0.3;
/** Receivers report any speed below about this one as 0. */
const ZERO_SPEED_SIGMA_MPS = 0.7;
/** Reversing is as likely as going forward at a crawl, and rare above this speed. */
const TYPICAL_REVERSE_SPEED_MPS = 3;
/** 40 km/h, about the top speed of a reverse gear. */
const MAX_REVERSE_SPEED_MPS = 11;
/** Successive fixes repeat a wrong guess of the direction, so about four must count as one. */
const REPEATED_DIRECTION_ERROR_FACTOR = 2;
/** Any fix, even one of unknown direction, leaves the speed more certain than this. */
const MAX_SIGMA_AFTER_FIX_MPS = 3;
/**
 * Without GPS the speed is only known to stay bounded. Applied five times a second, this takes
 * about 20 s to act, so braking passes and a pitch error, whose speed grows without end, does not.
 */
const BOUNDED_SPEED_SIGMA_MPS = 20;

interface GpsSpeedMeasurement extends Measurement {
  /** False while it matters, and is unclear, whether the vehicle is reversing. */
  isDirectionKnown: boolean;
}

/** GPS speed has no sign, so this weighs forward against reverse by their probability. */
export function createGpsSpeedMeasurement(
  estimate: Estimate,
  speedMps: number,
): GpsSpeedMeasurement {
  const { state } = estimate;
  const [pitchSine] = applyMountYaw(getUpVector(state), state.mountYawDeg);
  // On a slope, speed over the map is lower than speed along the ground.
  const slopeSigmaMps = speedMps * pitchSine ** 2;
  const sigmaMps =
    speedMps === 0 ? ZERO_SPEED_SIGMA_MPS : Math.hypot(GPS_SPEED_SIGMA_MPS, slopeSigmaMps);
  const direction = computeExpectedDirection(estimate, speedMps, sigmaMps);
  const directionSigmaMps = speedMps * Math.sqrt(1 - direction ** 2);
  // The first fix counts in full, so that it bounds the speed and a later wrong one is rejected.
  const isFirstFix = getSigma(estimate, 'laggedSpeedMps') > MAX_SIGMA_AFTER_FIX_MPS;
  const directionErrorFactor = isFirstFix ? 1 : REPEATED_DIRECTION_ERROR_FACTOR;
  return {
    value: direction * speedMps,
    sigma: Math.hypot(sigmaMps, directionErrorFactor * directionSigmaMps),
    weights: { laggedSpeedMps: 1 },
    isDirectionKnown: directionSigmaMps < MIN_MOVING_SPEED_MPS,
  };
}

export function createBoundedSpeedMeasurement(cruiseSpeedMps: number): Measurement {
  return {
    value: cruiseSpeedMps,
    sigma: BOUNDED_SPEED_SIGMA_MPS,
    weights: { forwardMps: 1 },
  };
}

/** Returns 1 for certainly forward, −1 for certainly reversing, and 0 for even odds. */
function computeExpectedDirection(estimate: Estimate, speedMps: number, sigmaMps: number): number {
  if (speedMps > MAX_REVERSE_SPEED_MPS) return 1;
  const variance = getSigma(estimate, 'laggedSpeedMps') ** 2 + sigmaMps ** 2;
  const priorLogOdds = (speedMps / TYPICAL_REVERSE_SPEED_MPS) ** 2;
  const logLikelihoodRatio = (2 * speedMps * estimate.state.laggedSpeedMps) / variance;
  return Math.tanh((priorLogOdds + logLikelihoodRatio) / 2);
}
