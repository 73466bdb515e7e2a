import { spacing, typography } from '../../constants/theme';
import { clampNumber } from '../../utils/math';

const MIN_TWO_COLUMN_WIDTH = 560;
/** A window is tall from this height on, and a tablet's if it is also this wide. */
const LARGE_WINDOW_SIDE = 700;
/** A card's padding and border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + 1);
const MIN_ROSE_SIZE = 136;

/** The timer and the rose grow with the window, up to these fractions of its height. */
const TIMER_HEIGHT_FRACTION = 0.1;
const ROSE_HEIGHT_FRACTIONS = { stacked: 0.36, twoColumn: 0.45 };

const PHONE_METRICS = {
  tileWidth: 128,
  tileVariant: 'number',
  tripStatVariant: 'numberLarge',
} as const;

const TABLET_METRICS = {
  tileWidth: 200,
  tileVariant: 'numberLarge',
  tripStatVariant: 'numberDisplay',
} as const;

export interface TripLayout {
  isTwoColumn: boolean;
  /** False where the height of its neighbour would push the trip's controls off the screen. */
  isTripCardStretched: boolean;
  /** The width inside a card. */
  contentWidth: number;
  maxTimerFontSize: number;
  tripStatVariant: 'numberLarge' | 'numberDisplay';
  tripStatMargin: number;
  tileVariant: 'number' | 'numberLarge';
  tileWidth: number;
  isRoseBesideTiles: boolean;
  roseSize: number;
}

export function computeTripLayout(
  areaWidth: number,
  windowSize: { width: number; height: number; fontScale: number },
): TripLayout {
  const { width, height, fontScale } = windowSize;
  const isTall = height >= LARGE_WINDOW_SIDE;
  const metrics = isTall && width >= LARGE_WINDOW_SIDE ? TABLET_METRICS : PHONE_METRICS;
  const isTwoColumn = width > height && areaWidth >= MIN_TWO_COLUMN_WIDTH;
  const contentWidth = (isTwoColumn ? (areaWidth - spacing.md) / 2 : areaWidth) - CARD_INSET;

  const tileWidth = metrics.tileWidth * fontScale;
  const widthBesideTiles = contentWidth - tileWidth - spacing.lg;
  const isRoseBesideTiles = widthBesideTiles >= MIN_ROSE_SIZE && !(isTwoColumn && isTall);
  const maxRoseSize = isRoseBesideTiles ? widthBesideTiles : contentWidth;
  const roseFraction = ROSE_HEIGHT_FRACTIONS[isTwoColumn ? 'twoColumn' : 'stacked'];
  return {
    ...metrics,
    tileWidth,
    isTwoColumn,
    isTripCardStretched: isTwoColumn && (isRoseBesideTiles || isTall),
    contentWidth,
    maxTimerFontSize: Math.max(typography.numberDisplay.fontSize, TIMER_HEIGHT_FRACTION * height),
    tripStatMargin: isTall ? spacing.sm : 0,
    isRoseBesideTiles,
    roseSize: clampNumber(roseFraction * height, MIN_ROSE_SIZE, maxRoseSize),
  };
}
