import type { AppServices } from '../../services/AppServices';
import { showNotice, type Notice } from '../notices/notices';
import type { AppStores } from './appStores';

const UNEXPECTED_ERROR_NOTICE: Notice = {
  id: 'unexpectedError',
  tone: 'error',
  title: 'Something went wrong',
  message:
    'Part of Sidehill has failed, so don’t rely on the gauge, alarms or recording. Stop somewhere safe, close Sidehill and open it again.',
};

/** Returns a function that logs an unexpected exception and shows a notice about it. */
export function createErrorReporter(
  { system }: Pick<AppServices, 'system'>,
  stores: Pick<AppStores, 'notices'>,
): (error: unknown) => void {
  const loggedErrorTexts = new Set<string>();

  // An exception can recur on every reading. It must neither flood the log nor cover newer notices.
  return (error) => {
    if (!loggedErrorTexts.has(String(error))) system.logError(error);
    loggedErrorTexts.add(String(error));
    const isNoticeShown = stores.notices.getState().notices.includes(UNEXPECTED_ERROR_NOTICE);
    if (!isNoticeShown) showNotice(stores.notices, UNEXPECTED_ERROR_NOTICE);
  };
}
