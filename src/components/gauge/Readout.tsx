import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { computeTextMetrics } from '../../lib/gauge/textMetrics';
import { GaugeText, type GaugeTextProps } from './GaugeText';

export type ReadoutAlignment = 'center' | 'right';

interface ReadoutProps extends Omit<GaugeTextProps, 'style'> {
  /** The width of the longest text. */
  widthEm: number;
  textAlign: ReadoutAlignment;
}

/** Text that changes many times a second. Its box is fixed, so a change lays out nothing else. */
export function Readout({ widthEm, textAlign, ...textProps }: ReadoutProps): ReactElement {
  const { fontSize, lineHeight } = computeTextMetrics(textProps.fontSize);
  // Android rounds `fontSize` up to a whole pixel, which would ellipsize the longest text.
  const textWidth = widthEm * (fontSize + 1 / PixelRatio.get());
  return (
    <View style={{ width: widthEm * fontSize, height: lineHeight }}>
      <GaugeText
        {...textProps}
        style={[styles.text, { width: textWidth, height: lineHeight, textAlign }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', top: 0, right: 0 },
});
