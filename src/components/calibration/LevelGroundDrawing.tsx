import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { DRAWING_PALETTE } from './drawingPalette';
import { GroundScene } from './GroundScene';

export function LevelGroundDrawing(): ReactElement {
  return (
    <GroundScene accessibilityLabel="A vehicle parked on level ground, with the phone in its mount">
      <SpiritLevel />
      <MountedPhoneCallout />
    </GroundScene>
  );
}

function SpiritLevel(): ReactElement {
  return (
    <G transform="translate(0 17)" stroke={colors.accent} strokeWidth={1.2}>
      <Rect
        transform="translate(-38 -7)"
        width={76}
        height={14}
        rx={7}
        fill={colors.accentSurface}
      />
      <Path d="M-11-7V7M11-7V7" />
      <Ellipse rx={7} ry={3.5} fill={colors.accent} />
    </G>
  );
}

function MountedPhoneCallout(): ReactElement {
  return (
    <G transform="translate(112 -58)" strokeLinecap="round">
      <Path d="M-33 0L-86 8" stroke={colors.accent} strokeWidth={1.2} strokeDasharray="1 4" />
      <Circle r={32} fill={colors.card} />
      <Path d="M-24 21Q0 15 24 21A32 32 0 0 1-24 21z" fill={DRAWING_PALETTE.dashboard} />
      <Path d="M0 10V20M-7 21H7" stroke={DRAWING_PALETTE.steeringWheel} strokeWidth={4} />
      <Rect
        transform="translate(-14 -9)"
        width={28}
        height={10}
        rx={2}
        fill={DRAWING_PALETTE.steeringWheel}
      />
      <Rect
        transform="translate(-10 -23)"
        width={20}
        height={36}
        rx={4}
        fill={colors.accentSurface}
        stroke={colors.textMain}
        strokeWidth={1.4}
      />
      <G fill="none" stroke={colors.accent} strokeWidth={1.2}>
        <Circle cy={-6} r={4} />
        <Path d="M-6.5-6h3M3.5-6h3M0-12.5v3M0-2.5v3" />
        <Path d="M-2.5-19.5h5M-3.5 9.5h7" stroke={colors.textMain} />
        <Circle r={32} />
      </G>
    </G>
  );
}
