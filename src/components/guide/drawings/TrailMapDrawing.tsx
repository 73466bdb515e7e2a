import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { DRAWING_PALETTE } from '../../calibration/drawingPalette';
import { DrawingFrame, FRAME_HEIGHT, FRAME_WIDTH } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';
import { DrawnVehicle } from './DrawnVehicle';

const CONTOUR_PATH = 'M-20 0C-21-9-10-15-1-12S19-14 21-3 11 9 3 12-19 9-20 0z';
const CONTOUR_SCALES = [4.4, 3.5, 2.6, 1.7, 0.8];
const HILL_TRANSFORMS = ['translate(62 30) rotate(-14)', 'translate(232 150) rotate(168)'];

export function TrailMapDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="A vehicle following a trail between two hills, with a compass">
      <Rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill={DRAWING_PALETTE.nearRidge} />
      {HILL_TRANSFORMS.map((transform) => (
        <G
          key={transform}
          transform={transform}
          fill={DRAWING_PALETTE.skyHorizon}
          fillOpacity={0.16}
          stroke={DRAWING_PALETTE.skyHorizon}
        >
          {CONTOUR_SCALES.map((scale) => (
            <Path
              key={scale}
              d={CONTOUR_PATH}
              transform={`scale(${scale})`}
              strokeWidth={0.8 / scale}
            />
          ))}
        </G>
      ))}
      <G stroke={colors.accent} strokeWidth={3}>
        <Path d="M26 134C58 142 62 104 92 106S130 98 168 76" />
        <Path d="M168 76C206 54 196 26 226 0" strokeDasharray="0.5 7" />
        <Circle cx={26} cy={134} r={5} fill={colors.canvas} />
      </G>
      <G transform="translate(164 78) rotate(60)">
        <DrawnVehicle view="top" scale={0.14} />
      </G>
      <Compass />
    </DrawingFrame>
  );
}

function Compass(): ReactElement {
  return (
    <G transform="translate(272 48)">
      <Circle r={36} fill={colors.canvas} stroke={colors.accent} strokeWidth={1.2} />
      <Path
        d="M26 0h5M-26 0h-5M0 26v5M20 20l2 2M-20 20l-2 2M20-20l2-2M-20-20l-2-2"
        stroke={colors.textSecondary}
        strokeWidth={1.4}
      />
      <Path d="M0-18L6 0H-6z" fill={colors.accent} />
      <Path d="M0 18L6 0H-6z" fill={colors.textMuted} />
      <Circle r={2} fill={colors.canvas} />
      <DrawingLabel y={-22} fill={colors.accent}>
        N
      </DrawingLabel>
    </G>
  );
}
