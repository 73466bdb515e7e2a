import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { ALARM_LEVEL_STYLES } from '../../constants/alarmLevelStyles';
import type { LogEpisode } from '../../lib/logging/logTypes';
import type { PathPoint } from '../../utils/geometry';
import { Dots } from './SvgMarks';

const DRAW_ORDER = ['warning', 'danger'] as const;
const DOT_RADIUS = 3;

interface EpisodeDotsProps<Episode> {
  episodes: readonly Episode[];
  computeCenter: (episode: Episode) => PathPoint;
}

/** Marks each episode's peak, which can lie between samples and so off the drawn line. */
export function EpisodeDots<Episode extends LogEpisode>({
  episodes,
  computeCenter,
}: EpisodeDotsProps<Episode>): ReactElement {
  return (
    <G>
      {DRAW_ORDER.map((level) => (
        <Dots
          key={level}
          centers={episodes.filter((episode) => episode.level === level).map(computeCenter)}
          radius={DOT_RADIUS}
          color={ALARM_LEVEL_STYLES[level].color}
        />
      ))}
    </G>
  );
}
