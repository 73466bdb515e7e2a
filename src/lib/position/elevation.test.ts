import { createTestFix, type TestFixOptions } from '../../../tests/support/createTestFix';
import {
  computeElevation,
  computePressureAltitudeM,
  updateBarometerAnchor,
  type BarometerAnchor,
} from './elevation';

const PRESSURE_HPA = 850;

/** Returns the barometric elevation after `fixes` at a constant pressure. */
function computeAnchoredElevationM(...fixes: TestFixOptions[]) {
  let anchor: BarometerAnchor | null = null;
  for (const fix of fixes) anchor = updateBarometerAnchor(anchor, PRESSURE_HPA, createTestFix(fix));
  return computeElevation(anchor, PRESSURE_HPA, null)?.elevationM;
}

describe('computePressureAltitudeM', () => {
  it.each([
    [1074.78, -500],
    [1013.25, 0],
    [898.75, 1000],
    [616.4, 4000],
  ])('maps %s hPa to the %s m of the standard atmosphere', (pressureHpa, expectedM) => {
    expect(computePressureAltitudeM(pressureHpa)).toBeCloseTo(expectedM, 0);
  });
});

describe('updateBarometerAnchor', () => {
  const firstFix = { altitudeM: 1400 };
  const createDriftedFixes = (count: number) => Array(count).fill({ altitudeM: 1431 });

  it('anchors to the first fix with an accuracy under 20 m', () => {
    const fixes = [
      { altitudeM: 1300, accuracyM: 20 },
      { altitudeM: 1350, accuracyM: null },
      { altitudeM: 1400, accuracyM: 19 },
      { altitudeM: 1410, accuracyM: 3 },
    ];
    expect(computeAnchoredElevationM(...fixes)).toBe(1400);
  });

  it('does not anchor to a fix without an altitude', () => {
    expect(computeAnchoredElevationM({ altitudeM: null })).toBeUndefined();
  });

  it('anchors again on the 60th good fix in a row that differs by over 30 m', () => {
    expect(computeAnchoredElevationM(firstFix, ...createDriftedFixes(59))).toBe(1400);
    expect(computeAnchoredElevationM(firstFix, ...createDriftedFixes(60))).toBe(1431);
  });

  it('restarts the count at a fix within 30 m', () => {
    const fixes = [...createDriftedFixes(59), { altitudeM: 1429 }, ...createDriftedFixes(59)];
    expect(computeAnchoredElevationM(firstFix, ...fixes)).toBe(1400);
  });

  it('anchors below sea level', () => {
    expect(computeAnchoredElevationM({ altitudeM: -86 })).toBe(-86);
  });
});

describe('computeElevation', () => {
  it.each([1432, 0, -86])(
    'gives the GPS altitude of %s m until there is an anchor',
    (altitudeM) => {
      const elevation = computeElevation(null, PRESSURE_HPA, createTestFix({ altitudeM }));
      expect(elevation).toEqual({ elevationM: altitudeM, source: 'gps' });
    },
  );

  it('gives null, not 0, for an unknown altitude', () => {
    expect(computeElevation(null, null, createTestFix({ altitudeM: null }))).toBeNull();
  });
});
