import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { useTiltText } from '../../hooks/useTiltText';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import { formatDegrees, formatGrade } from '../../utils/formatters';
import type { CardPartProps } from './CardPartProps';
import { GaugeText } from './GaugeText';

/** Shows the grade, or the degrees when the main number is already a percentage. */
export function GradeText({ axis, palette, scale }: CardPartProps): ReactElement {
  const isGradeShown = useSettings(({ units }) => units.angle === 'deg');
  const text = useTiltText(axis, isGradeShown ? formatGrade : formatDegrees);
  const fontSize = CARD_METRICS.textFontSize * scale;
  return (
    <GaugeText testID="grade-value" variant="numberSmall" color={palette.text} fontSize={fontSize}>
      {text}
      <GaugeText color={palette.secondaryText} fontSize={fontSize}>
        {isGradeShown ? ' grade' : ' slope'}
      </GaugeText>
    </GaugeText>
  );
}
