import { dismissNotice, showNotice, type Notice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';

const STALL_NOTICE: Notice = {
  id: 'sensorStalled',
  tone: 'error',
  title: 'No tilt reading',
  message:
    'The motion sensor has stopped, so no new alarm can sound. If the reading doesn’t come back, close Sidehill and open it again.',
};

/** Shows a notice for as long as the sensor is stalled. */
export function startStallNoticeController(
  stores: Pick<AppStores, 'notices' | 'tilt'>,
): Controller {
  return {
    dispose: stores.tilt.subscribe(({ status }, previous) => {
      if (status === previous.status) return;
      if (status === 'stalled') showNotice(stores.notices, STALL_NOTICE);
      else dismissNotice(stores.notices, STALL_NOTICE.id);
    }),
  };
}
