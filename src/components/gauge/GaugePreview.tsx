import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, typography } from '../../constants/theme';
import { useGaugePalette } from '../../hooks/useGaugePalette';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useTiltAngleValue } from '../../hooks/useTiltAngleValue';
import type { GaugePalette } from '../../lib/gauge/gaugePalette';
import { NUMBER_WIDTH_EM } from '../../lib/gauge/tiltCardLayout';
import { AXIS_LABELS } from '../../lib/gauge/tiltDirection';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import type { Size } from '../../utils/geometry';
import { GaugeBackground } from '../backgrounds/GaugeBackground';
import { AngleNumber } from './AngleNumber';
import { GaugeCard } from './GaugeCard';
import { GaugeText } from './GaugeText';
import { GaugeTitle } from './GaugeTitle';
import { TiltDial } from './TiltDial';

export const GAUGE_PREVIEW_ASPECT_RATIO = 2.1;

const CARD_INSET = 6;

interface GaugePreviewProps {
  aspectRatio?: number;
}

/** A live miniature of the gauge, for the screens that change its look. */
export function GaugePreview({
  aspectRatio = GAUGE_PREVIEW_ASPECT_RATIO,
}: GaugePreviewProps): ReactElement {
  const palette = useGaugePalette();
  const [area, measureArea] = useMeasuredSize();
  const contentSize = area && {
    width: (area.width - spacing.sm) / 2 - 2 * CARD_INSET,
    height: area.height - 2 * CARD_INSET,
  };
  return (
    <View
      accessible
      role="img"
      aria-label="Gauge preview"
      style={[styles.preview, { aspectRatio }]}
    >
      <GaugeBackground />
      <View style={styles.titleRow}>
        <GaugeTitle palette={palette} maxFontSize={typography.control.fontSize} />
      </View>
      <View testID="gauge-preview-area" onLayout={measureArea} style={styles.cards}>
        {contentSize && <PreviewCard axis="roll" contentSize={contentSize} palette={palette} />}
        {contentSize && <PreviewCard axis="pitch" contentSize={contentSize} palette={palette} />}
      </View>
    </View>
  );
}

interface PreviewCardProps {
  axis: TiltAxis;
  contentSize: Size;
  palette: GaugePalette;
}

/** Always in its normal colours: a phone held in the hand would otherwise turn the preview red. */
function PreviewCard({
  axis,
  contentSize: { width, height },
  palette,
}: PreviewCardProps): ReactElement {
  const angleDeg = useTiltAngleValue(axis);
  const isRow = width > 1.15 * height;
  const dialSize = isRow ? Math.min(height, 0.56 * width) : Math.min(width, 0.64 * height);
  const fontSize = isRow
    ? Math.min((width - dialSize) / NUMBER_WIDTH_EM, 0.5 * height)
    : 0.26 * dialSize;
  return (
    <GaugeCard palette={palette.ok} style={[styles.card, isRow && styles.rowCard]}>
      <TiltDial axis={axis} size={dialSize} angleDeg={angleDeg} level="ok" palette={palette} />
      <View style={[styles.readout, { width: NUMBER_WIDTH_EM * fontSize }]}>
        <GaugeText
          variant="labelSmall"
          color={palette.ok.secondaryText}
          fontSize={typography.labelSmall.fontSize}
        >
          {AXIS_LABELS[axis]}
        </GaugeText>
        <AngleNumber axis={axis} color={palette.ok.number} fontSize={fontSize} textAlign="center" />
      </View>
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  titleRow: { flexDirection: 'row' },
  cards: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', borderRadius: radii.md },
  rowCard: { flexDirection: 'row' },
  readout: { alignItems: 'center' },
});
