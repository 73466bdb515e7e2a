import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const size = { width: widthEm * fontSize, height: lineHeight };
  return (
    <View style={size}>
      <GaugeText {...textProps} style={[styles.text, size, { textAlign }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', top: 0, left: 0 },
});
