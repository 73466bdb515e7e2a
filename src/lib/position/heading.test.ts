import { createTestFix } from '../../../tests/support/createTestFix';
import { computeHeading } from './heading';

const INPUTS = {
  fix: createTestFix({ bearingDeg: 5 }),
  magneticHeadingDeg: 352,
  declinationDeg: 10,
};
const GPS_SETTINGS = { compassSource: 'gps', trueNorth: true } as const;
const MAGNETIC_SETTINGS = { compassSource: 'magnetic', trueNorth: true } as const;

describe('computeHeading', () => {
  it.each([
    ['gps', 'true', 5],
    ['gps', 'magnetic', 355],
    ['magnetic', 'true', 2],
    ['magnetic', 'magnetic', 352],
  ] as const)('refers the %s source to %s north', (source, north, headingDeg) => {
    const settings = { compassSource: source, trueNorth: north === 'true' };
    expect(computeHeading(settings, INPUTS)).toEqual({ headingDeg, source, north });
  });

  it.each([null, 0, 0.5, 1])('gives no GPS bearing at a speed of %s m/s', (speedMps) => {
    expect(
      computeHeading(GPS_SETTINGS, { ...INPUTS, fix: createTestFix({ speedMps }) }),
    ).toBeNull();
  });

  it('gives the GPS bearing just above 1 m/s', () => {
    const fix = createTestFix({ speedMps: 1.01, bearingDeg: 0 });
    expect(computeHeading(GPS_SETTINGS, { ...INPUTS, fix })?.headingDeg).toBe(0);
  });

  it('gives null, not north, for an unknown bearing', () => {
    const fix = createTestFix({ bearingDeg: null });
    expect(computeHeading(GPS_SETTINGS, { ...INPUTS, fix })).toBeNull();
  });

  it('marks the heading as magnetic while the declination is unknown', () => {
    const heading = computeHeading(MAGNETIC_SETTINGS, { ...INPUTS, declinationDeg: null });
    expect(heading).toMatchObject({ headingDeg: 352, north: 'magnetic' });
  });

  it('gives no heading while the compass is off', () => {
    expect(computeHeading({ compassSource: 'off', trueNorth: true }, INPUTS)).toBeNull();
  });

  it('rounds 359.97° to 0°, not 360°', () => {
    const fix = createTestFix({ bearingDeg: 359.97 });
    expect(computeHeading(GPS_SETTINGS, { ...INPUTS, fix })?.headingDeg).toBe(0);
  });
});
