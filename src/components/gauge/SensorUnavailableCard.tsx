import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../constants/theme';
import type { CardPalette } from '../../lib/gauge/gaugePalette';
import { Icon } from '../common/Icon';
import { GaugeCard } from './GaugeCard';
import { GaugeText } from './GaugeText';

const ICON_SIZE = 56;
const MAX_MESSAGE_WIDTH = 320;

interface SensorUnavailableCardProps {
  palette: CardPalette;
  scale: number;
}

export function SensorUnavailableCard({
  palette,
  scale,
}: SensorUnavailableCardProps): ReactElement {
  const textScale = Math.max(1, scale);
  return (
    <GaugeCard role="alert" accessible palette={palette} style={styles.card}>
      <Icon name="warning-outline" size={ICON_SIZE * scale} color={palette.warningZone} />
      <GaugeText
        variant="title"
        color={palette.text}
        fontSize={typography.title.fontSize * textScale}
      >
        Tilt sensor unavailable
      </GaugeText>
      <GaugeText
        color={palette.secondaryText}
        fontSize={typography.body.fontSize * textScale}
        numberOfLines={4}
        style={[styles.message, { maxWidth: MAX_MESSAGE_WIDTH * textScale }]}
      >
        This device reports no motion sensor, so there are no angles and no alarms. Position and
        trip still work.
      </GaugeText>
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: { textAlign: 'center' },
});
