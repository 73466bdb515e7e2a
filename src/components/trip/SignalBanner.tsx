import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import type { Notice } from '../../lib/notices/notices';
import type { PositionStatus } from '../../lib/position/positionStatus';
import { NoticeBanner } from '../common/NoticeBanner';

const SIGNAL_NOTICES: Partial<Record<PositionStatus, Omit<Notice, 'id'>>> = {
  searching: {
    tone: 'info',
    title: 'Searching for GPS',
    message:
      'Give the phone a clear view of the sky. With no mobile signal it can take a few minutes.',
  },
  weakFix: {
    tone: 'warning',
    title: 'GPS signal is weak',
    message: 'Distance waits for a better fix. Try the phone nearer the windscreen.',
  },
  fixLost: {
    tone: 'warning',
    title: 'GPS signal lost',
    message: 'Distance catches up when you are back under open sky. Tilt and alarms still work.',
  },
};

/** Explains a missing or weak fix. Renders nothing with a good one. */
export function SignalBanner(): ReactElement | null {
  const notice = useAppStore('position', ({ status }) => SIGNAL_NOTICES[status]);
  return notice === undefined ? null : <NoticeBanner {...notice} />;
}
