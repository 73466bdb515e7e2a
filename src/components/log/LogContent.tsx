import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIST_WINDOW_SIZE } from '../../constants/lists';
import { spacing } from '../../constants/theme';
import { useBackupActions } from '../../hooks/useBackupActions';
import type { LogJob } from '../../hooks/useLogJob';
import type { SessionListItem } from '../../lib/logging/logTypes';
import { EmptyPanel } from '../common/EmptyPanel';
import { BackupPanel } from './BackupPanel';
import { MIN_TWO_COLUMN_WIDTH, SIDE_COLUMN_WIDTH } from './logLayout';
import { SessionRow } from './SessionRow';
import { SessionRowPlaceholders } from './SessionRowPlaceholders';

interface LogContentProps {
  sessions: readonly SessionListItem[];
  job: LogJob;
}

/** The session list. The backup panel is above or beside it, so a long list cannot hide it. */
export function LogContent({ sessions, job }: LogContentProps): ReactElement {
  const backupActions = useBackupActions(job);
  const hasSideColumn = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const backupPanel = <BackupPanel sessions={sessions} job={job} actions={backupActions} />;
  const inlinePanel = hasSideColumn ? null : backupPanel;
  const isEmpty = sessions.length === 0;
  const isRestoring = job.state.status === 'running' && job.state.kind === 'restore';

  // While the panel reports on a job it comes first and is in view, also on a short screen.
  const listRef = useRef<FlatList<SessionListItem>>(null);
  const isReporting = job.state.status !== 'idle' || Boolean(backupActions.restoreOutcome);
  const isPanelFirst = !isEmpty || isReporting;
  useEffect(() => {
    if (isReporting) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isReporting, job.state.status]);

  return (
    <View style={styles.columns}>
      <FlatList
        ref={listRef}
        data={sessions}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <SessionRow session={item} />}
        ListHeaderComponent={isPanelFirst ? inlinePanel : null}
        ListFooterComponent={isPanelFirst ? null : inlinePanel}
        ListEmptyComponent={isRestoring ? SessionRowPlaceholders : EmptyLog}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {hasSideColumn && (
        <ScrollView style={styles.sideColumn} contentContainerStyle={styles.content}>
          {backupPanel}
        </ScrollView>
      )}
    </View>
  );
}

function EmptyLog(): ReactElement {
  return (
    <EmptyPanel
      icon="pulse-outline"
      title="No logs yet — tap record on the gauge."
      message="Each session keeps your roll, pitch and route, ready to review and export."
      action={{ label: 'Go to the gauge', onPress: () => router.navigate('/') }}
    />
  );
}

const styles = StyleSheet.create({
  // Each column's right padding holds its scroll indicator, and the last one lies in the gutter.
  columns: { flex: 1, flexDirection: 'row', marginRight: -spacing.md },
  list: { flex: 1 },
  sideColumn: { flexGrow: 0, width: SIDE_COLUMN_WIDTH },
  content: { flexGrow: 1, gap: spacing.md, paddingRight: spacing.md, paddingBottom: spacing.lg },
});
