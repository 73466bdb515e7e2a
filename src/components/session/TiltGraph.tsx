import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { useGraphCursorGesture } from '../../hooks/useGraphCursorGesture';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { createGraphScales, findMomentAtX } from '../../lib/sessionReview/graphScales';
import type { Moment } from '../../lib/sessionReview/moments';
import type { Size } from '../../utils/geometry';
import { GraphAxes } from './GraphAxes';
import { GraphCursor } from './GraphCursor';
import { GraphSeries } from './GraphSeries';

export interface TiltGraphProps {
  detail: SessionDetail;
  moments: readonly Moment[];
  cursor: Moment;
  size: Size;
  onDrag: (moment: Moment) => void;
  onSelect: (moment: Moment) => void;
}

export function TiltGraph({
  detail,
  moments,
  cursor,
  size,
  onDrag,
  onSelect,
}: TiltGraphProps): ReactElement {
  const scales = useMemo(
    () => createGraphScales(detail.session, moments, size),
    [detail.session, moments, size],
  );
  const gesture = useGraphCursorGesture((x, phase) => {
    const moment = findMomentAtX(scales, moments, x);
    if (moment === undefined) return;
    if (phase === 'drag') onDrag(moment);
    else onSelect(moment);
  });

  // The cursor is outside the Svg, so that moving it does not rasterise the series again.
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          <GraphAxes scales={scales} />
          <GraphSeries detail={detail} scales={scales} />
        </Svg>
        <GraphCursor scales={scales} moment={cursor} />
      </View>
    </GestureDetector>
  );
}
