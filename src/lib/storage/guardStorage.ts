import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { dismissNotice, showNotice, type NoticeState } from '../notices/notices';

/**
 * Wraps `storage` for one key and turns its failures into notices about `displayName`. After a
 * failed read it writes nothing, because the next change would replace the stored value with defaults.
 */
export function guardStorage(
  storage: KeyValueStorage,
  displayName: string,
  notices: StoreApi<NoticeState>,
): KeyValueStorage {
  let hasReadFailed = false;
  let hasLastWriteFailed = false;

  async function getItem(key: string): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch {
      hasReadFailed = true;
      showNotice(notices, {
        id: `readFailed:${key}`,
        tone: 'error',
        title: `${displayName} could not be read`,
        message:
          'Close Sidehill and open it again to get your saved values back. Until then it uses its starting values and does not save changes to them.',
      });
      return null;
    }
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (hasReadFailed) return;
    const noticeId = `saveFailed:${key}`;
    try {
      await storage.setItem(key, value);
      hasLastWriteFailed = false;
      dismissNotice(notices, noticeId);
    } catch {
      // A running trip is saved every second. Repeating its notice would cover every other one.
      if (hasLastWriteFailed) return;
      hasLastWriteFailed = true;
      showNotice(notices, {
        id: noticeId,
        tone: 'error',
        title: `${displayName} not saved`,
        message:
          'Changes hold only until you close Sidehill. Free some space on your phone, then try again.',
      });
    }
  }

  return { ...storage, getItem, setItem };
}
