import { parseTypedNumber } from './parseTypedNumber';

test.each([
  [' 25 ', 25],
  ['25°', 25],
  ['25 °', 25],
  ['25º', 25],
  ['22,5', 22.5],
  ['22.', 22],
  [',5', 0.5],
  ['−3', -3],
  ['２５', 25],
  ['\uFEFF25\r\n', 25],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseTypedNumber(text, '°')).toBe(expectedValue);
});

test.each(['', '°', 'abc', '2 5', '1e1', '0x10', '1.2.3', '25%', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseTypedNumber(text, '°')).toBeNull();
  },
);

test('accepts the unit in any letter case', () => {
  expect(parseTypedNumber('285 CM', 'cm')).toBe(285);
});
