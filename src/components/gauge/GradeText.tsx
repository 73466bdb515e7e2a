import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import { formatDegrees, formatGrade } from '../../utils/formatters';
import type { CardPartProps } from './CardPartProps';
import { GaugeText } from './GaugeText';
import { Readout, type ReadoutAlignment } from './Readout';
import { TiltString } from './TiltString';

/** Fits "−999% grade" and "−89.9° slope". */
const WIDTH_EM = 5.8;

interface GradeTextProps extends CardPartProps {
  textAlign: ReadoutAlignment;
}

/** Shows the grade, or the degrees when the main number is already a percentage. */
export function GradeText({ axis, palette, scale, textAlign }: GradeTextProps): ReactElement {
  const isGradeShown = useSettings(({ units }) => units.angle === 'deg');
  const fontSize = CARD_METRICS.textFontSize * scale;
  return (
    <Readout
      testID="grade-value"
      variant="numberSmall"
      color={palette.text}
      fontSize={fontSize}
      widthEm={WIDTH_EM}
      textAlign={textAlign}
    >
      <TiltString axis={axis} formatAngle={isGradeShown ? formatGrade : formatDegrees} />
      <GaugeText color={palette.secondaryText} fontSize={fontSize}>
        {isGradeShown ? ' grade' : ' slope'}
      </GaugeText>
    </Readout>
  );
}
