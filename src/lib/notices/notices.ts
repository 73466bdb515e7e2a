import type { StoreApi } from 'zustand/vanilla';

export type NoticeTone = 'info' | 'warning' | 'error';

/** A message that stays on every screen until the user or its sender dismisses it. */
export interface Notice {
  id: string;
  tone: NoticeTone;
  /** At most about 30 characters: the gauge has room for the title only. */
  title: string;
  message: string;
}

export interface NoticeState {
  /** Newest first. */
  notices: readonly Notice[];
}

export const INITIAL_NOTICE_STATE: NoticeState = { notices: [] };

/** Shows `notice`, replacing any notice with the same id. */
export function showNotice(store: StoreApi<NoticeState>, notice: Notice): void {
  store.setState(({ notices }) => ({
    notices: [notice, ...notices.filter(({ id }) => id !== notice.id)],
  }));
}

export function dismissNotice(store: StoreApi<NoticeState>, noticeId: string): void {
  const { notices } = store.getState();
  if (notices.some(({ id }) => id === noticeId)) {
    store.setState({ notices: notices.filter(({ id }) => id !== noticeId) });
  }
}
