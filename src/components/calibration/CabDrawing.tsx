import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, radii } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { DRAWING_PALETTE } from './drawingPalette';

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 190;
const SEAT_OFFSET_X = 48;
const PHONE_Y = 78;

interface CabDrawingProps {
  /** Counter-clockwise seen from above, so a negative angle turns the screen to the left seat. */
  mountYawDeg: number;
}

/** The cab from above, nose up, with the phone on the dashboard and the direction that it faces. */
export function CabDrawing({ mountYawDeg }: CabDrawingProps): ReactElement {
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  const isDriverOnLeft = useSettings((settings) => settings.driverSide === 'left');
  return (
    <View accessible role="img" aria-label="The phone in the cab, from above" style={styles.frame}>
      <Svg viewBox={`${-VIEW_WIDTH / 2} 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} width="100%" height="100%">
        <CabBody color={bodyColor} />
        <Seat x={-SEAT_OFFSET_X} />
        <Seat x={SEAT_OFFSET_X} />
        <SteeringWheel x={isDriverOnLeft ? -SEAT_OFFSET_X : SEAT_OFFSET_X} />
        <ForwardArrow />
        <Phone mountYawDeg={mountYawDeg} />
      </Svg>
    </View>
  );
}

function CabBody({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Rect
        transform="translate(-108 -20)"
        width={216}
        height={50}
        rx={9}
        fill={DRAWING_PALETTE.dashboard}
      />
      <Rect
        transform="translate(-122 66)"
        width={244}
        height={10}
        rx={5}
        fill={DRAWING_PALETTE.seat}
      />
      <Path d="M-86 0H86l6 36q8 6 8 18V190H-100V54q0-12 8-18z" fill={color} />
      <Path
        d="M-50 0l-4 28M50 0l4 28"
        stroke={DRAWING_PALETTE.bodyShade}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M-90 62H90V190H-90z" fill={DRAWING_PALETTE.cabFloor} />
      <Rect
        transform="translate(-12 84)"
        width={24}
        height={96}
        rx={7}
        fill={DRAWING_PALETTE.dashboard}
      />
      <Circle cy={132} r={5} fill={DRAWING_PALETTE.seatBack} />
      <Path d="M-90 60H90V94Q0 84-90 94z" fill={DRAWING_PALETTE.dashboard} />
      <Path d="M-84 48Q0 30 84 48l6 20Q0 54-90 68z" fill={DRAWING_PALETTE.glass} />
    </G>
  );
}

function Seat({ x }: { x: number }): ReactElement {
  return (
    <G transform={`translate(${x} 122)`}>
      <Rect
        transform="translate(-27 0)"
        width={54}
        height={50}
        rx={12}
        fill={DRAWING_PALETTE.seat}
      />
      <Path
        d="M-14 6V38M14 6V38"
        stroke={DRAWING_PALETTE.dashboard}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Rect
        transform="translate(-29 40)"
        width={58}
        height={17}
        rx={8}
        fill={DRAWING_PALETTE.seatBack}
      />
      <Rect
        transform="translate(-13 50)"
        width={26}
        height={11}
        rx={5}
        fill={DRAWING_PALETTE.dashboard}
      />
    </G>
  );
}

function SteeringWheel({ x }: { x: number }): ReactElement {
  return (
    <G transform={`translate(${x} 104)`}>
      <Rect
        transform="translate(-20 -29)"
        width={40}
        height={14}
        rx={7}
        fill={DRAWING_PALETTE.seat}
      />
      <Rect transform="translate(-5 -16)" width={10} height={16} fill={DRAWING_PALETTE.seat} />
      <Ellipse
        rx={21}
        ry={8}
        fill="none"
        stroke={DRAWING_PALETTE.steeringWheel}
        strokeWidth={3.5}
      />
      <Path d="M-21 0H21M0 0V8" stroke={DRAWING_PALETTE.steeringWheel} strokeWidth={3} />
    </G>
  );
}

function ForwardArrow(): ReactElement {
  return (
    <G fill="none" stroke={colors.textMain} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={`M0 12V${VIEW_HEIGHT}`}
        strokeWidth={1.2}
        strokeDasharray="2 5"
        strokeOpacity={0.7}
      />
      <Path d="M-7 16l7-8 7 8" strokeWidth={2.5} />
    </G>
  );
}

function Phone({ mountYawDeg }: CabDrawingProps): ReactElement {
  return (
    <G transform={`translate(0 ${PHONE_Y}) rotate(${-mountYawDeg})`}>
      <Path d="M-19 4H19L36 78Q0 92-36 78z" fill={colors.accent} fillOpacity={0.22} />
      <Path d="M0 4V85" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
      <Rect
        transform="translate(-6 -11)"
        width={12}
        height={9}
        rx={3}
        fill={DRAWING_PALETTE.steeringWheel}
      />
      <Rect transform="translate(-23 -4)" width={46} height={8} rx={4} fill={colors.textMain} />
      <Path d="M-18 4H18" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIEW_WIDTH / VIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.canvas,
  },
});
