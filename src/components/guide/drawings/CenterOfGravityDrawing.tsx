import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { toRadians } from '../../../utils/math';
import { DRAWING_PALETTE } from '../../calibration/drawingPalette';
import { DrawingFrame, FRAME_HEIGHT, FRAME_WIDTH } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';
import { DrawnVehicle } from './DrawnVehicle';
import { SkyAndRidges } from './SkyAndRidges';

const SLOPE_DEG = 24;
const PANEL_WIDTH = FRAME_WIDTH / 2;
/** Rises at `SLOPE_DEG` through the point that the vehicle stands on. */
const GROUND_LINE_PATH = 'M0 158.5L160 87.3';

export function CenterOfGravityDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="Two vehicles on the same side slope. With a roof load, the weight hangs over the downhill wheel.">
      <SkyAndRidges />
      <SlopePanel offsetX={0} label="Load low" gravityCenterHeight={24} color={colors.accent} />
      <SlopePanel
        offsetX={PANEL_WIDTH}
        label="Load high"
        gravityCenterHeight={58}
        color={colors.warning}
      >
        <Rect x={-25} y={-93} width={32} height={16} rx={3} fill={DRAWING_PALETTE.steeringWheel} />
        <Rect x={9} y={-89} width={16} height={12} rx={5} fill={colors.textSecondary} />
        <Path
          d="M-17-93v16M-1-93v16M17-89v12"
          stroke={DRAWING_PALETTE.cabFloor}
          strokeWidth={1.4}
        />
      </SlopePanel>
      <Path d={`M${PANEL_WIDTH} 0V${FRAME_HEIGHT}`} stroke={colors.card} strokeWidth={4} />
    </DrawingFrame>
  );
}

interface SlopePanelProps {
  offsetX: number;
  label: string;
  gravityCenterHeight: number;
  color: string;
  /** A load, in the vehicle's coordinates. */
  children?: ReactNode;
}

function SlopePanel({
  offsetX,
  label,
  gravityCenterHeight,
  color,
  children,
}: SlopePanelProps): ReactElement {
  const arrowLength = gravityCenterHeight / Math.cos(toRadians(SLOPE_DEG));
  const arrowPath = `M0 0V${arrowLength}m-4-6l4 6 4-6`;
  return (
    <G transform={`translate(${offsetX} 0)`}>
      <Path d={`${GROUND_LINE_PATH}V${FRAME_HEIGHT}H0z`} fill={DRAWING_PALETTE.ground} />
      <Path d={GROUND_LINE_PATH} stroke={colors.textMuted} strokeWidth={1.5} />
      <G transform={`translate(100 114) rotate(${-SLOPE_DEG})`}>
        <DrawnVehicle view="rear" scale={0.34} />
        {children}
        <G transform={`translate(0 ${-gravityCenterHeight}) rotate(${SLOPE_DEG})`}>
          <Path d={arrowPath} stroke={colors.canvas} strokeWidth={5.5} />
          <Path d={arrowPath} stroke={color} strokeWidth={2.5} />
          <Circle r={7} fill={color} stroke={colors.canvas} strokeWidth={1.5} />
          <Path d="M0-5A5 5 0 0 1 5 0H-5A5 5 0 0 0 0 5z" fill={colors.canvas} />
        </G>
      </G>
      <DrawingLabel x={148} y={148} textAnchor="end" fill={color} fontSize={14}>
        {label}
      </DrawingLabel>
    </G>
  );
}
