import { scaleLinear } from 'd3-scale';

import { clampNumber } from '../../utils/math';
import type { AlarmConfig } from '../alarms/alarmSettings';

export const SEGMENTS_PER_SIDE = 16;

const MIN_RANGE_DEG = 40;
const MIN_DANGER_ZONE_DEG = 8;
/** Below this no segment is lit, so that the bar of a level vehicle does not flicker. */
const LEVEL_TOLERANCE_DEG = 0.5;

/** One side of the indicator bar. Indices count from the centre outward. */
export interface BarScale {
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
