import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { useTiltText } from '../../hooks/useTiltText';
import { computeNumberFitScale } from '../../lib/gauge/tiltCardLayout';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { formatTilt } from '../../utils/formatters';
import { GaugeText } from './GaugeText';

interface AngleNumberProps {
  axis: TiltAxis;
  color: string;
  fontSize: number;
  testID?: string;
}

export function AngleNumber({ axis, color, fontSize, testID }: AngleNumberProps): ReactElement {
  const unit = useSettings(({ units }) => units.angle);
  const text = useTiltText(axis, (angleDeg) => formatTilt(angleDeg, unit));
  return (
    <GaugeText
      testID={testID}
      variant="numberDisplay"
      color={color}
      fontSize={fontSize * computeNumberFitScale(text)}
    >
      {text}
    </GaugeText>
  );
}
