import { createEstimate, getSigma } from './estimate';
import { NOMINAL_STATE } from './filterState';
import { computeGradients, predictCovariance } from './kalmanPredict';

describe('predictCovariance', () => {
  it('passes uncertainty through the model', () => {
    const estimate = createEstimate(NOMINAL_STATE, { forwardMps: 1, leftwardMps: 1 });
    const gradients = computeGradients(estimate.state, (state) => {
      state.upwardMps = 3 * state.forwardMps + 4 * state.leftwardMps;
    });
    predictCovariance(estimate, gradients, () => 0);
    expect(getSigma(estimate, 'upwardMps')).toBeCloseTo(5);
  });

  it('accumulates the error of a constant field linearly', () => {
    const estimate = createEstimate(NOMINAL_STATE, { accelerometerBiasMps2: 1 });
    const gradients = computeGradients(estimate.state, (state) => {
      state.upwardMps -= state.accelerometerBiasMps2;
    });
    predictCovariance(estimate, gradients, () => 0);
    predictCovariance(estimate, gradients, () => 0);
    expect(getSigma(estimate, 'upwardMps')).toBeCloseTo(2);
  });

  it('adds the noise variance', () => {
    const estimate = createEstimate(NOMINAL_STATE, { forwardMps: 1 });
    const gradients = computeGradients(estimate.state, () => undefined);
    predictCovariance(estimate, gradients, () => 3);
    expect(getSigma(estimate, 'forwardMps')).toBeCloseTo(2);
  });
});
