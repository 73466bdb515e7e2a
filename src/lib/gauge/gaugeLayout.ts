import { sizes, spacing } from '../../constants/theme';
import type { Size } from '../../utils/geometry';
import { clampNumber } from '../../utils/math';
import { computeTiltCardLayout, type TiltCardLayout } from './tiltCardLayout';

export const GAUGE_GAP = spacing.sm;

/** The width of the position strip's three field groups, in ems of the value font. */
const STRIP_WIDTH_EM = { oneRow: 33, twoRows: 18 };
const STRIP_FONT_SIZE = { min: 13, max: 34 };
/** Keeps the strip in proportion on short screens. */
const AREA_HEIGHT_PER_STRIP_FONT_POINT = { oneRow: 15, twoRows: 28 };
const MIN_ONE_ROW_STRIP_WIDTH = 460;
/** Room for the location link inside the strip's border. */
const MIN_STRIP_HEIGHT = sizes.touchTarget + 2;

export interface StripLayout {
  isOneRow: boolean;
  height: number;
  fieldHeight: number;
  valueFontSize: number;
  labelFontSize: number;
}

export interface GaugeLayout {
  cardDirection: 'row' | 'column';
  card: TiltCardLayout;
  strip: StripLayout;
}

/** Divides `area` between the two tilt cards and the position strip. */
export function computeGaugeLayout(area: Size): GaugeLayout {
  const strip = computeStripLayout(area);
  const { width } = area;
  const height = area.height - strip.height - GAUGE_GAP;
  const cardDirection = width > 1.2 * height ? 'row' : 'column';
  const cardSize =
    cardDirection === 'row'
      ? { width: (width - GAUGE_GAP) / 2, height }
      : { width, height: (height - GAUGE_GAP) / 2 };
  return { cardDirection, card: computeTiltCardLayout(cardSize), strip };
}

function computeStripLayout({ width, height }: Size): StripLayout {
  const isOneRow = width >= MIN_ONE_ROW_STRIP_WIDTH;
  const form = isOneRow ? 'oneRow' : 'twoRows';
  const valueFontSize = clampNumber(
    Math.min(width / STRIP_WIDTH_EM[form], height / AREA_HEIGHT_PER_STRIP_FONT_POINT[form]),
    STRIP_FONT_SIZE.min,
    STRIP_FONT_SIZE.max,
  );
  const labelFontSize = Math.max(10, 0.54 * valueFontSize);
  const fieldHeight = 1.25 * (valueFontSize + labelFontSize);
  const verticalPadding = 0.85 * valueFontSize;
  return {
    isOneRow,
    valueFontSize,
    labelFontSize,
    fieldHeight,
    height: Math.max(MIN_STRIP_HEIGHT, (isOneRow ? 1 : 2) * fieldHeight + verticalPadding),
  };
}
