import type { Size } from '../../utils/geometry';
import { LINE_HEIGHT_EM } from './textMetrics';

export interface TiltCardLayout {
  /**
   * `wide`: the dial beside a column with all the text. `compact`: the dial beside the number, with
   * the other text above and below them. `tall`: as `compact`, with the dial above the number.
   */
  form: 'wide' | 'compact' | 'tall';
  /** Multiplies the sizes of everything except the dial and the number. */
  scale: number;
  /** The width inside the border and padding. */
  contentWidth: number;
  dialSize: number;
  numberFontSize: number;
}

/** Sizes at scale 1. */
export const CARD_METRICS = {
  padding: 10,
  gap: 4,
  labelHeight: 20,
  textHeight: 20,
  textFontSize: 15,
  badgeHeight: 24,
  barHeight: 12,
};
export const CARD_BORDER_WIDTH = 2;

/** The width of "−23.4°" in the numeric font. Longer text is scaled down to this width. */
export const NUMBER_WIDTH_EM = 2.64;
const NUMBER_CHARACTER_COUNT = 6;
const DIGIT_WIDTH_EM = 0.51;

const WIDE_CARD: Size = { width: 366, height: 236 };
/** The number grows past `min` into any width that the dial is too short to use. */
const WIDE_NUMBER_FONT_SIZE = { min: 58, max: 64 };
const COMPACT_CARD: Size = { width: 230, height: 250 };
const TALL_CARD: Size = { width: 300, height: 520 };
const MIN_WIDE_CARD_WIDTH = 280;

export function computeTiltCardLayout(card: Size): TiltCardLayout {
  if (card.height > 1.15 * card.width) return computeTallLayout(card);
  return card.width >= MIN_WIDE_CARD_WIDTH ? computeWideLayout(card) : computeCompactLayout(card);
}

/** Returns the factor, at most 1, that fits `text` into the number's width. */
export function computeNumberFitScale(text: string): number {
  // "%" is as wide as ".", "°" and part of a digit, so it counts as three characters.
  const characterCount = text.length + (text.endsWith('%') ? 2 : 0);
  const extraWidthEm = Math.max(0, characterCount - NUMBER_CHARACTER_COUNT) * DIGIT_WIDTH_EM;
  return NUMBER_WIDTH_EM / (NUMBER_WIDTH_EM + extraWidthEm);
}

function computeWideLayout(card: Size): TiltCardLayout {
  const scale = computeScale(card, WIDE_CARD);
  const space = computeDialSpace(card, scale, [CARD_METRICS.barHeight]);
  const minNumberWidth = WIDE_NUMBER_FONT_SIZE.min * scale * NUMBER_WIDTH_EM;
  const dialSize = Math.min(space.height, space.width - minNumberWidth);
  const numberFontSize = Math.min(
    (space.width - dialSize) / NUMBER_WIDTH_EM,
    WIDE_NUMBER_FONT_SIZE.max * scale,
  );
  return { form: 'wide', scale, contentWidth: space.width, dialSize, numberFontSize };
}

const STACKED_ROW_HEIGHTS = [
  CARD_METRICS.labelHeight,
  CARD_METRICS.textHeight,
  CARD_METRICS.badgeHeight,
  CARD_METRICS.barHeight,
];

function computeCompactLayout(card: Size): TiltCardLayout {
  const scale = computeScale(card, COMPACT_CARD);
  const space = computeDialSpace(card, scale, STACKED_ROW_HEIGHTS);
  const dialSize = Math.min(space.height, space.width / 2);
  const numberFontSize = Math.min(
    (space.width - dialSize) / NUMBER_WIDTH_EM,
    space.height / LINE_HEIGHT_EM,
  );
  return { form: 'compact', scale, contentWidth: space.width, dialSize, numberFontSize };
}

function computeTallLayout(card: Size): TiltCardLayout {
  const scale = Math.max(
    computeScale(card, TALL_CARD),
    Math.min(1, computeScale(card, COMPACT_CARD)),
  );
  const space = computeDialSpace(card, scale, STACKED_ROW_HEIGHTS);
  const dialSize = Math.min(space.width, 0.7 * space.height);
  const numberFontSize = Math.min(
    space.width / NUMBER_WIDTH_EM,
    (space.height - dialSize) / LINE_HEIGHT_EM,
  );
  return { form: 'tall', scale, contentWidth: space.width, dialSize, numberFontSize };
}

function computeScale(card: Size, nominalCard: Size): number {
  return Math.min(card.width / nominalCard.width, card.height / nominalCard.height);
}

/** Returns the space that is left for the dial and the number beside full-width rows. */
function computeDialSpace(card: Size, scale: number, rowHeights: readonly number[]): Size {
  const inset = 2 * (CARD_METRICS.padding * scale + CARD_BORDER_WIDTH);
  const rowsHeight = rowHeights.reduce(
    (sum, height) => sum + (height + CARD_METRICS.gap) * scale,
    0,
  );
  return { width: card.width - inset, height: card.height - inset - rowsHeight };
}
