import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsSessionRecording } from '../../hooks/useIsSessionRecording';
import type { SessionDetail } from '../../lib/logging/logTypes';
import {
  findSteepestMoment,
  getEpisodeMoment,
  listMoments,
  type Moment,
} from '../../lib/sessionReview/moments';
import type { ReviewLayout } from '../../lib/sessionReview/reviewLayout';
import { EpisodesCard } from './EpisodesCard';
import { GraphCard } from './GraphCard';
import { NoSamplesCard } from './NoSamplesCard';
import { RecordingBanner } from './RecordingBanner';
import { RouteCard } from './RouteCard';
import { SummaryCard } from './SummaryCard';
import { VehicleCard } from './VehicleCard';

interface SessionOverviewProps {
  detail: SessionDetail;
  layout: ReviewLayout;
  /** Called when the cursor comes to rest, not while it is dragged. */
  onSelectTime: (timeMs: number) => void;
}

/** Everything above the sample table, and the cursor that links its cards. */
export function SessionOverview({
  detail,
  layout,
  onSelectTime,
}: SessionOverviewProps): ReactElement {
  const { session, episodes } = detail;
  const isRecording = useIsSessionRecording(session.id);
  const [selectedMoment, setSelectedMoment] = useState<Moment>();
  const moments = useMemo(() => listMoments(detail), [detail]);
  const cursor = selectedMoment ?? (isRecording ? moments.at(-1) : findSteepestMoment(moments));

  function selectMoment(moment: Moment): void {
    setSelectedMoment(moment);
    onSelectTime(moment.timeMs);
  }

  return (
    <>
      {isRecording && <RecordingBanner />}
      <SummaryCard session={session} isWide={layout.isWide} />
      {cursor === undefined ? (
        <NoSamplesCard isRecording={isRecording} />
      ) : (
        <>
          <View style={layout.isSingleRow ? styles.row : styles.column}>
            <View style={layout.isSingleRow && styles.half}>
              <GraphCard
                detail={detail}
                moments={moments}
                cursor={cursor}
                minHeight={layout.graphHeight}
                onDrag={setSelectedMoment}
                onSelect={selectMoment}
              />
            </View>
            <View style={[styles.row, layout.isSingleRow && styles.half]}>
              <RouteCard detail={detail} moments={moments} cursor={cursor} />
              <VehicleCard session={session} cursor={cursor} layout={layout} />
            </View>
          </View>
          <EpisodesCard
            episodes={episodes}
            selectedEpisodeId={cursor.episodeId}
            onSelect={(episode) => selectMoment(getEpisodeMoment(episode))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
