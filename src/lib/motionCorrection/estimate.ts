import { Matrix } from 'ml-matrix';

import { STATE_NAMES, type FilterState, type StateName, type StateValues } from './filterState';

/** The steps modify an estimate in place: copying `covariance` costs more than their arithmetic. */
export interface Estimate {
  readonly state: FilterState;
  /** P: the variance of each field's error on the diagonal, and how the errors vary together. */
  readonly covariance: Matrix;
}

export function createEstimate(state: FilterState, sigmas: StateValues): Estimate {
  return { state: { ...state }, covariance: createDiagonalCovariance(sigmas) };
}

export function getSigma({ covariance }: Estimate, name: StateName): number {
  const index = STATE_NAMES.indexOf(name);
  return Math.sqrt(covariance.get(index, index));
}

/** Adds a separate unknown error to each field of `sigmas`. */
export function addIndependentErrors({ covariance }: Estimate, sigmas: StateValues): void {
  covariance.add(createDiagonalCovariance(sigmas));
}

/** Adds one unknown error, which moves each field of `sigmas` by its value, all together. */
export function addCommonError({ covariance }: Estimate, sigmas: StateValues): void {
  addOuterProduct(covariance, toStateVector(sigmas), 1);
}

/** Adds `factor`·`vector`·`vector`ᵀ to a symmetric `matrix`. ml-matrix cannot do this in place. */
export function addOuterProduct(matrix: Matrix, vector: readonly number[], factor: number): void {
  vector.forEach((rowValue, row) => {
    const rowFactor = factor * rowValue;
    for (let column = 0; column <= row; column++) {
      const sum = matrix.get(row, column) + rowFactor * (vector[column] ?? 0);
      matrix.set(row, column, sum).set(column, row, sum);
    }
  });
}

function createDiagonalCovariance(sigmas: StateValues): Matrix {
  return Matrix.diag(toStateVector(sigmas).map((sigma) => sigma ** 2));
}

function toStateVector(values: StateValues): number[] {
  return STATE_NAMES.map((name) => values[name] ?? 0);
}
