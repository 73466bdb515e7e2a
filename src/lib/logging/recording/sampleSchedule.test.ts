import { getDueSampleTimeMs } from './sampleSchedule';

const SESSION = { startedAtMs: 500, intervalSec: 2 };

describe('getDueSampleTimeMs', () => {
  it('does not drift over 8 hours of readings that never meet the schedule', () => {
    const sampleTimesMs = [];
    for (let timeMs = 507; timeMs < 28_800_500; timeMs += 131) {
      const sampleTimeMs = getDueSampleTimeMs(SESSION, sampleTimesMs.at(-1) ?? null, timeMs);
      if (sampleTimeMs !== null) sampleTimesMs.push(sampleTimeMs);
    }
    expect(sampleTimesMs).toEqual(Array.from({ length: 14_400 }, (_, index) => 500 + index * 2000));
  });

  it('gives a reading after an interruption its own time', () => {
    expect(getDueSampleTimeMs(SESSION, 500, 9700)).toBe(9700);
  });

  it('returns to the original schedule after an interruption', () => {
    expect(getDueSampleTimeMs(SESSION, 9700, 10_520)).toBe(10_500);
  });
});
