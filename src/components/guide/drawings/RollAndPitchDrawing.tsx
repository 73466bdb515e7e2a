import type { ReactElement } from 'react';

import { colors } from '../../../constants/theme';
import { useSettings } from '../../../hooks/useSettings';
import { getClockwiseSign } from '../../../lib/gauge/tiltDirection';
import { DrawingFrame } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';
import { TiltBadge } from './TiltBadge';

const EXAMPLE_ANGLE_DEG = 15;

export function RollAndPitchDrawing(): ReactElement {
  const driverSide = useSettings((settings) => settings.driverSide);
  return (
    <DrawingFrame accessibilityLabel="Roll is the lean seen from behind. Pitch is the climb seen from the side.">
      <TiltBadge
        view="rear"
        centerX={86}
        centerY={68}
        radius={56}
        clockwiseDeg={getClockwiseSign('roll', driverSide) * EXAMPLE_ANGLE_DEG}
        color={colors.rollSeries}
      />
      <DrawingLabel x={86} y={146} fill={colors.rollSeries}>
        Roll: driver side down
      </DrawingLabel>
      <TiltBadge
        view="side"
        centerX={234}
        centerY={68}
        radius={56}
        clockwiseDeg={getClockwiseSign('pitch', driverSide) * EXAMPLE_ANGLE_DEG}
        color={colors.pitchSeries}
      />
      <DrawingLabel x={234} y={146} fill={colors.pitchSeries}>
        Pitch: nose up
      </DrawingLabel>
    </DrawingFrame>
  );
}
