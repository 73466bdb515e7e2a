import { createTestFix } from '../../../tests/support/createTestFix';
import { computeEarthField, createEarthFieldGetter, isFieldPlausible } from './earthField';

const EPOCH_MS = Date.parse('2027-01-09T00:00:00Z');

describe('computeEarthField', () => {
  it.each([
    ['Moab', { lat: 38.57, lon: -109.52 }, 9.5],
    ['Cape Town', { lat: -33.92, lon: 18.42 }, -26.7],
  ])('gives the declination at %s, east positive', (_name, coordinates, expectedDeg) => {
    expect(computeEarthField(coordinates, EPOCH_MS).declinationDeg).toBeCloseTo(expectedDeg, 0);
  });

  it('is continuous across the antimeridian', () => {
    const westField = computeEarthField({ lat: -16.8, lon: 179.999 }, EPOCH_MS);
    const eastField = computeEarthField({ lat: -16.8, lon: -179.999 }, EPOCH_MS);
    expect(eastField.declinationDeg).toBeCloseTo(westField.declinationDeg, 1);
  });
});

describe('createEarthFieldGetter', () => {
  it.each([
    [1900, 0],
    [2100, 2100],
  ])('after a move of %d m returns the field at %d m', (eastM, expectedEastM) => {
    const getEarthField = createEarthFieldGetter();
    getEarthField(createTestFix(), EPOCH_MS);
    expect(getEarthField(createTestFix({ eastM }), EPOCH_MS)).toEqual(
      computeEarthField(createTestFix({ eastM: expectedEastM }), EPOCH_MS),
    );
  });
});

describe('isFieldPlausible', () => {
  it.each([
    [30, false],
    [40, true],
    [60, true],
    [70, false],
  ])('maps %s µT to %s where the Earth’s field is 50 µT', (strengthUt, expectedResult) => {
    const earthField = { declinationDeg: 0, strengthUt: 50 };
    expect(isFieldPlausible([0, strengthUt, 0], earthField)).toBe(expectedResult);
  });

  it.each([
    [10, false],
    [23, true],
    [66, true],
    [100, false],
  ])('maps %s µT to %s without a position', (strengthUt, expectedResult) => {
    expect(isFieldPlausible([0, strengthUt, 0], null)).toBe(expectedResult);
  });
});
