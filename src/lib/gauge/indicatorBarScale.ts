import { scaleLinear } from 'd3-scale';

import type { Size } from '../../utils/geometry';
import { clampNumber } from '../../utils/math';
import type { AlarmConfig } from '../alarms/alarmSettings';

export const SEGMENTS_PER_SIDE = 16;

const SEGMENT_FILL_RATIO = 0.78;
const MIN_RANGE_DEG = 40;
const MIN_DANGER_ZONE_DEG = 8;
/** Below this no segment is lit, so that the bar of a level vehicle does not flicker. */
const LEVEL_TOLERANCE_DEG = 0.5;

/** One side of the indicator bar. Indices count from the centre outward. */
interface BarScale {
  firstWarningIndex: number;
  firstDangerIndex: number;
  countLitSegments: (magnitudeDeg: number) => number;
}

/** Spreads the segments so that the first of each zone lights exactly at that zone's limit. */
export function createBarScale(limits: AlarmConfig | null): BarScale {
  if (limits === null) {
    return {
      firstWarningIndex: SEGMENTS_PER_SIDE,
      firstDangerIndex: SEGMENTS_PER_SIDE,
      countLitSegments: createSegmentCounter([0, MIN_RANGE_DEG], [0, SEGMENTS_PER_SIDE]),
    };
  }
  const { warningDeg, dangerDeg } = limits;
  const rangeDeg = Math.max(MIN_RANGE_DEG, dangerDeg + MIN_DANGER_ZONE_DEG);
  const findNearestIndex = (angleDeg: number): number =>
    Math.round((angleDeg / rangeDeg) * SEGMENTS_PER_SIDE);
  const firstWarningIndex = Math.max(1, findNearestIndex(warningDeg));
  const firstDangerIndex = Math.max(firstWarningIndex + 1, findNearestIndex(dangerDeg));
  return {
    firstWarningIndex,
    firstDangerIndex,
    countLitSegments: createSegmentCounter(
      [0, warningDeg, dangerDeg, rangeDeg],
      [0, firstWarningIndex, firstDangerIndex, SEGMENTS_PER_SIDE],
    ),
  };
}

function createSegmentCounter(
  anglesDeg: number[],
  indices: number[],
): BarScale['countLitSegments'] {
  const toIndex = scaleLinear(anglesDeg, indices);
  return (magnitudeDeg) =>
    magnitudeDeg < LEVEL_TOLERANCE_DEG
      ? 0
      : clampNumber(Math.floor(toIndex(magnitudeDeg)) + 1, 1, SEGMENTS_PER_SIDE);
}

/** Returns one path with the rounded segments from `startIndex` up to, but not including, `endIndex`. */
export function createSegmentsPath(startIndex: number, endIndex: number, side: Size): string {
  const segmentSpacing = side.width / SEGMENTS_PER_SIDE;
  const segmentWidth = SEGMENT_FILL_RATIO * segmentSpacing;
  const radius = 0.36 * Math.min(segmentWidth, side.height);
  const edgeWidth = segmentWidth - 2 * radius;
  const edgeHeight = side.height - 2 * radius;
  const createCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  const outline = [
    `h${edgeWidth}${createCorner(1, 1)}`,
    `v${edgeHeight}${createCorner(-1, 1)}`,
    `h${-edgeWidth}${createCorner(-1, -1)}`,
    `v${-edgeHeight}${createCorner(1, -1)}`,
  ].join('');
  return Array.from({ length: endIndex - startIndex }, (_, offset) => {
    const centerX = (startIndex + offset + 0.5) * segmentSpacing;
    return `M${centerX - edgeWidth / 2} 0${outline}z`;
  }).join('');
}
