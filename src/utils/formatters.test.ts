import {
  formatCount,
  formatDegrees,
  formatDuration,
  formatGrade,
  formatNumber,
} from './formatters';

test.each([
  [8.64, '8.6°'],
  [-179.94, '−179.9°'],
  [-0.04, '0.0°'],
  [-0, '0.0°'],
  [null, '—'],
])('formats the angle %p as %s', (angleDeg, expectedText) => {
  expect(formatDegrees(angleDeg)).toBe(expectedText);
});

test.each([
  [45, '100%'],
  [-14.2, '−25%'],
  [-0.1, '0%'],
  [88.9, '999%'],
  [-88.9, '−999%'],
  [89, '—'],
  [-89, '—'],
  [null, '—'],
])('formats the grade at %p° as %s', (angleDeg, expectedText) => {
  expect(formatGrade(angleDeg)).toBe(expectedText);
});

test('groups the thousands but not the decimals', () => {
  expect(formatNumber(-1234567.12345, 5)).toBe('−1,234,567.12345');
});

test.each([
  [999, '0:00'],
  [768_000, '12:48'],
  [3_600_000, '1:00:00'],
  [360_061_000, '100:01:01'],
])('formats %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 samples'],
  [1, '1 sample'],
  [1200, '1,200 samples'],
])('formats the count %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'sample')).toBe(expectedText);
});
