import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createWatchdog } from './watchdog';

/** Restarts a watchdog with a timeout of 1 s every 50 ms, for 2.5 s. */
function startRestartedWatchdog() {
  const clock = createFakeClock();
  const startTimeout = jest.spyOn(clock, 'startTimeout');
  const onTimeout = jest.fn();
  const watchdog = createWatchdog(clock, 1000, onTimeout);
  for (let restartCount = 0; restartCount < 50; restartCount++) {
    clock.advanceTime(50);
    watchdog.restartTimeout();
  }
  return { clock, watchdog, onTimeout, startTimeout };
}

it.each([
  [999, 0],
  [1000, 1],
  [5000, 1],
])('%d ms after the last restart has timed out %d times', (elapsedMs, expectedCount) => {
  const { clock, onTimeout } = startRestartedWatchdog();
  clock.advanceTime(elapsedMs);
  expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});

it('starts one timer per timeout period, not one per restart', () => {
  expect(startRestartedWatchdog().startTimeout).toHaveBeenCalledTimes(3);
});

it('can be restarted after a timeout', () => {
  const { clock, watchdog, onTimeout } = startRestartedWatchdog();
  clock.advanceTime(1000);
  watchdog.restartTimeout();
  clock.advanceTime(1000);
  expect(onTimeout).toHaveBeenCalledTimes(2);
});

it('leaves no timer once canceled', () => {
  const { clock, watchdog } = startRestartedWatchdog();
  watchdog.cancelTimeout();
  expect(clock.getTimerCount()).toBe(0);
});
