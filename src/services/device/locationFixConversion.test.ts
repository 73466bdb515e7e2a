import { convertAndroidCoords, convertIosCoords } from './locationFixConversion';

const COORDS = {
  latitude: 38.57331,
  longitude: -109.5219,
  altitude: 1432,
  accuracy: 4,
  altitudeAccuracy: 6,
  heading: 247,
  speed: 3,
};

describe('location fix conversion', () => {
  it.each([
    ['Moab', 38.57331, -109.5219, 1411.9, 1432],
    ['Badwater, below sea level', 36.23, -116.77, -116, -86],
    ['Taveuni, west of the antimeridian', -16.8, 179.99, 62.1, 10],
    ['Taveuni, east of the antimeridian', -16.8, -179.99, 62.1, 10],
  ])(
    'gives one elevation on Android and iOS at %s',
    (_name, latitude, longitude, ellipsoidM, seaLevelM) => {
      const coords = { ...COORDS, latitude, longitude };
      const androidFix = convertAndroidCoords({ ...coords, altitude: ellipsoidM });
      expect(convertIosCoords({ ...coords, altitude: seaLevelM })?.altitudeM).toBe(seaLevelM);
      expect(Math.abs((androidFix.altitudeM ?? NaN) - seaLevelM)).toBeLessThan(1);
    },
  );
});

describe('convertAndroidCoords', () => {
  it('maps the zeros of unknown values to null', () => {
    const coords = {
      ...COORDS,
      altitude: 0,
      accuracy: 0,
      altitudeAccuracy: 0,
      heading: 0,
      speed: 0,
    };
    expect(convertAndroidCoords(coords)).toMatchObject({
      accuracyM: null,
      altitudeM: null,
      speedMps: null,
      bearingDeg: null,
    });
  });

  it('keeps the zero speed of a satellite fix', () => {
    expect(convertAndroidCoords({ ...COORDS, speed: 0 }).speedMps).toBe(0);
  });

  it('maps the zero speed of a possible network fix to null', () => {
    expect(convertAndroidCoords({ ...COORDS, accuracy: 20, speed: 0 }).speedMps).toBeNull();
  });

  it.each([null, 0])('keeps an altitude whose accuracy is %s', (altitudeAccuracy) => {
    expect(convertAndroidCoords({ ...COORDS, altitudeAccuracy }).altitudeM).not.toBeNull();
  });
});

describe('convertIosCoords', () => {
  it('maps the negative numbers of unknown values to null', () => {
    const coords = { ...COORDS, altitude: 0, altitudeAccuracy: -1, heading: -1, speed: -1 };
    expect(convertIosCoords(coords)).toMatchObject({
      altitudeM: null,
      speedMps: null,
      bearingDeg: null,
    });
  });

  it('keeps measured zeros', () => {
    const coords = { ...COORDS, altitude: 0, heading: 0, speed: 0 };
    expect(convertIosCoords(coords)).toMatchObject({ altitudeM: 0, speedMps: 0, bearingDeg: 0 });
  });

  it('gives no fix for invalid coordinates', () => {
    expect(convertIosCoords({ ...COORDS, latitude: 0, longitude: 0, accuracy: -1 })).toBeNull();
  });
});
