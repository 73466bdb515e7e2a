import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { GAUGE_GAP, type GaugeLayout } from '../../lib/gauge/gaugeLayout';
import type { GaugePalette } from '../../lib/gauge/gaugePalette';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { TiltCard } from './TiltCard';

interface TiltCardsProps {
  layout: GaugeLayout;
  palette: GaugePalette;
}

export function TiltCards({ layout, palette }: TiltCardsProps): ReactElement {
  const { resetExtremes } = useAppRuntime().controllers.tilt;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const cardProps = {
    layout: layout.card,
    gaugePalette: palette,
    onPressNumber: () => setIsConfirmingReset(true),
  };
  return (
    <View style={[styles.cards, { flexDirection: layout.cardDirection }]}>
      <TiltCard axis="roll" {...cardProps} />
      <TiltCard axis="pitch" {...cardProps} />
      <ConfirmSheet
        isVisible={isConfirmingReset}
        title="Reset min and max?"
        message="The steepest roll and pitch start again from now. Your logs keep theirs."
        confirmLabel="Reset"
        onConfirm={resetExtremes}
        onClose={() => setIsConfirmingReset(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flex: 1, gap: GAUGE_GAP },
});
