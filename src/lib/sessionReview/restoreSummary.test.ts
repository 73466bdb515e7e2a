import { describeRestore } from './restoreSummary';

const EMPTY_REPORT = {
  addedSessionCount: 0,
  addedSampleCount: 0,
  extendedSessionCount: 0,
  unchangedSessionCount: 0,
};

describe('describeRestore', () => {
  it.each([
    [{}, 'The backup holds no sessions.'],
    [{ addedSessionCount: 1 }, 'Added 1 session.'],
    [{ addedSessionCount: 2, addedSampleCount: 1200 }, 'Added 2 sessions and 1,200 samples.'],
    [
      { extendedSessionCount: 1, addedSampleCount: 5 },
      'Added 5 samples. Filled in the missing parts of 1 session.',
    ],
    [{ unchangedSessionCount: 1 }, '1 session was already on this phone.'],
    [{ unchangedSessionCount: 3 }, '3 sessions were already on this phone.'],
  ])('describes %j as "%s"', (counts, expectedText) => {
    expect(describeRestore({ ...EMPTY_REPORT, ...counts })).toBe(expectedText);
  });
});
