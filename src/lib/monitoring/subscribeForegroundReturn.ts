import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';

/** Calls `listener` on each return from the background, with the time spent there. */
export function subscribeForegroundReturn(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  listener: (backgroundDurationMs: number) => void,
): Unsubscribe {
  let start: { epochMs: number; monotonicMs: number } | null = null;

  return lifecycle.subscribe((state) => {
    const now = { epochMs: clock.getEpochMs(), monotonicMs: clock.getMonotonicMs() };
    if (state === 'background') {
      start ??= now;
    } else if (start !== null) {
      // The monotonic clock stops while a locked phone sleeps, and the wall clock can be set back.
      listener(Math.max(now.epochMs - start.epochMs, now.monotonicMs - start.monotonicMs));
      start = null;
    }
  });
}
