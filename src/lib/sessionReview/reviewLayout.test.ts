import { computeReviewLayout } from './reviewLayout';

describe('computeReviewLayout', () => {
  it.each([
    {
      device: 'a phone in portrait',
      size: { width: 358, height: 700 },
      expected: { isSingleRow: false, dialDirection: 'column' },
    },
    {
      device: 'a phone in landscape',
      size: { width: 718, height: 305 },
      expected: { isSingleRow: true, dialDirection: 'column' },
    },
    {
      device: 'a tablet',
      size: { width: 992, height: 1300 },
      expected: { isSingleRow: false, dialDirection: 'row' },
    },
  ])('chooses $expected for $device', ({ size, expected }) => {
    expect(computeReviewLayout(size)).toMatchObject(expected);
  });
});
