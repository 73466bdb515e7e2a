import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { SERIES_COLORS } from '../../constants/seriesColors';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { computeGraphPoint, type GraphScales } from '../../lib/sessionReview/graphScales';
import { getEpisodeMoment } from '../../lib/sessionReview/moments';
import { EpisodeDots } from './EpisodeDots';
import { Polylines } from './SvgMarks';

/** Roll matters most, so it is drawn last, on top. */
export const SERIES_DRAW_ORDER = ['pitch', 'roll'] as const;
const LINE_WIDTH = 1.5;

interface GraphSeriesProps {
  detail: SessionDetail;
  scales: GraphScales;
}

export function GraphSeries({
  detail: { graphSegments, episodes },
  scales,
}: GraphSeriesProps): ReactElement {
  return (
    <G>
      {SERIES_DRAW_ORDER.map((axis) => (
        <Polylines
          key={axis}
          testID={`${axis}-series`}
          polylines={graphSegments.map((segment) =>
            segment.map((point) => computeGraphPoint(scales, point, axis)),
          )}
          color={SERIES_COLORS[axis]}
          strokeWidth={LINE_WIDTH}
        />
      ))}
      <EpisodeDots
        episodes={episodes}
        computeCenter={(episode) =>
          computeGraphPoint(scales, getEpisodeMoment(episode), episode.axis)
        }
      />
    </G>
  );
}
