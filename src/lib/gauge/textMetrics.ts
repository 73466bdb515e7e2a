import { typography } from '../../constants/theme';

const MIN_FONT_SIZE = typography.labelSmall.fontSize;
export const LINE_HEIGHT_EM = 1.2;

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
}

/** Returns the metrics of gauge text at `scaledFontSize`, or at the smallest readable size. */
export function computeTextMetrics(scaledFontSize: number): TextMetrics {
  const fontSize = Math.max(MIN_FONT_SIZE, scaledFontSize);
  return { fontSize, lineHeight: LINE_HEIGHT_EM * fontSize };
}
