import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { useTiltSelection } from '../../hooks/useTiltSelection';
import { computeNumberFitScale, NUMBER_WIDTH_EM } from '../../lib/gauge/tiltCardLayout';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { formatTilt } from '../../utils/formatters';
import { Readout, type ReadoutAlignment } from './Readout';
import { TiltString } from './TiltString';

interface AngleNumberProps {
  axis: TiltAxis;
  color: string;
  fontSize: number;
  textAlign: ReadoutAlignment;
  testID?: string;
}

export function AngleNumber({ axis, fontSize, ...textProps }: AngleNumberProps): ReactElement {
  const unit = useSettings(({ units }) => units.angle);
  const formatAngle = (angleDeg: number | null): string => formatTilt(angleDeg, unit);
  const fitScale = useTiltSelection(axis, (angleDeg) =>
    computeNumberFitScale(formatAngle(angleDeg)),
  );
  return (
    <Readout
      {...textProps}
      variant="numberDisplay"
      fontSize={fontSize * fitScale}
      widthEm={NUMBER_WIDTH_EM / fitScale}
    >
      <TiltString axis={axis} formatAngle={formatAngle} />
    </Readout>
  );
}
