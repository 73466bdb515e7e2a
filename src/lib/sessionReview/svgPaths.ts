import { line } from 'd3-shape';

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
  const arc = `a${radius},${radius} 0 1 0`;
  const circle = `m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  return centers
    .map(
      (center) =>
        `M${center.map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT)).join()}${circle}`,
    )
    .join('');
}
