import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useGaugePalette } from '../../hooks/useGaugePalette';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { computeGaugeLayout, GAUGE_GAP } from '../../lib/gauge/gaugeLayout';
import { GaugeBackground } from '../backgrounds/GaugeBackground';
import { GaugeHeader } from './GaugeHeader';
import { PositionStrip } from './PositionStrip';
import { SensorUnavailableCard } from './SensorUnavailableCard';
import { TiltCards } from './TiltCards';

export function GaugeScreen(): ReactElement {
  const insets = useScreenInsets(true);
  const palette = useGaugePalette();
  const hasSensor = useAppStore('tilt', ({ status }) => status !== 'unavailable');
  const [area, measureArea] = useMeasuredSize();
  const layout = area && computeGaugeLayout(area);
  return (
    <View testID="gauge-screen" style={styles.screen}>
      <GaugeBackground />
      <View style={[styles.content, insets]}>
        <GaugeHeader palette={palette} />
        <View testID="gauge-area" onLayout={measureArea} style={styles.area}>
          {layout && (
            <>
              {hasSensor ? (
                <TiltCards layout={layout} palette={palette} />
              ) : (
                <SensorUnavailableCard palette={palette.ok} scale={layout.card.scale} />
              )}
              <PositionStrip layout={layout.strip} palette={palette.ok} />
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.canvas },
  content: { flex: 1, marginHorizontal: spacing.md, marginBottom: spacing.sm },
  area: { flex: 1, gap: GAUGE_GAP },
});
