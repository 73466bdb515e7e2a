import type { Point } from '../../utils/geometry';
import { interpolatePoint, type Shape } from './shapes';

/** The area between two parallel lines, which cross x = 0 at `bottom` and `top`. */
interface Band {
  bottom: number;
  top: number;
  slope?: number;
}

/** Sutherland–Hodgman clipping: keeps the part of a polygon where `getDistance` is positive. */
function clipToHalfPlane(points: readonly Point[], getDistance: (point: Point) => number): Point[] {
  return points.flatMap((point, index) => {
    const previousPoint = points.at(index - 1) ?? point;
    const previousDistance = getDistance(previousPoint);
    const distance = getDistance(point);
    const keptPoints = distance > 0 ? [point] : [];
    if (previousDistance > 0 === distance > 0) return keptPoints;
    const crossingFraction = previousDistance / (previousDistance - distance);
    return [interpolatePoint(previousPoint, point, crossingFraction), ...keptPoints];
  });
}

/** Returns the part of the polygons in `shape` that lies inside the band. */
export function clipToBand(shape: Shape, { bottom, top, slope = 0 }: Band): Shape {
  return shape
    .map(({ points }) => clipToHalfPlane(points, ({ x, y }) => y - slope * x - bottom))
    .map((points) => clipToHalfPlane(points, ({ x, y }) => top + slope * x - y))
    .filter((points) => points.length > 0)
    .map((points) => ({ points, isClosed: true }));
}
