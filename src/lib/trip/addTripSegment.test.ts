import fc from 'fast-check';

import { createTestFix, type TestFixOptions } from '../../../tests/support/createTestFix';
import { addTripSegment, type Odometer } from './addTripSegment';

function measureDistanceM(fixes: TestFixOptions[]) {
  let odometer: Odometer = { distanceM: 0, lastFix: null };
  for (const fix of fixes) odometer = addTripSegment(odometer, createTestFix(fix), 0);
  return odometer.distanceM;
}

/** One fix a second along 1 km of a bend with a radius of 200 m, with 1 m of position drift. */
function createCrawlFixes(reportedSpeedMps: number | null) {
  return Array.from({ length: 2001 }, (_, timeSec) => ({
    northM: 200 * Math.sin((0.5 * timeSec) / 200) + Math.sin(timeSec / 17),
    eastM: 200 * Math.cos((0.5 * timeSec) / 200) + Math.sin(timeSec / 23),
    speedMps: reportedSpeedMps,
  }));
}

describe('addTripSegment', () => {
  it('measures 1 km crawled at 0.5 m/s within 2%', () => {
    expect(Math.abs(measureDistanceM(createCrawlFixes(0.5)) - 1000)).toBeLessThan(20);
  });

  it.each([0, null])('measures that crawl within 60 m at a reported speed of %s', (speedMps) => {
    expect(Math.abs(measureDistanceM(createCrawlFixes(speedMps)) - 1000)).toBeLessThan(60);
  });

  it('adds under 20 m in ten parked minutes of fixes that wander 5 m', () => {
    const offsetsM = fc.integer({ min: -5, max: 5 });
    const parkedFixes = fc.record({ northM: offsetsM, eastM: offsetsM, speedMps: fc.constant(0) });
    expect(measureDistanceM(fc.sample(parkedFixes, 600))).toBeLessThan(20);
  });

  it('counts a segment only when it is longer than 3 m', () => {
    expect(measureDistanceM([{}, { northM: 2.9 }])).toBe(0);
    expect(measureDistanceM([{}, { northM: 3.1 }])).toBeCloseTo(3.1, 1);
  });

  it.each([25, null])('skips a fix with an accuracy of %s m', (accuracyM) => {
    expect(measureDistanceM([{}, { eastM: 80, accuracyM }, { northM: 10 }])).toBeCloseTo(10, 1);
  });

  it('counts a segment across the antimeridian', () => {
    const fixes = [179.9999, -179.9999].map((lon) => ({ lat: -16.8, lon }));
    expect(measureDistanceM(fixes)).toBeCloseTo(21.3, 1);
  });
});
