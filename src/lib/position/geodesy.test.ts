import { computeDistanceM } from './geodesy';

describe('computeDistanceM', () => {
  it('measures 111,319 m for one degree of the equator', () => {
    expect(computeDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 })).toBeCloseTo(111_319.5, 0);
  });

  it('does not round a short distance to whole metres', () => {
    expect(computeDistanceM({ lat: 60, lon: 10 }, { lat: 60, lon: 10.00001 })).toBeCloseTo(
      0.557,
      2,
    );
  });

  it('takes the short way across the antimeridian', () => {
    const distanceM = computeDistanceM({ lat: 0, lon: 179.9999 }, { lat: 0, lon: -179.9999 });
    expect(distanceM).toBeCloseTo(22.26, 1);
  });
});
