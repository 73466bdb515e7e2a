import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createSleepAwareClock } from './sleepAwareClock';

/** Returns the elapsed time after 1 s in the background in which the wall clock also jumped. */
function measureBackgroundMs(epochJumpMs) {
  const clock = createFakeClock();
  const sleepAwareClock = createSleepAwareClock(clock);
  sleepAwareClock.setBackground(true);
  clock.advanceTime(1000);
  clock.shiftEpoch(epochJumpMs);
  sleepAwareClock.getTimeMs();
  sleepAwareClock.setBackground(false);
  return sleepAwareClock.getTimeMs() - sleepAwareClock.startedAtMs;
}

describe('createSleepAwareClock', () => {
  it('counts the time for which the phone slept once', () => {
    expect(measureBackgroundMs(600_000)).toBe(601_000);
  });

  it('never runs backwards when the clock is set back in the background', () => {
    expect(measureBackgroundMs(-600_000)).toBe(1000);
  });
});
