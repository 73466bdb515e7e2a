import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { DrawingFrame } from './DrawingFrame';
import { DrawingLabel } from './DrawingLabel';
import { TiltBadge } from './TiltBadge';

const LEVELS = [
  { label: 'Within limits', effect: 'No alarm', color: colors.accent, centerX: 58, rollDeg: 7 },
  { label: 'Warning', effect: 'Colour only', color: colors.warning, centerX: 160, rollDeg: 21 },
  { label: 'Danger', effect: 'Alarm sounds', color: colors.danger, centerX: 262, rollDeg: 32 },
];

export function AlarmLevelsDrawing(): ReactElement {
  return (
    <DrawingFrame accessibilityLabel="A vehicle leaning further: within limits, then a yellow warning, then red danger with sound">
      {LEVELS.map(({ label, effect, color, centerX, rollDeg }) => (
        <G key={label}>
          <TiltBadge
            view="rear"
            centerX={centerX}
            centerY={62}
            radius={44}
            clockwiseDeg={-rollDeg}
            color={color}
          />
          <DrawingLabel x={centerX} y={127} fill={color} fontSize={14}>
            {label}
          </DrawingLabel>
          <DrawingLabel x={centerX} y={145} fill={colors.textSecondary}>
            {effect}
          </DrawingLabel>
        </G>
      ))}
    </DrawingFrame>
  );
}
