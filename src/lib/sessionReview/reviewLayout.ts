import type { Size } from '../../utils/geometry';
import { clampNumber } from '../../utils/math';

const MIN_WIDE_WIDTH = 600;
/** Below this height, a graph above the route would push the route off the screen. */
const MIN_STACKED_HEIGHT = 480;
const MIN_DIAL_ROW_WIDTH = 480;

export interface ReviewLayout {
  isWide: boolean;
  /** Whether the graph, the route and the dials share one row. Otherwise the graph is on top. */
  isSingleRow: boolean;
  graphHeight: number;
  dialSize: number;
  dialDirection: 'row' | 'column';
}

/** Arranges the session detail so that all that the cursor moves is in view together. */
export function computeReviewLayout({ width, height }: Size): ReviewLayout {
  const isWide = width >= MIN_WIDE_WIDTH;
  const isSingleRow = isWide && height < MIN_STACKED_HEIGHT;
  const hasDialRow = !isSingleRow && width >= MIN_DIAL_ROW_WIDTH;
  return {
    isWide,
    isSingleRow,
    graphHeight: Math.round(clampNumber(0.22 * height, 160, 300)),
    dialSize: Math.round(hasDialRow ? 0.24 * width : clampNumber(0.27 * width, 80, 98)),
    dialDirection: hasDialRow ? 'row' : 'column',
  };
}
