import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import type { LogJob, LogJobKind } from '../../hooks/useLogJob';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { ProgressBar } from '../common/ProgressBar';
import { DismissibleBanner } from '../common/DismissibleBanner';

const JOB_TITLES: Record<LogJobKind, Record<'running' | 'failed', string>> = {
  backup: { running: 'Backing up…', failed: 'Could not back up' },
  restore: { running: 'Restoring…', failed: 'Could not restore' },
  export: { running: 'Exporting…', failed: 'Could not export' },
  erase: { running: 'Erasing…', failed: 'Could not erase' },
};

interface JobStatusProps {
  job: LogJob;
}

/** Shows a running job's progress, or the cause of its failure. */
export function JobStatus({ job: { state, dismissJob } }: JobStatusProps): ReactElement | null {
  if (state.status === 'idle') return null;
  const title = JOB_TITLES[state.kind][state.status];

  if (state.status === 'failed') {
    return (
      <DismissibleBanner
        tone="error"
        title={title}
        message={state.message}
        onDismiss={dismissJob}
      />
    );
  }
  if (state.fraction === null) {
    return (
      <View accessible role="progressbar" aria-label={title} aria-busy style={styles.row}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText variant="control">{title}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="control">{`${title} ${Math.round(state.fraction * 100)}%`}</AppText>
        <ProgressBar accessibilityLabel={title} fraction={state.fraction} />
      </View>
      <PillButton variant="outlined" label="Cancel" onPress={dismissJob} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  progress: { flex: 1, gap: spacing.sm },
});
