import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SERIES_COLORS } from '../../constants/seriesColors';
import { colors, radii } from '../../constants/theme';
import { computeGraphPoint, type GraphScales } from '../../lib/sessionReview/graphScales';
import type { Moment } from '../../lib/sessionReview/moments';
import { SERIES_DRAW_ORDER } from './GraphSeries';

const DOT_SIZE = 12;

interface GraphCursorProps {
  scales: GraphScales;
  moment: Moment;
}

export function GraphCursor({ scales, moment }: GraphCursorProps): ReactElement {
  return (
    <>
      <View
        style={[styles.line, { left: scales.timeScale(moment.timeMs), height: scales.plot.bottom }]}
      />
      {SERIES_DRAW_ORDER.map((axis) => {
        const [left, top] = computeGraphPoint(scales, moment, axis);
        return (
          <View
            key={axis}
            style={[styles.dot, { left, top, backgroundColor: SERIES_COLORS[axis] }]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.textMain,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
