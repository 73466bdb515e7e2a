import type { Matrix } from 'ml-matrix';

import { addOuterProduct, type Estimate } from './estimate';
import { STATE_NAMES, type StateName, type StateValues } from './filterState';

/** Noise alone puts 1 measurement in 370 beyond this many standard deviations. */
const OUTLIER_SIGMA_COUNT = 3;

export interface Measurement {
  value: number;
  /** The standard deviation of the error of `value`. */
  sigma: number;
  /** H: what is measured, as a weighted sum of state fields. */
  weights: StateValues;
}

/** Returns whether `measurement` is further from the estimate than both uncertainties explain. */
export function isOutlier(estimate: Estimate, measurement: Measurement): boolean {
  const { innovation, variance } = computeInnovation(estimate, measurement);
  return Math.abs(innovation) > OUTLIER_SIGMA_COUNT * Math.sqrt(variance);
}

/** Applies all of `measurements`, or none if one is an outlier. */
export function applyMeasurements(estimate: Estimate, measurements: readonly Measurement[]): void {
  if (measurements.some((measurement) => isOutlier(estimate, measurement))) return;
  for (const measurement of measurements) applyMeasurement(estimate, measurement);
}

/**
 * The update step. Each field moves by its gain K times the innovation. The gain is large where the
 * field's error explains the innovation well.
 */
function applyMeasurement(estimate: Estimate, measurement: Measurement): void {
  const { innovation, variance } = computeInnovation(estimate, measurement);
  const terms = listTerms(measurement.weights);
  const gains = STATE_NAMES.map((name, index) => {
    const gain = computeCrossCovariance(estimate.covariance, index, terms) / variance; // P·Hᵀ / S
    estimate.state[name] += gain * innovation;
    return gain;
  });
  addOuterProduct(estimate.covariance, gains, -variance); // P = P − K·S·Kᵀ
}

/** One non-zero element of H. A measurement has few of them, so the others are never visited. */
interface Term {
  name: StateName;
  index: number;
  weight: number;
}

function listTerms(weights: StateValues): Term[] {
  return (Object.keys(weights) as StateName[]).map((name) => ({
    name,
    index: STATE_NAMES.indexOf(name),
    weight: weights[name] ?? 0,
  }));
}

/** The innovation is the measured value minus the predicted one. Its variance is S = H·P·Hᵀ + R. */
function computeInnovation(
  { state, covariance }: Estimate,
  { value, sigma, weights }: Measurement,
): { innovation: number; variance: number } {
  const terms = listTerms(weights);
  let innovation = value;
  let variance = sigma ** 2;
  for (const { name, index, weight } of terms) {
    innovation -= weight * state[name];
    variance += weight * computeCrossCovariance(covariance, index, terms);
  }
  return { innovation, variance };
}

/** Returns one element of P·Hᵀ: how the error of a field varies with that of the measured sum. */
function computeCrossCovariance(covariance: Matrix, fieldIndex: number, terms: Term[]): number {
  return terms.reduce(
    (sum, { index, weight }) => sum + weight * covariance.get(fieldIndex, index),
    0,
  );
}
