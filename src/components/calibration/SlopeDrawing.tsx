import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { GroundScene } from './GroundScene';

const DRAWN_SLOPE_DEG = 6;
const WHEEL_MARKERS_PATH = 'M-43 5l6 10h-12zM43 5l6 10h-12z';
const TURN_ARROW_PATH = 'M86-20h22a17 17 0 0 0 0-34H88M96-62l-8 8 8 8';

interface SlopeDrawingProps {
  isTurnedRound: boolean;
}

export function SlopeDrawing({ isTurnedRound }: SlopeDrawingProps): ReactElement {
  return (
    <GroundScene
      accessibilityLabel={
        isTurnedRound
          ? 'The vehicle on the same spot, facing the other way'
          : 'A vehicle parked on a slope, with its wheel positions marked'
      }
      slopeDeg={DRAWN_SLOPE_DEG}
      isFacingLeft={isTurnedRound}
    >
      <G strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d={WHEEL_MARKERS_PATH} fill={colors.textMain} />
        {isTurnedRound && <Path d={TURN_ARROW_PATH} fill="none" stroke={colors.accent} />}
      </G>
    </GroundScene>
  );
}
