import type { Notice } from '../../notices/notices';
import { isStorageFullError } from '../logErrors';

export const RECORDING_NOTICE_ID = 'recordingFailed';

export function createStartFailureNotice(error: unknown): Notice {
  return {
    id: RECORDING_NOTICE_ID,
    tone: 'error',
    ...(isStorageFullError(error)
      ? {
          title: 'Storage full: cannot record',
          message: 'Free some space on your phone or erase old logs, then tap Record again.',
        }
      : {
          title: 'Cannot record',
          message:
            'The log could not be opened. The gauge and alarms still work. Check that your phone has free space, then tap Record again.',
        }),
  };
}

export function createSaveFailureNotice(error: unknown): Notice {
  return {
    id: RECORDING_NOTICE_ID,
    tone: 'error',
    ...(isStorageFullError(error)
      ? {
          title: 'Storage full: logging stopped',
          message:
            'This run is saved except for its last few seconds. Free some space on your phone or erase old logs, then tap Record again.',
        }
      : {
          title: 'Logging stopped',
          message:
            'The log could not be written. This run is saved except for its last few seconds. Check that your phone has free space, then tap Record again.',
        }),
  };
}
