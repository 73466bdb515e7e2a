import { Fragment, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { SERIES_COLORS } from '../../constants/seriesColors';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { computeGraphPoint, type GraphScales } from '../../lib/sessionReview/graphScales';
import { getEpisodeMoment } from '../../lib/sessionReview/moments';
import {
  createDotsPath,
  createPolylinesPath,
  getIsolatedPoints,
} from '../../lib/sessionReview/svgPaths';
import { EpisodeDots } from './EpisodeDots';

/** Roll matters most, so it is drawn last, on top. */
export const SERIES_DRAW_ORDER = ['pitch', 'roll'] as const;
const LINE_WIDTH = 1.5;
const ISOLATED_POINT_RADIUS = 2;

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
      {SERIES_DRAW_ORDER.map((axis) => {
        const polylines = graphSegments.map((segment) =>
          segment.map((point) => computeGraphPoint(scales, point, axis)),
        );
        return (
          <Fragment key={axis}>
            <Path
              testID={`${axis}-series`}
              d={createPolylinesPath(polylines)}
              fill="none"
              stroke={SERIES_COLORS[axis]}
              strokeWidth={LINE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path
              d={createDotsPath(getIsolatedPoints(polylines), ISOLATED_POINT_RADIUS)}
              fill={SERIES_COLORS[axis]}
            />
          </Fragment>
        );
      })}
      <EpisodeDots
        episodes={episodes}
        computeCenter={(episode) =>
          computeGraphPoint(scales, getEpisodeMoment(episode), episode.axis)
        }
      />
    </G>
  );
}
