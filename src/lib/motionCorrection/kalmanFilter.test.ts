import { NOMINAL_STATE } from './filterState';
import {
  addCommonError,
  applyMeasurement,
  createEstimate,
  getSigma,
  predictCovariance,
} from './kalmanFilter';

const PARKED_ESTIMATE = createEstimate(NOMINAL_STATE, { forwardMps: 1, leftwardMps: 1 });

function measureForwardSpeed(value: number, estimate = PARKED_ESTIMATE) {
  return applyMeasurement(estimate, { value, sigma: 1, weights: { forwardMps: 1 } });
}

describe('applyMeasurement', () => {
  it('moves halfway to a measurement that is as certain as the estimate', () => {
    expect(measureForwardSpeed(2).estimate.state.forwardMps).toBeCloseTo(1);
  });

  it('halves the variance with a measurement that is as certain as the estimate', () => {
    expect(getSigma(measureForwardSpeed(2).estimate, 'forwardMps')).toBeCloseTo(Math.SQRT1_2);
  });

  it('leaves a field with an independent error unchanged', () => {
    expect(measureForwardSpeed(2).estimate.state.leftwardMps).toBe(0);
  });

  it('corrects an unmeasured field whose error is correlated with the measured one', () => {
    const certainEstimate = createEstimate(NOMINAL_STATE, {});
    const estimate = addCommonError(certainEstimate, { forwardMps: 1, upwardMps: -3 });
    expect(measureForwardSpeed(2, estimate).estimate.state.upwardMps).toBeCloseTo(-3);
  });

  it.each([
    [4, false],
    [5, true],
  ])('reports an innovation of %d with a variance of 2 as an outlier: %s', (value, expected) => {
    expect(measureForwardSpeed(value).isOutlier).toBe(expected);
  });

  it('does not modify the estimate that it is given', () => {
    const estimate = createEstimate(NOMINAL_STATE, { forwardMps: 1 });
    measureForwardSpeed(2, estimate);
    expect([estimate.state.forwardMps, getSigma(estimate, 'forwardMps')]).toEqual([0, 1]);
  });
});

describe('predictCovariance', () => {
  it('passes uncertainty through the model', () => {
    const estimate = predictCovariance(
      PARKED_ESTIMATE,
      (state) => ({ ...state, upwardMps: 3 * state.forwardMps + 4 * state.leftwardMps }),
      () => 0,
    );
    expect(getSigma(estimate, 'upwardMps')).toBeCloseTo(5);
  });

  it('adds the noise variance', () => {
    const estimate = predictCovariance(
      PARKED_ESTIMATE,
      (state) => state,
      () => 3,
    );
    expect(getSigma(estimate, 'forwardMps')).toBeCloseTo(2);
  });
});
