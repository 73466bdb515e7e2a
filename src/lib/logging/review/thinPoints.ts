import type { OverviewPoint } from '../logTypes';
import { getGapMs, hasPosition } from '../sampleGaps';

/** A long session has between half this many buckets and this many, of about six points each. */
const MAX_BUCKET_COUNT = 256;

/** A bucket keeps, for each score, the first point with the highest value. */
const POINT_SCORES: ((point: OverviewPoint) => number)[] = [
  ({ index }) => -index,
  ({ index }) => index,
  ({ rollDeg }) => rollDeg,
  ({ rollDeg }) => -rollDeg,
  ({ pitchDeg }) => pitchDeg,
  ({ pitchDeg }) => -pitchDeg,
  // The first position, the last position, and a point without one, which breaks the route.
  (point) => (hasPosition(point) ? -point.index : -Infinity),
  (point) => (hasPosition(point) ? point.index : -Infinity),
  (point) => (hasPosition(point) ? 0 : 1),
];

function findMaxOffset(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function thinBucket(points: OverviewPoint[], intervalSec: number): OverviewPoint[] {
  const keptOffsets = POINT_SCORES.map((getScore) => findMaxOffset(points.map(getScore)));
  const longestGapEndOffset = findMaxOffset(
    points.map((point, offset) => getGapMs(points[offset - 1], point, intervalSec)),
  );
  keptOffsets.push(longestGapEndOffset - 1, longestGapEndOffset);
  return points.filter((_, offset) => keptOffsets.includes(offset));
}

/**
 * Groups `points` into buckets of consecutive sample indexes, and keeps the ends, the peaks and the
 * longest gap of each. Bucket sizes are powers of two, so buckets only merge as a session grows:
 * an earlier result with new samples appended can be thinned again without losing a peak.
 */
export function thinPoints(points: OverviewPoint[], intervalSec: number): OverviewPoint[] {
  const sampleCount = (points.at(-1)?.index ?? 0) + 1;
  const bucketSize = 2 ** Math.max(0, Math.ceil(Math.log2(sampleCount / MAX_BUCKET_COUNT)));
  const buckets: OverviewPoint[][] = [];
  for (const point of points) (buckets[Math.floor(point.index / bucketSize)] ??= []).push(point);
  return buckets.flatMap((bucket) => thinBucket(bucket, intervalSec));
}
