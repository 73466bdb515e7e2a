import { createEstimate } from './estimate';
import { NOMINAL_STATE } from './filterState';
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

  it('takes a road speed as forward, whatever the estimate', () => {
    expect(createGpsSpeedMeasurement(createSpeedEstimate(-12, 0.2), 12).value).toBe(12);
  });
});
