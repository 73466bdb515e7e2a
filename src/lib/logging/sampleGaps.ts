import type { LoggedPosition, OverviewPoint } from './logTypes';

type TimedPoint = Pick<OverviewPoint, 'index' | 'timeMs'>;

export type Positioned<Point> = Point & { lat: number; lon: number };

export function hasPosition<Point extends LoggedPosition>(
  point: Point,
): point is Positioned<Point> {
  return point.lat !== null && point.lon !== null;
}

/**
 * Returns the time between two consecutive samples if a scheduled sample is missing between them.
 * Returns 0 otherwise, and for points that have other samples between them.
 */
export function getGapMs(
  previous: TimedPoint | undefined,
  point: TimedPoint,
  intervalSec: number,
): number {
  if (previous?.index !== point.index - 1) return 0;
  const stepMs = point.timeMs - previous.timeMs;
  return stepMs >= 2 * intervalSec * 1000 ? stepMs : 0;
}

export function splitGraphSegments(
  points: OverviewPoint[],
  intervalSec: number,
): OverviewPoint[][] {
  const segments: OverviewPoint[][] = [];
  points.forEach((point, offset) => {
    if (offset === 0 || getGapMs(points[offset - 1], point, intervalSec) > 0) segments.push([]);
    segments.at(-1)?.push(point);
  });
  return segments;
}

/** Drops the points without a position, and starts a new segment after them and after each gap. */
export function splitRouteSegments<Point extends OverviewPoint>(
  points: Point[],
  intervalSec: number,
): Positioned<Point>[][] {
  const segments: Positioned<Point>[][] = [];
  points.forEach((point, offset) => {
    if (!hasPosition(point)) return;
    const previous = points[offset - 1];
    if (!previous || !hasPosition(previous) || getGapMs(previous, point, intervalSec) > 0) {
      segments.push([]);
    }
    segments.at(-1)?.push(point);
  });
  return segments;
}
