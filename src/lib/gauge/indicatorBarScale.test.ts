import fc from 'fast-check';

import { createBarScale, SEGMENTS_PER_SIDE } from './indicatorBarScale';

const anyLimits = fc
  .uniqueArray(fc.integer({ min: 1, max: 60 }), { minLength: 2, maxLength: 2 })
  .map((limitsDeg) => ({
    warningDeg: Math.min(...limitsDeg),
    dangerDeg: Math.max(...limitsDeg),
    enabled: true,
  }));

test.each([
  ['warningDeg', 'firstWarningIndex'],
  ['dangerDeg', 'firstDangerIndex'],
] as const)('lights the first segment of a zone exactly at %s', (limitKey, indexKey) => {
  fc.assert(
    fc.property(anyLimits, (limits) => {
      const scale = createBarScale(limits);
      const litCounts = [limits[limitKey] - 0.01, limits[limitKey]].map(scale.countLitSegments);
      expect(litCounts).toEqual([scale[indexKey], scale[indexKey] + 1]);
    }),
  );
});

test('has no zones when the alarm is off', () => {
  expect(createBarScale(null).firstWarningIndex).toBe(SEGMENTS_PER_SIDE);
});

test.each([
  [-10, 0],
  [0.2, 0],
  [170, SEGMENTS_PER_SIDE],
])('at %d° lights %i segments', (angleDeg, expectedCount) => {
  expect(createBarScale(null).countLitSegments(angleDeg)).toBe(expectedCount);
});
