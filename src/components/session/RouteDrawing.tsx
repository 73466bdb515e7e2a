import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { hasPosition } from '../../lib/logging/sampleGaps';
import type { RouteProjection } from '../../lib/sessionReview/routeProjection';
import { listSegmentGaps, splitSegmentByLevel } from '../../lib/sessionReview/routeSections';
import { EpisodeDots } from './EpisodeDots';
import { Polylines } from './SvgMarks';

const LINE_WIDTH = 3.5;
/** In drawing order: where the route crosses itself, the higher level is on top. */
const LEVEL_LAYERS = [
  { level: 'ok', color: colors.accent },
  { level: 'warning', color: colors.warning },
  { level: 'danger', color: colors.danger },
] as const;

interface RouteDrawingProps {
  detail: SessionDetail;
  projection: RouteProjection;
}

export function RouteDrawing({
  detail: { routeSegments, episodes },
  projection: { projectPosition, size },
}: RouteDrawingProps): ReactElement {
  const alarmSettings = useSettings(({ alarms }) => alarms);
  const sections = routeSegments.flatMap((segment) => splitSegmentByLevel(segment, alarmSettings));
  const gapLines = listSegmentGaps(routeSegments).map((gap) => gap.map(projectPosition));
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Polylines
        polylines={gapLines}
        color={colors.textMuted}
        strokeWidth={1}
        strokeDasharray="2 3"
      />
      {LEVEL_LAYERS.map(({ level, color }) => (
        <Polylines
          key={level}
          polylines={sections
            .filter((section) => section.level === level)
            .map(({ points }) => points.map(projectPosition))}
          color={color}
          strokeWidth={LINE_WIDTH}
        />
      ))}
      <EpisodeDots episodes={episodes.filter(hasPosition)} computeCenter={projectPosition} />
    </Svg>
  );
}
