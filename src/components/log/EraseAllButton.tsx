import { useState, type ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAppStore } from '../../hooks/useAppStore';
import type { LogJob } from '../../hooks/useLogJob';
import type { LogSession } from '../../lib/logging/logTypes';
import { formatCount } from '../../utils/formatters';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PillButton } from '../common/PillButton';

interface EraseAllButtonProps {
  sessions: readonly LogSession[];
  job: LogJob;
}

export function EraseAllButton({ sessions, job }: EraseAllButtonProps): ReactElement {
  const { eraseAllSessions } = useAppRuntime().controllers.logging;
  const recordingSessionId = useAppStore('logging', ({ recording }) => recording?.sessionId);
  const [isConfirming, setIsConfirming] = useState(false);
  const erasableCount = sessions.filter(({ id }) => id !== recordingSessionId).length;
  const recordingNote =
    recordingSessionId === undefined ? '' : ' The session being recorded is kept, and carries on.';

  return (
    <>
      {erasableCount > 0 && (
        <PillButton
          variant="outlined"
          icon="trash-outline"
          label="Erase all"
          disabled={job.state.status === 'running'}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title="Erase all sessions?"
        message={`They are removed from this phone, and only a backup can bring them back.${recordingNote}`}
        confirmLabel={`Erase ${formatCount(erasableCount, 'session')}`}
        onConfirm={() => void job.runJob('erase', eraseAllSessions)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
