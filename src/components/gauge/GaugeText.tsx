import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '../../constants/theme';
import { AppText, type AppTextProps } from '../common/AppText';

const MIN_FONT_SIZE = typography.labelSmall.fontSize;
const LINE_HEIGHT_EM = 1.2;

interface GaugeTextProps extends AppTextProps {
  fontSize: number;
}

/** One line of gauge text. It grows with the screen instead of the system text size, so it fits. */
export function GaugeText({ fontSize, style, ...textProps }: GaugeTextProps): ReactElement {
  const readableSize = Math.max(MIN_FONT_SIZE, fontSize);
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[
        styles.text,
        { fontSize: readableSize, lineHeight: LINE_HEIGHT_EM * readableSize },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
