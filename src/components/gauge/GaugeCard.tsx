import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii } from '../../constants/theme';
import type { CardPalette } from '../../lib/gauge/gaugePalette';

interface GaugeCardProps extends ViewProps {
  palette: CardPalette;
}

/** A translucent card on the user's background. */
export function GaugeCard({ palette, style, ...viewProps }: GaugeCardProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.fill, borderColor: palette.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.lg },
});
