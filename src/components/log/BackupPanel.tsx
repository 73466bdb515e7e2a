import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import type { BackupActions } from '../../hooks/useBackupActions';
import type { LogJob } from '../../hooks/useLogJob';
import type { LogSession } from '../../lib/logging/logTypes';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';
import { RowLabel } from '../common/RowLabel';
import { DismissibleBanner } from '../common/DismissibleBanner';
import { JobStatus } from './JobStatus';
import { LogTotals } from './LogTotals';

interface BackupPanelProps {
  sessions: readonly LogSession[];
  job: LogJob;
  actions: BackupActions;
}

export function BackupPanel({ sessions, job, actions }: BackupPanelProps): ReactElement {
  const { restoreOutcome, dismissOutcome } = actions;
  const Controls = restoreOutcome?.pendingSettings ? SettingsQuestion : BackupButtons;
  return (
    <Card heading={sessions.length > 0 ? undefined : 'Backup and restore'}>
      {sessions.length > 0 ? (
        <LogTotals sessions={sessions} />
      ) : (
        <AppText color={colors.textSecondary}>
          A backup is one file with every session and your settings. Restore one to bring them to
          this phone.
        </AppText>
      )}
      {restoreOutcome && (
        <DismissibleBanner
          tone="info"
          title="Restore finished"
          message={restoreOutcome.message}
          onDismiss={dismissOutcome}
        />
      )}
      <JobStatus job={job} />
      {job.state.status !== 'running' && <Controls {...actions} />}
    </Card>
  );
}

function BackupButtons({ exportBackup, restoreBackup }: BackupActions): ReactElement {
  return (
    <ButtonRow>
      <PillButton
        variant="outlined"
        icon="share-outline"
        label="Backup"
        onPress={() => void exportBackup()}
      />
      <PillButton
        variant="outlined"
        icon="download-outline"
        label="Restore"
        onPress={() => void restoreBackup()}
      />
    </ButtonRow>
  );
}

/** Inline, because iOS cannot present a Modal while the document picker is being dismissed. */
function SettingsQuestion({ acceptSettings, declineSettings }: BackupActions): ReactElement {
  return (
    <>
      <RowLabel
        label="Use the backup’s settings too?"
        hint="They replace your alarm limits, sensor and display settings. This phone’s calibration, photos and alarm sound file stay."
      />
      <ButtonRow>
        <PillButton variant="outlined" label="Keep mine" onPress={declineSettings} />
        <PillButton variant="destructive" label="Replace mine" onPress={acceptSettings} />
      </ButtonRow>
    </>
  );
}
