import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createSessionClock } from './sessionClock';

/** Returns the elapsed time after 1 s in the background in which the wall clock also jumped. */
function measureBackgroundMs(epochJumpMs) {
  const clock = createFakeClock();
  const sessionClock = createSessionClock(clock);
  sessionClock.setBackground(true);
  clock.advanceTime(1000);
  clock.shiftEpoch(epochJumpMs);
  sessionClock.getTimeMs();
  sessionClock.setBackground(false);
  return sessionClock.getTimeMs() - sessionClock.startedAtMs;
}

describe('createSessionClock', () => {
  it('counts the time for which the phone slept once', () => {
    expect(measureBackgroundMs(600_000)).toBe(601_000);
  });

  it('never runs backwards when the clock is set back in the background', () => {
    expect(measureBackgroundMs(-600_000)).toBe(1000);
  });
});
