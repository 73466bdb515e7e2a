import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLogJob } from '../../hooks/useLogJob';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { Card } from '../common/Card';
import { ScreenContainer } from '../common/ScreenContainer';
import { JobStatus } from '../log/JobStatus';
import { EraseSessionButton } from './EraseSessionButton';
import { ExportButton } from './ExportButton';
import { SessionReview } from './SessionReview';

interface LoadedSessionScreenProps {
  detail: SessionDetail;
}

export function LoadedSessionScreen({ detail }: LoadedSessionScreenProps): ReactElement {
  const title = useSessionTitle(detail.session);
  const job = useLogJob();
  const [size, measureArea] = useMeasuredSize();
  const jobStatus = <JobStatus job={job} />;
  return (
    <ScreenContainer
      title={title}
      isWide
      isScrollable={false}
      headerAction={
        <View style={styles.actions}>
          {detail.session.sampleCount > 0 && <ExportButton detail={detail} job={job} />}
          <EraseSessionButton session={detail.session} job={job} />
        </View>
      }
    >
      <View testID="session-area" onLayout={measureArea} style={styles.content}>
        {job.state.status === 'running' ? (
          <Card style={styles.jobCard}>{jobStatus}</Card>
        ) : (
          jobStatus
        )}
        {size && <SessionReview detail={detail} size={size} />}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its touch target, with the gutter.
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  jobCard: { paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.md },
});
