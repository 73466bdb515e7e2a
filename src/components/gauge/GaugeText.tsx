import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { computeTextMetrics } from '../../lib/gauge/textMetrics';
import { AppText, type AppTextProps } from '../common/AppText';

export interface GaugeTextProps extends AppTextProps {
  fontSize: number;
}

/** One line of gauge text. It grows with the screen instead of the system text size, so it fits. */
export function GaugeText({ fontSize, style, ...textProps }: GaugeTextProps): ReactElement {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[styles.text, computeTextMetrics(fontSize), style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
