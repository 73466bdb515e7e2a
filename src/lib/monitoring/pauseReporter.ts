import type { AppServices } from '../../services/AppServices';
import { showNotice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { createPauseNotice } from './pauseNotice';

/** On return from the background during a recording or trip, reports how long the app was away. */
export function startPauseReporter(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  stores: Pick<AppStores, 'logging' | 'notices' | 'trip'>,
): Controller {
  // Epoch time, because the monotonic clock stops while a locked phone sleeps.
  let pause: { startEpochMs: number; wasRecording: boolean } | null = null;

  function beginPause(): void {
    const wasRecording = stores.logging.getState().recording !== null;
    if (wasRecording || stores.trip.getState().state === 'running') {
      pause ??= { startEpochMs: clock.getEpochMs(), wasRecording };
    }
  }

  function endPause(): void {
    if (pause === null) return;
    const { startEpochMs, wasRecording } = pause;
    pause = null;
    const notice = createPauseNotice({
      durationMs: clock.getEpochMs() - startEpochMs,
      wasRecording,
    });
    if (notice !== null) showNotice(stores.notices, notice);
  }

  return {
    dispose: lifecycle.subscribe((state) => (state === 'background' ? beginPause() : endPause())),
  };
}
