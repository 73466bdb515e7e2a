import { Matrix } from 'ml-matrix';

import type { Estimate } from './estimate';
import { DYNAMIC_STATE_NAMES, STATE_NAMES, type FilterState, type StateName } from './filterState';

/** Far below the uncertainty of any field, and far above the rounding error of a double. */
const DIFFERENTIATION_STEP = 1e-6;

/**
 * Returns Fᵀ: how each dynamic field (column) after `advanceState` depends on each field (row)
 * before it. It differentiates numerically, so the motion model needs no hand-written derivatives.
 */
export function computeGradients(
  state: FilterState,
  advanceState: (state: FilterState) => void,
): Matrix {
  const baseline = { ...state };
  advanceState(baseline);
  const gradients = new Matrix(STATE_NAMES.length, DYNAMIC_STATE_NAMES.length);
  STATE_NAMES.forEach((input, row) => {
    const perturbed = { ...state };
    perturbed[input] += DIFFERENTIATION_STEP;
    advanceState(perturbed);
    DYNAMIC_STATE_NAMES.forEach((output, column) => {
      gradients.set(row, column, (perturbed[output] - baseline[output]) / DIFFERENTIATION_STEP);
    });
  });
  return gradients;
}

/**
 * The predict step, P = F·P·Fᵀ + Q. The errors of the state pass through the motion model, whose
 * `gradients` are Fᵀ, and each field gains the variance Q of `getNoiseVariance`.
 */
export function predictCovariance(
  { covariance }: Estimate,
  gradients: Matrix,
  getNoiseVariance: (name: StateName) => number,
): void {
  // The model changes only the dynamic fields, so only their rows and columns of P change.
  const dynamicRows = gradients.transposeMultiply(covariance); // F·P
  const dynamicColumns = dynamicRows.transpose(); // P·Fᵀ
  covariance
    .setSubMatrix(dynamicRows, 0, 0)
    .setSubMatrix(dynamicColumns, 0, 0)
    .setSubMatrix(gradients.transposeMultiply(dynamicColumns), 0, 0);
  STATE_NAMES.forEach((name, index) => {
    covariance.set(index, index, covariance.get(index, index) + getNoiseVariance(name));
  });
}
