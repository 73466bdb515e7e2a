import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { DRAWING_PALETTE } from '../../calibration/drawingPalette';
import { FRAME_HEIGHT, FRAME_WIDTH } from './DrawingFrame';

/** Sky and ridges that fill a DrawingFrame. */
export function SkyAndRidges(): ReactElement {
  const skyGradientId = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={skyGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={DRAWING_PALETTE.skyTop} />
          <Stop offset="0.45" stopColor={DRAWING_PALETTE.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={FRAME_WIDTH} height={FRAME_HEIGHT} fill={`url(#${skyGradientId})`} />
      <Path
        d="M0 56l30-18 24 14 34-26 30 24 22-10 36 22 40-30 26 16 30-18 48 30V160H0z"
        fill={DRAWING_PALETTE.farRidge}
      />
      <Path d="M0 76q40-16 80-6t84 2 78-4 78 4V160H0z" fill={DRAWING_PALETTE.nearRidge} />
    </G>
  );
}
