import fc from 'fast-check';

import { DISTANCE_UNITS } from '../../utils/units';
import { computeScaleBar } from './scaleBar';

describe('computeScaleBar', () => {
  it.each([
    { metersPerPoint: 1, unit: 'km', label: '50 m', width: 50 },
    { metersPerPoint: 25, unit: 'km', label: '1 km', width: 40 },
    { metersPerPoint: 10, unit: 'mi', label: '1,000 ft', width: 30.48 },
    { metersPerPoint: 100, unit: 'mi', label: '2 mi', width: 32.19 },
  ] as const)(
    'is $label at $metersPerPoint m per point',
    ({ metersPerPoint, unit, label, width }) => {
      expect(computeScaleBar(metersPerPoint, 60, unit)).toEqual({
        label,
        width: expect.closeTo(width),
      });
    },
  );

  it('fills between 40% and all of maxWidth at every scale', () => {
    const scales = fc.double({ min: 0.05, max: 100_000, noNaN: true });
    fc.assert(
      fc.property(scales, fc.constantFrom(...DISTANCE_UNITS), (metersPerPoint, unit) => {
        const { width } = computeScaleBar(metersPerPoint, 60, unit);

        expect(width).toBeGreaterThan(23.99);
        expect(width).toBeLessThan(60.01);
      }),
    );
  });
});
