import type { ReactElement } from 'react';

import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import { useFocusedAppStore } from '../../hooks/useFocusedAppStore';
import { describeTiltDirection } from '../../lib/gauge/tiltDirection';
import { getAxisAngleDeg } from '../../lib/tilt/tiltState';
import type { CardPartProps } from './CardPartProps';
import { GaugeText } from './GaugeText';

/** Says which way the vehicle leans, or why there is no reading. */
export function DirectionText({ axis, palette, scale }: CardPartProps): ReactElement {
  const text = useFocusedAppStore('tilt', ({ reading, status }) => {
    if (reading) return describeTiltDirection(axis, getAxisAngleDeg(reading, axis));
    return status === 'stalled' ? 'Sensor stalled' : 'Starting…';
  });
  return (
    <GaugeText variant="control" color={palette.text} fontSize={CARD_METRICS.textFontSize * scale}>
      {text}
    </GaugeText>
  );
}
