import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { DrawingFrame, FRAME_HEIGHT, FRAME_WIDTH } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';
import { DrawnVehicle } from './DrawnVehicle';
import { SkyAndRidges } from './SkyAndRidges';

const GROUND_Y = 76;

export function BrakingDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="Braking on level ground. Gyroscope fusion stays level, while Accelerometer shows a false dip.">
      <SkyAndRidges />
      <Rect y={GROUND_Y} width={FRAME_WIDTH} height={FRAME_HEIGHT} fill={colors.canvas} />
      <Rect x={172} y={GROUND_Y} width={96} height={FRAME_HEIGHT} fill={colors.raised} />
      <Path d={`M0 ${GROUND_Y}H${FRAME_WIDTH}`} stroke={colors.accent} strokeWidth={1.5} />
      <Path
        d="M134 40h22M124 50h30M138 60h18"
        stroke={colors.textMain}
        strokeOpacity={0.5}
        strokeWidth={2}
      />
      <G transform={`translate(220 ${GROUND_Y})`}>
        <DrawnVehicle view="side" scale={0.25} />
      </G>
      <DrawingLabel x={10} y={22} textAnchor="start">
        Braking on level ground
      </DrawingLabel>

      <DrawingLabel x={10} y={102} textAnchor="start" fill={colors.accent}>
        Gyroscope fusion
      </DrawingLabel>
      <Path d="M114 98h58q20 2 48 2t48-2h42" stroke={colors.accent} strokeWidth={2} />
      <DrawingLabel x={10} y={126} textAnchor="start" fill={colors.pitchSeries}>
        Accelerometer
      </DrawingLabel>
      <Path
        d="M114 122l8-2 7 4 8-4 7 3 8-2 8 2 12-1 10 24 9 3 8-4 9 5 8-4 9 3 8-4 9 4 8-2 8 1 10-27 9 3 8-4 8 4 8-3 9 1"
        stroke={colors.pitchSeries}
        strokeWidth={2}
      />
      <DrawingLabel x={220} y={134} fill={colors.textSecondary}>
        False pitch
      </DrawingLabel>
    </DrawingFrame>
  );
}
