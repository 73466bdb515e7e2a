import { createEstimate, getSigma } from './estimate';
import { NOMINAL_STATE } from './filterState';
import { applyMeasurements, isOutlier } from './kalmanUpdate';
import { createGpsSpeedMeasurement } from './speedMeasurements';

function createSpeedEstimate(laggedSpeedMps: number, sigmaMps: number) {
  return createEstimate({ ...NOMINAL_STATE, laggedSpeedMps }, { laggedSpeedMps: sigmaMps });
}

describe('createGpsSpeedMeasurement', () => {
  it.each([2, -2])('takes the sign of a confident estimate of %d m/s', (speedMps) => {
    expect(createGpsSpeedMeasurement(createSpeedEstimate(speedMps, 0.2), 2).value).toBeCloseTo(
      speedMps,
    );
  });

  it('covers both directions at a crawl when the estimate does not know', () => {
    expect(createGpsSpeedMeasurement(createSpeedEstimate(0, 10), 1).sigma).toBeGreaterThan(1);
  });

  it('bounds the speed with a first fix of unknown direction', () => {
    const estimate = createSpeedEstimate(0, 30);
    applyMeasurements(estimate, [createGpsSpeedMeasurement(estimate, 2)]);
    expect(isOutlier(estimate, createGpsSpeedMeasurement(estimate, 10))).toBe(true);
  });

  it('leaves the speed uncertain after repeated fixes of unknown direction', () => {
    const estimate = createSpeedEstimate(0, 1);
    for (const speedMps of [1, 1, 1]) {
      applyMeasurements(estimate, [createGpsSpeedMeasurement(estimate, speedMps)]);
    }
    expect(getSigma(estimate, 'laggedSpeedMps')).toBeGreaterThan(0.7);
  });

  it('takes a road speed as forward, whatever the estimate', () => {
    expect(createGpsSpeedMeasurement(createSpeedEstimate(-12, 0.2), 12).value).toBe(12);
  });
});
