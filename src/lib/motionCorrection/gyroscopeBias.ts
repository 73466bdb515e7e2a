// The filter first assumes a small gyroscope bias: without GPS, nothing else tells a bias from a
// slow change of speed. These checks drop that assumption for a gyroscope that contradicts it.
import type { Vector3 } from '../../services/types';
import { computeDotProduct, normalizeVector, subtractVectors } from '../../utils/vectors';
import { addIndependentErrors, getSigma, type Estimate } from './estimate';
import { getGyroscopeBias } from './filterState';
import { INITIAL_GYROSCOPE_BIAS_SIGMA_RAD_PER_SEC } from './initialUncertainty';
import { isOutlier } from './kalmanUpdate';
import type { TiltFilter } from './tiltFilter';

/** A cheap phone leaves a bias of about 0.5°/s. */
const LARGE_BIAS_SIGMA_RAD_PER_SEC = 0.008;
/** By the time a large bias is detected, it has moved the tilt by about 1°. */
const TILT_ERROR_SIGMA_RAD = 0.02;
/** That tilt error has built up about this much false velocity. */
const VELOCITY_ERROR_SIGMA_MPS = 0.5;
/** The noise of the gyroscope's mean over a 2 s standstill with the engine idling: 0.04°/s. */
const MEAN_RATE_SIGMA_RAD_PER_SEC = 0.0007;
/** An early estimate above 0.23°/s indicates a large bias. Vibration alone can cause half of that. */
const MAX_EARLY_BIAS_RAD_PER_SEC = 0.004;
/** The estimate counts as early until measurements have halved its uncertainty. */
const MIN_EARLY_SIGMA_RAD_PER_SEC = INITIAL_GYROSCOPE_BIAS_SIGMA_RAD_PER_SEC / 2;

/** Returns whether the gyroscope's mean at a standstill is far from the estimated bias. */
export function contradictsGyroscopeBias(estimate: Estimate, meanRate: Vector3): boolean {
  const errorAxis = normalizeVector(subtractVectors(meanRate, getGyroscopeBias(estimate.state)));
  const [gyroscopeBiasX, gyroscopeBiasY, gyroscopeBiasZ] = errorAxis;
  return isOutlier(estimate, {
    value: computeDotProduct(meanRate, errorAxis),
    sigma: MEAN_RATE_SIGMA_RAD_PER_SEC,
    weights: { gyroscopeBiasX, gyroscopeBiasY, gyroscopeBiasZ },
  });
}

/** Detects a large bias in a filter that started while driving and has seen no standstill. */
export function hasLargeEarlyBias(estimate: Estimate): boolean {
  return (
    getSigma(estimate, 'gyroscopeBiasX') > MIN_EARLY_SIGMA_RAD_PER_SEC &&
    Math.hypot(...getGyroscopeBias(estimate.state)) > MAX_EARLY_BIAS_RAD_PER_SEC
  );
}

/**
 * Makes the bias and its effects uncertain, so that the next measurements correct them. It does not
 * set the bias: a steady rate can also be real, as on levelling jacks.
 */
export function allowLargeGyroscopeBias(filter: TiltFilter): void {
  filter.hasLargeGyroscopeBias = true;
  addIndependentErrors(filter.estimate, {
    upX: TILT_ERROR_SIGMA_RAD,
    upY: TILT_ERROR_SIGMA_RAD,
    upZ: TILT_ERROR_SIGMA_RAD,
    forwardMps: VELOCITY_ERROR_SIGMA_MPS,
    leftwardMps: VELOCITY_ERROR_SIGMA_MPS,
    gyroscopeBiasX: LARGE_BIAS_SIGMA_RAD_PER_SEC,
    gyroscopeBiasY: LARGE_BIAS_SIGMA_RAD_PER_SEC,
    gyroscopeBiasZ: LARGE_BIAS_SIGMA_RAD_PER_SEC,
  });
}
