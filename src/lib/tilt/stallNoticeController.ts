import { dismissNotice, showNotice, type Notice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { TiltState } from './tiltState';

const STALL_NOTICE: Notice = {
  id: 'sensorStalled',
  tone: 'error',
  title: 'No tilt reading',
  message:
    'The motion sensor has stopped, so no new alarm can sound. If the reading doesn’t come back, close Sidehill and open it again.',
};

const FALLBACK_NOTICE: Notice = {
  id: 'sensorFallback',
  tone: 'warning',
  title: 'Using the accelerometer',
  message:
    'One motion sensor has stopped. Alarms still work, but braking and cornering now read as tilt. When you next park, restart your phone to get it back.',
};

function getSensorNotice({ status, usesFallbackSensor }: TiltState): Notice | null {
  if (status === 'stalled') return STALL_NOTICE;
  return status === 'live' && usesFallbackSensor ? FALLBACK_NOTICE : null;
}

/** Shows a notice for as long as the sensor is stalled, or is replaced by the accelerometer. */
export function startStallNoticeController(
  stores: Pick<AppStores, 'notices' | 'tilt'>,
): Controller {
  return {
    dispose: stores.tilt.subscribe((tilt, previous) => {
      const notice = getSensorNotice(tilt);
      const previousNotice = getSensorNotice(previous);
      if (notice === previousNotice) return;
      if (previousNotice) dismissNotice(stores.notices, previousNotice.id);
      if (notice) showNotice(stores.notices, notice);
    }),
  };
}
