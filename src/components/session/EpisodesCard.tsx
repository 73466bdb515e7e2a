import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { LIST_WINDOW_SIZE } from '../../constants/lists';
import { colors, spacing } from '../../constants/theme';
import type { LogEpisode } from '../../lib/logging/logTypes';
import { compareEpisodeSeverity } from '../../lib/sessionReview/sessionSummary';
import { formatNumber } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EpisodeTile } from './EpisodeTile';

interface EpisodesCardProps {
  episodes: readonly LogEpisode[];
  selectedEpisodeId: number | undefined;
  onSelect: (episode: LogEpisode) => void;
}

/** The episodes scroll horizontally, so each one stays next to the route and dials that it moves. */
export function EpisodesCard({
  episodes,
  selectedEpisodeId,
  onSelect,
}: EpisodesCardProps): ReactElement {
  return (
    <Card heading={`Limits reached · ${formatNumber(episodes.length)}`}>
      {episodes.length === 0 ? (
        <AppText color={colors.textSecondary}>
          No warning or danger was logged in this session.
        </AppText>
      ) : (
        <FlatList
          horizontal
          data={[...episodes].sort(compareEpisodeSeverity)}
          windowSize={LIST_WINDOW_SIZE}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item }) => (
            <EpisodeTile
              episode={item}
              isSelected={item.id === selectedEpisodeId}
              onSelect={onSelect}
            />
          )}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
