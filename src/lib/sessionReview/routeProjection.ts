import { toRadians, wrapSignedDeg } from '../../utils/math';
import type { Size } from '../gauge/tiltCardLayout';
import type { Coordinates } from '../position/geodesy';
import type { PathPoint } from './svgPaths';

const METRES_PER_LATITUDE_DEG = 111_195;
/** Keeps the GPS noise of a parked vehicle from being magnified into a route. */
const MIN_SPAN_M = 50;
/** Room for the marker at the edges of the route. */
const PADDING = 12;

export interface RouteProjection {
  projectPosition: (position: Coordinates) => PathPoint;
  metresPerPoint: number;
  size: Size;
}

function computeExtent(values: readonly number[]): { center: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, span: max - min };
}

/** Fits `positions`, which must not be empty, into `size`: equirectangular, north up, one scale. */
export function createRouteProjection(
  positions: readonly Coordinates[],
  size: Size,
): RouteProjection {
  const { width, height } = size;
  // Longitudes are relative to the first position, so a route across the antimeridian stays whole.
  const originLon = positions[0]?.lon ?? 0;
  const computeRelativeLon = ({ lon }: Coordinates): number => wrapSignedDeg(lon - originLon);

  const latExtent = computeExtent(positions.map(({ lat }) => lat));
  const lonExtent = computeExtent(positions.map(computeRelativeLon));
  const metresPerLongitudeDeg = METRES_PER_LATITUDE_DEG * Math.cos(toRadians(latExtent.center));
  const metresPerPoint = Math.max(
    Math.max(MIN_SPAN_M, lonExtent.span * metresPerLongitudeDeg) / (width - 2 * PADDING),
    Math.max(MIN_SPAN_M, latExtent.span * METRES_PER_LATITUDE_DEG) / (height - 2 * PADDING),
  );

  return {
    size,
    metresPerPoint,
    projectPosition(position) {
      const eastM = (computeRelativeLon(position) - lonExtent.center) * metresPerLongitudeDeg;
      const northM = (position.lat - latExtent.center) * METRES_PER_LATITUDE_DEG;
      return [width / 2 + eastM / metresPerPoint, height / 2 - northM / metresPerPoint];
    },
  };
}
