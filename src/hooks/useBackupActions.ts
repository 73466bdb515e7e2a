import { useState } from 'react';

import type { RestoreReport } from '../lib/logging/jobTypes';
import { describeRestore } from '../lib/sessionReview/restoreSummary';
import { useAppRuntime } from './useAppRuntime';
import type { LogJob } from './useLogJob';

export interface RestoreOutcome {
  message: string;
  /** The backup's settings, until the user has accepted or declined them. */
  pendingSettings: RestoreReport['settings'];
}

export interface BackupActions {
  /** The outcome of the last restore, until it is dismissed. */
  restoreOutcome: RestoreOutcome | null;
  exportBackup: () => Promise<void>;
  restoreBackup: () => Promise<void>;
  acceptSettings: () => void;
  declineSettings: () => void;
  dismissOutcome: () => void;
}

export function useBackupActions({ runJob }: LogJob): BackupActions {
  const { controllers, services } = useAppRuntime();
  const [restoreOutcome, setRestoreOutcome] = useState<RestoreOutcome | null>(null);

  function showOutcome(outcome: RestoreOutcome): void {
    setRestoreOutcome(outcome);
    services.system.announceMessage(outcome.message);
  }

  function closeSettingsQuestion(answerText: string): void {
    showOutcome({
      message: [restoreOutcome?.message, answerText].join(' '),
      pendingSettings: null,
    });
  }

  return {
    restoreOutcome,
    async exportBackup() {
      await runJob('backup', controllers.logging.exportBackup);
    },
    async restoreBackup() {
      setRestoreOutcome(null);
      const result = await runJob('restore', controllers.logging.restoreBackup);
      if (result.status !== 'done') return;
      showOutcome({
        message: describeRestore(result.value),
        pendingSettings: result.value.settings,
      });
    },
    acceptSettings() {
      if (!restoreOutcome?.pendingSettings) return;
      controllers.logging.applyBackupSettings(restoreOutcome.pendingSettings);
      closeSettingsQuestion('Your settings were replaced.');
    },
    declineSettings: () => closeSettingsQuestion('Your settings were kept.'),
    dismissOutcome: () => setRestoreOutcome(null),
  };
}
