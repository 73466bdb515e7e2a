import { line } from 'd3-shape';

import { createCirclePath } from '../../utils/createCirclePath';
import type { PathPoint } from '../../utils/geometry';

const COORDINATE_DECIMAL_COUNT = 1;

/** Returns one open subpath per polyline. A polyline of one point has no length and is omitted. */
export function createPolylinesPath(polylines: readonly PathPoint[][]): string {
  const createPath = line().digits(COORDINATE_DECIMAL_COUNT);
  return polylines
    .filter((points) => points.length > 1)
    .map((points) => createPath(points))
    .join('');
}

/** Returns the points that `createPolylinesPath` omits. */
export function getIsolatedPoints(polylines: readonly PathPoint[][]): PathPoint[] {
  return polylines.filter((points) => points.length === 1).flat();
}

/** Returns any number of circles as one path, because each SVG element is a native view. */
export function createDotsPath(centers: readonly PathPoint[], radius: number): string {
  return centers.map((center) => createCirclePath(center, radius)).join('');
}
