import {
  formatAccuracy,
  formatDistance,
  formatElevation,
  formatHeading,
  formatLatitude,
  formatLongitude,
  formatSpeed,
} from './positionFormatters';

describe('position formatters', () => {
  it.each([
    [247.4, '247°', 'WSW'],
    [11, '11°', 'N'],
    [12, '12°', 'NNE'],
    [350, '350°', 'N'],
    [359.6, '0°', 'N'],
  ])('format a heading of %s as %s %s', (headingDeg, value, unit) => {
    expect(formatHeading({ headingDeg, north: 'true' })).toEqual({ value, unit });
  });

  it('mark a heading from magnetic north', () => {
    expect(formatHeading({ headingDeg: 90, north: 'magnetic' }).value).toBe('90°M');
  });

  it('give a coordinate its hemisphere instead of a sign', () => {
    expect(formatLatitude(38.573314)).toEqual({ value: '38.57331°', unit: 'N' });
    expect(formatLatitude(-16.8)).toEqual({ value: '16.80000°', unit: 'S' });
    expect(formatLongitude(179.99999)).toEqual({ value: '179.99999°', unit: 'E' });
    expect(formatLongitude(-179.99999)).toEqual({ value: '179.99999°', unit: 'W' });
  });

  it.each([
    [1432, 'm', '1,432'],
    [1432, 'ft', '4,698'],
    [-86, 'ft', '−282'],
    [-0.2, 'm', '0'],
  ] as const)('format an elevation of %s m in %s as %s', (elevationM, unit, value) => {
    expect(formatElevation(elevationM, unit)).toEqual({ value, unit });
  });

  it.each([
    [40, 'km', '0.04'],
    [64_240, 'km', '64.2'],
    [1609.344, 'mi', '1.00'],
  ] as const)('format a distance of %s m in %s as %s', (distanceM, unit, value) => {
    expect(formatDistance(distanceM, unit)).toEqual({ value, unit });
  });

  it('give speed per hour in the unit of distance', () => {
    expect(formatSpeed(0.5, 'km')).toEqual({ value: '1.8', unit: 'km/h' });
    expect(formatSpeed(13.4, 'mi')).toEqual({ value: '30', unit: 'mph' });
  });

  it('round accuracy up', () => {
    expect(formatAccuracy(4, 'ft')).toEqual({ value: '±14', unit: 'ft' });
  });

  it.each([
    ['heading', formatHeading(null)],
    ['elevation', formatElevation(null, 'm')],
    ['latitude', formatLatitude(null)],
    ['longitude', formatLongitude(null)],
    ['distance', formatDistance(null, 'km')],
    ['speed', formatSpeed(null, 'km')],
    ['accuracy', formatAccuracy(null, 'm')],
  ])('show a dash and no unit for an unknown %s', (_name, quantity) => {
    expect(quantity).toEqual({ value: '—' });
  });
});
