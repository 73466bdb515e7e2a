import { dismissNotice, type Notice } from '../lib/notices/notices';
import { useAppRuntime } from './useAppRuntime';
import { useAppStore } from './useAppStore';

interface NewestNotice {
  notice: Notice | undefined;
  dismissNewestNotice: () => void;
}

export function useNewestNotice(): NewestNotice {
  const store = useAppRuntime().stores.notices;
  const notice = useAppStore('notices', ({ notices }) => notices[0]);
  return {
    notice,
    dismissNewestNotice() {
      if (notice) dismissNotice(store, notice.id);
    },
  };
}
