import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { useSettings } from '../../hooks/useSettings';
import { describeTiltDirection } from '../../lib/gauge/tiltDirection';
import type { LogEpisode } from '../../lib/logging/logTypes';
import { computeDurationMs } from '../../lib/sessionReview/sessionSummary';
import { getAxisAngleDeg } from '../../lib/tilt/tiltState';
import { formatTimeWithSeconds } from '../../utils/dateFormatters';
import { formatDuration, formatNumber, formatTilt } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { PressableArea } from '../common/PressableArea';
import { LevelChip } from '../log/LevelChip';

interface EpisodeTileProps {
  episode: LogEpisode;
  isSelected: boolean;
  onSelect: (episode: LogEpisode) => void;
}

export function EpisodeTile({ episode, isSelected, onSelect }: EpisodeTileProps): ReactElement {
  const angleUnit = useSettings(({ units }) => units.angle);
  const selectEpisode = useSelectionFeedback(onSelect);
  const peakDeg = getAxisAngleDeg(episode, episode.axis);
  return (
    <PressableArea
      testID="episode-tile"
      aria-selected={isSelected}
      accessibilityHint="Shows this moment on the graph and the route"
      onPress={() => selectEpisode(episode)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.peakLine}>
        <AppText variant="number">{formatTilt(peakDeg, angleUnit)}</AppText>
        <LevelChip level={episode.level} />
      </View>
      <AppText variant="controlSmall">{describeTiltDirection(episode.axis, peakDeg)}</AppText>
      <AppText variant="hint" color={colors.textSecondary}>
        {`${formatTimeWithSeconds(episode.peakAtMs)} · for ${formatEpisodeDuration(episode)}`}
      </AppText>
    </PressableArea>
  );
}

function formatEpisodeDuration(episode: LogEpisode): string {
  const durationMs = computeDurationMs(episode);
  return durationMs < 60_000
    ? `${formatNumber(durationMs / 1000, 1)} s`
    : formatDuration(durationMs);
}

const styles = StyleSheet.create({
  tile: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  selectedTile: { borderColor: colors.textMain },
  peakLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
