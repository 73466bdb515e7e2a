import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { DRAWING_PALETTE } from '../../calibration/drawingPalette';
import { DrawingFrame } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';
import { DrawnVehicle } from './DrawnVehicle';
import { SkyAndRidges } from './SkyAndRidges';

const PINES_PATH =
  'M30 116v-10H15l10-17h-6l9-16h-4l8-17 8 17h-4l9 16h-6l10 17H34v10zM286 142v-11h-17l11-19h-6l10-18h-5l9-20 9 20h-5l10 18h-6l11 19h-17v11z';

export function LevelingBlocksDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="A vehicle with a roof tent standing level on a slope, with blocks under its low wheels">
      <SkyAndRidges />
      <Path d={PINES_PATH} fill={DRAWING_PALETTE.ground} />
      <G fill={colors.accent} stroke={DRAWING_PALETTE.ground}>
        <Rect x={188} y={121} width={28} height={5} rx={1} />
        <Rect x={176} y={126} width={40} height={5} rx={1} />
        <Rect x={176} y={131} width={40} height={6} rx={1} />
      </G>
      <Path d="M0 107L320 146V160H0z" fill={DRAWING_PALETTE.ground} />
      <Path d="M0 107L320 146" stroke={colors.textMuted} strokeWidth={1.5} />
      <G transform="translate(156 121)">
        <DrawnVehicle view="side" scale={0.33} />
        <Path d="M-56-75L-50-104 22-75z" fill={colors.textSecondary} />
        <Path d="M-46-80l2-15 34 15z" fill={DRAWING_PALETTE.glass} />
        <Path d="M-57-75H22L-52-105" stroke={DRAWING_PALETTE.cabFloor} strokeWidth={3.5} />
      </G>
      <G transform="translate(256 24)" stroke={colors.accent} strokeWidth={1.2}>
        <Rect x={-38} y={-8} width={76} height={16} rx={8} fill={colors.canvas} />
        <Path d="M-11-8V8M11-8V8" />
        <Ellipse rx={7} ry={4} fill={colors.accent} />
      </G>
      <DrawingLabel x={176} y={151} fill={colors.accent}>
        Raise the low wheels
      </DrawingLabel>
    </DrawingFrame>
  );
}
