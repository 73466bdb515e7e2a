import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import type { Point } from '../../../utils/geometry';
import { DrawingFrame, FRAME_WIDTH } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';

const DANGER_Y = 50;
const WARNING_Y = 84;
const SPAN_Y = 126;
const DANGER_START_X = 100;
const SOUND_START_X = 152;
const SOUND_END_X = 268;

/** Passes through the three marked points. */
const ANGLE_PATH =
  'M0 116C50 116 76 84 100 50S136 22 152 22C190 22 196 58 222 64S256 68 268 84 298 110 320 112';

export function AlarmTimelineDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="A graph of the angle. The sound starts after the delay in danger, and stops below warning.">
      <Rect width={FRAME_WIDTH} height={WARNING_Y} fill={colors.warningSurface} />
      <Rect width={FRAME_WIDTH} height={DANGER_Y} fill={colors.dangerSurface} />
      <LimitLine label="Danger" y={DANGER_Y} color={colors.textError} />
      <LimitLine label="Warning" y={WARNING_Y} color={colors.warning} />
      <Path d={ANGLE_PATH} stroke={colors.textMain} strokeWidth={2.5} />
      <TimeMarker x={DANGER_START_X} y={DANGER_Y} />
      <TimeMarker x={SOUND_START_X} y={22} />
      <TimeMarker x={SOUND_END_X} y={WARNING_Y} />
      <TimeSpan
        label="Delay"
        startX={DANGER_START_X}
        endX={SOUND_START_X}
        color={colors.textSecondary}
      />
      <TimeSpan label="Sound" startX={SOUND_START_X} endX={SOUND_END_X} color={colors.danger} />
    </DrawingFrame>
  );
}

function LimitLine({ label, y, color }: { label: string; y: number; color: string }): ReactElement {
  return (
    <G>
      <Path d={`M0 ${y}H${FRAME_WIDTH}`} stroke={color} strokeOpacity={0.7} />
      <DrawingLabel x={10} y={y - 7} fill={color} textAnchor="start">
        {label}
      </DrawingLabel>
    </G>
  );
}

function TimeMarker({ x, y }: Point): ReactElement {
  return (
    <G stroke={colors.textMain}>
      <Path d={`M${x} ${y}V${SPAN_Y}`} strokeOpacity={0.6} strokeDasharray="1 4" />
      <Circle cx={x} cy={y} r={4} fill={colors.canvas} strokeWidth={2} />
    </G>
  );
}

interface TimeSpanProps {
  label: string;
  startX: number;
  endX: number;
  color: string;
}

function TimeSpan({ label, startX, endX, color }: TimeSpanProps): ReactElement {
  return (
    <G>
      <Rect x={startX + 1} y={SPAN_Y} width={endX - startX - 2} height={22} rx={6} fill={color} />
      <DrawingLabel x={(startX + endX) / 2} y={SPAN_Y + 15} fill={colors.textOnFill}>
        {label}
      </DrawingLabel>
    </G>
  );
}
