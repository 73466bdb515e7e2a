import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { useSettings } from '../../../hooks/useSettings';
import { DRAWING_PALETTE } from '../../calibration/drawingPalette';
import { DrawingFrame } from './DrawingFrame';
import { SkyAndRidges } from './SkyAndRidges';
import { TiltBadge } from './TiltBadge';

const LAYOUTS = {
  left: { steeringWheelX: 78, phoneX: 204 },
  right: { steeringWheelX: 242, phoneX: 116 },
};

export function DashboardDrawing(): ReactElement {
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  const { steeringWheelX, phoneX } = useSettings((settings) => LAYOUTS[settings.driverSide]);
  return (
    <DrawingFrame accessibilityLabel="A phone in a short mount on the dashboard, below the driver’s view of the trail">
      <SkyAndRidges />
      <Path d="M96 92q52-8 56-14t16-7h8q-10 3-2 8t46 13z" fill={DRAWING_PALETTE.skyHorizon} />
      <Path d="M22 104l30-15q108-9 216 0l30 15z" fill={bodyColor} />
      <Path d="M112 87l-9 10M208 87l9 10" stroke={DRAWING_PALETTE.bodyShade} strokeWidth={2.5} />
      <Path
        d="M0 0H320V110H312L296 16q-2-9-12-9H36q-10 0-12 9L8 110H0z"
        fill={DRAWING_PALETTE.cabFloor}
      />
      <Path d="M160 4V14" stroke={DRAWING_PALETTE.cabFloor} strokeWidth={5} />
      <Rect
        x={138}
        y={13}
        width={44}
        height={13}
        rx={5}
        fill={DRAWING_PALETTE.glass}
        stroke={DRAWING_PALETTE.cabFloor}
        strokeWidth={2.5}
      />
      <Path d="M0 102q160-14 320 0V160H0z" fill={DRAWING_PALETTE.dashboard} />
      <Path d="M0 102q160-14 320 0v9q-160-12-320 0z" fill={DRAWING_PALETTE.seat} />
      <AirVent centerX={16} />
      <AirVent centerX={304} />
      <SteeringWheel centerX={steeringWheelX} />
      <MountedPhone centerX={phoneX} />
    </DrawingFrame>
  );
}

interface DashboardPartProps {
  centerX: number;
}

function AirVent({ centerX }: DashboardPartProps): ReactElement {
  return (
    <G transform={`translate(${centerX} 130)`} stroke={DRAWING_PALETTE.seatBack} strokeWidth={1.6}>
      <Circle r={9} fill={DRAWING_PALETTE.cabFloor} />
      <Path d="M-7-3H7M-7 3H7" />
    </G>
  );
}

function SteeringWheel({ centerX }: DashboardPartProps): ReactElement {
  return (
    <G transform={`translate(${centerX} 142)`}>
      <Rect x={-30} y={-36} width={60} height={26} rx={13} fill={DRAWING_PALETTE.cabFloor} />
      <G stroke={DRAWING_PALETTE.steeringWheel} strokeWidth={1.2}>
        <Circle cx={-14} cy={-23} r={8} />
        <Circle cx={14} cy={-23} r={8} />
        <Path d="M-14-23l-4-3M14-23l2-5" />
      </G>
      <Circle r={44} stroke={DRAWING_PALETTE.cabFloor} strokeWidth={11} />
      <G stroke={DRAWING_PALETTE.seatBack} strokeWidth={8}>
        <Circle r={44} />
        <Path d="M-43 0L0 4 43 0" />
      </G>
      <Circle
        cy={5}
        r={14}
        fill={DRAWING_PALETTE.seat}
        stroke={DRAWING_PALETTE.cabFloor}
        strokeWidth={1.5}
      />
    </G>
  );
}

function MountedPhone({ centerX }: DashboardPartProps): ReactElement {
  return (
    <G transform={`translate(${centerX} 118)`}>
      <Rect x={-20} y={33} width={40} height={6} rx={3} fill={DRAWING_PALETTE.cabFloor} />
      <Rect x={-5} y={24} width={10} height={11} fill={DRAWING_PALETTE.seatBack} />
      <Rect x={-13} y={-30} width={26} height={60} rx={3} fill={DRAWING_PALETTE.steeringWheel} />
      <Rect
        x={-52}
        y={-26}
        width={104}
        height={52}
        rx={8}
        fill={colors.canvas}
        stroke={colors.textMain}
        strokeWidth={1.6}
      />
      <TiltBadge
        view="rear"
        centerX={-24}
        centerY={0}
        radius={20}
        clockwiseDeg={-8}
        color={colors.rollSeries}
      />
      <TiltBadge
        view="side"
        centerX={24}
        centerY={0}
        radius={20}
        clockwiseDeg={-10}
        color={colors.pitchSeries}
      />
    </G>
  );
}
