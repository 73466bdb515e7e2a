import { addCommonError, createEstimate, getSigma } from './estimate';
import { NOMINAL_STATE } from './filterState';
import { applyMeasurements, isOutlier } from './kalmanUpdate';

function createParkedEstimate() {
  return createEstimate(NOMINAL_STATE, { forwardMps: 1, leftwardMps: 1 });
}

function createSpeedMeasurement(value: number) {
  return { value, sigma: 1, weights: { forwardMps: 1 } };
}

function measureForwardSpeeds(values: number[], estimate = createParkedEstimate()) {
  applyMeasurements(estimate, values.map(createSpeedMeasurement));
  return estimate;
}

describe('applyMeasurements', () => {
  it('moves halfway to a measurement that is as certain as the estimate', () => {
    expect(measureForwardSpeeds([2]).state.forwardMps).toBeCloseTo(1);
  });

  it('halves the variance with a measurement that is as certain as the estimate', () => {
    expect(getSigma(measureForwardSpeeds([2]), 'forwardMps')).toBeCloseTo(Math.SQRT1_2);
  });

  it('leaves a field with an independent error unchanged', () => {
    expect(measureForwardSpeeds([2]).state.leftwardMps).toBe(0);
  });

  it('corrects an unmeasured field whose error is correlated with the measured one', () => {
    const estimate = createEstimate(NOMINAL_STATE, {});
    addCommonError(estimate, { forwardMps: 1, upwardMps: -3 });
    expect(measureForwardSpeeds([2], estimate).state.upwardMps).toBeCloseTo(-3);
  });

  it('applies no measurement if one is an outlier', () => {
    expect(measureForwardSpeeds([2, 5])).toEqual(createParkedEstimate());
  });
});

describe('isOutlier', () => {
  it.each([
    [4, false],
    [5, true],
  ])('reports an innovation of %d with a variance of 2 as an outlier: %s', (value, expected) => {
    expect(isOutlier(createParkedEstimate(), createSpeedMeasurement(value))).toBe(expected);
  });
});
