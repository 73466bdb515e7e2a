import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDuration } from '../../utils/formatters';
import { GaugeText } from '../gauge/GaugeText';
import type { TripLayout } from './tripLayout';

/** An upper bound on the mean width of the timer's digits and colons. */
const CHARACTER_WIDTH_EM = 0.5;

interface TripTimerProps {
  layout: TripLayout;
}

export function TripTimer({ layout }: TripTimerProps): ReactElement {
  const timeText = useAppStore('trip', ({ elapsedMs }) => formatDuration(elapsedMs));
  const isRunning = useAppStore('trip', ({ state }) => state === 'running');
  const fittingFontSize = layout.contentWidth / (timeText.length * CHARACTER_WIDTH_EM);
  return (
    <GaugeText
      aria-label={`Trip time ${timeText}`}
      variant="numberDisplay"
      color={isRunning ? colors.textMain : colors.textSecondary}
      fontSize={Math.min(layout.maxTimerFontSize, fittingFontSize)}
      style={styles.timer}
    >
      {timeText}
    </GaugeText>
  );
}

const styles = StyleSheet.create({
  timer: { textAlign: 'center' },
});
