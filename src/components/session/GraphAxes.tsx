import { Fragment, type ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { colors, spacing, typography } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import type { GraphScales } from '../../lib/sessionReview/graphScales';
import { computeAngleTicks, computeTimeTicks } from '../../lib/sessionReview/graphTicks';

const { fontFamily, fontSize } = typography.numberCaption;
const LABEL_PROPS = { fontFamily, fontSize, fill: colors.textMuted };
/** The distance from the vertical centre of a digit to its baseline. */
const BASELINE_OFFSET = 0.35 * fontSize;

interface GraphAxesProps {
  scales: GraphScales;
}

export function GraphAxes({ scales }: GraphAxesProps): ReactElement {
  const angleUnit = useSettings(({ units }) => units.angle);
  const { left, right, bottom } = scales.plot;
  const zeroY = scales.angleScale(0);
  return (
    <G>
      {computeAngleTicks(scales, angleUnit).map(({ coordinate: y, label }) => (
        <Fragment key={y}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.border} strokeDasharray="2 4" />
          <SvgText {...LABEL_PROPS} x={left - spacing.sm} y={y + BASELINE_OFFSET} textAnchor="end">
            {label}
          </SvgText>
        </Fragment>
      ))}
      <Line x1={left} x2={right} y1={zeroY} y2={zeroY} stroke={colors.border} />
      {computeTimeTicks(scales).map(({ coordinate: x, label }) => (
        <Fragment key={x}>
          <Line x1={x} x2={x} y1={bottom} y2={bottom + spacing.xs} stroke={colors.textMuted} />
          <SvgText {...LABEL_PROPS} x={x} y={bottom + spacing.sm + fontSize} textAnchor="middle">
            {label}
          </SvgText>
        </Fragment>
      ))}
    </G>
  );
}
