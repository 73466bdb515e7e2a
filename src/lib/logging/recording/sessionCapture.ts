import type { AppServices } from '../../../services/AppServices';
import { combineSubscriptions } from '../../../utils/combineSubscriptions';
import { createSleepAwareClock } from '../../../utils/sleepAwareClock';
import { startTurnRollback } from '../../calibration/turnRollback';
import type { AppStores } from '../../runtime/appStores';
import type { Controller } from '../../runtime/Controller';
import { createMeasurement } from './measurement';
import { createSessionBuffer, type SessionBuffer } from './sessionBuffer';

export type CaptureServices = Pick<AppServices, 'clock' | 'lifecycle' | 'system'>;
export type CaptureStores = Pick<AppStores, 'alarms' | 'position' | 'settings' | 'tilt'>;

export interface SessionCapture extends Controller {
  sessionId: string;
  buffer: SessionBuffer;
  getElapsedMs: () => number;
}

/**
 * Starts a session and feeds it every new reading and fix. Readings drive the sampling, not a
 * timer, so a stalled sensor leaves a gap instead of repeating its last value.
 */
export function startSessionCapture(
  { clock, lifecycle, system }: CaptureServices,
  stores: CaptureStores,
): SessionCapture {
  const { startedAtMs, getTimeMs, setBackground } = createSleepAwareClock(clock);
  const { logIntervalSec, driverSide } = stores.settings.getState();
  const sessionId = system.createUuid();
  const buffer = createSessionBuffer({
    id: sessionId,
    startedAtMs,
    intervalSec: logIntervalSec,
    mode: stores.tilt.getState().activeMode,
    driverSide,
  });
  const turnRollback = startTurnRollback(stores.tilt, {
    getSnapshot: buffer.getPeaks,
    restoreSnapshot: buffer.restorePeaks,
  });

  const unsubscribe = combineSubscriptions([
    turnRollback.dispose,
    lifecycle.subscribe((state) => setBackground(state === 'background')),
    stores.tilt.subscribe(({ reading }, previous) => {
      if (!reading || reading === previous.reading) return;
      const measurement = createMeasurement(getTimeMs(), reading, stores.position.getState());
      buffer.addMeasurement(measurement, stores.alarms.getState().levels);
    }),
    stores.position.subscribe(({ fix }, previous) => {
      if (fix && fix !== previous.fix) buffer.addFix(fix, getTimeMs());
    }),
  ]);

  return {
    sessionId,
    buffer,
    getElapsedMs: () => getTimeMs() - startedAtMs,
    dispose: unsubscribe,
  };
}
