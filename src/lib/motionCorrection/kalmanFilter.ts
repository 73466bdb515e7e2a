import { Matrix } from 'ml-matrix';

import { STATE_NAMES, type FilterState, type StateName, type StateValues } from './filterState';

/** Far below the uncertainty of any field, and far above the rounding error of a double. */
const DIFFERENTIATION_STEP = 1e-6;
/** Noise alone puts 1 measurement in 370 beyond this many standard deviations. */
const OUTLIER_SIGMA_COUNT = 3;

export interface Estimate {
  state: FilterState;
  /** P: the variance of each field's error on the diagonal, and how the errors vary together. */
  covariance: Matrix;
}

export interface Measurement {
  value: number;
  /** The standard deviation of the error of `value`. */
  sigma: number;
  /** H: what is measured, as a weighted sum of state fields. */
  weights: StateValues;
}

interface UpdateResult {
  estimate: Estimate;
  /** Whether the measurement is an outlier. The caller then discards `estimate`. */
  isOutlier: boolean;
}

export function createEstimate(state: FilterState, sigmas: StateValues): Estimate {
  const covariance = Matrix.diag(STATE_NAMES.map((name) => (sigmas[name] ?? 0) ** 2));
  return { state, covariance };
}

export function getSigma({ covariance }: Estimate, name: StateName): number {
  const index = STATE_NAMES.indexOf(name);
  return Math.sqrt(covariance.get(index, index));
}

/** Adds one unknown error, which moves each field of `sigmas` by its value, all together. */
export function addCommonError({ state, covariance }: Estimate, sigmas: StateValues): Estimate {
  return { state, covariance: toColumnVector(sigmas).mmulByTranspose().add(covariance) };
}

/**
 * The predict step, P = F·P·Fᵀ + Q. The errors of the state pass through `advanceState`, whose
 * Jacobian is F, and each field gains the variance Q of `getNoiseVariance`.
 */
export function predictCovariance(
  { state, covariance }: Estimate,
  advanceState: (state: FilterState) => FilterState,
  getNoiseVariance: (name: StateName) => number,
): Estimate {
  // F is mostly zeros, which transposeMultiply skips. P is symmetric, so P·Fᵀ = (F·P)ᵀ.
  const gradients = computeStateGradients(state, advanceState); // Fᵀ
  const predicted = gradients.transposeMultiply(
    gradients.transposeMultiply(covariance).transpose(),
  );
  STATE_NAMES.forEach((name, index) => {
    predicted.set(index, index, predicted.get(index, index) + getNoiseVariance(name));
  });
  return { state, covariance: predicted };
}

/**
 * The update step. The innovation is the measured value minus the predicted one. Each field moves
 * by its gain K times the innovation; the gain is large where the field's error explains it well.
 */
export function applyMeasurement(
  { state, covariance }: Estimate,
  { value, sigma, weights }: Measurement,
): UpdateResult {
  const weightColumn = toColumnVector(weights); // Hᵀ
  const innovation = value - weightColumn.dot(toColumnVector(state));
  const crossCovariance = weightColumn.transposeMultiply(covariance).transpose(); // P·Hᵀ
  const variance = weightColumn.dot(crossCovariance) + sigma ** 2; // S = H·P·Hᵀ + R

  const updatedState = { ...state };
  STATE_NAMES.forEach((name, index) => {
    const gain = crossCovariance.get(index, 0) / variance; // K = P·Hᵀ / S
    updatedState[name] += gain * innovation;
  });
  const covarianceChange = crossCovariance.mmulByTranspose([-1 / variance]); // −K·H·P
  return {
    estimate: { state: updatedState, covariance: covarianceChange.add(covariance) },
    isOutlier: Math.abs(innovation) > OUTLIER_SIGMA_COUNT * Math.sqrt(variance),
  };
}

/** Differentiates numerically, so that the motion model needs no derivatives written by hand. */
function computeStateGradients(
  state: FilterState,
  advanceState: (state: FilterState) => FilterState,
): Matrix {
  const baseline = advanceState(state);
  const rows = STATE_NAMES.map((input) => {
    const perturbed = advanceState({ ...state, [input]: state[input] + DIFFERENTIATION_STEP });
    return STATE_NAMES.map((name) => (perturbed[name] - baseline[name]) / DIFFERENTIATION_STEP);
  });
  return new Matrix(rows);
}

function toColumnVector(values: StateValues): Matrix {
  return Matrix.columnVector(STATE_NAMES.map((name) => values[name] ?? 0));
}
