import type { PathPoint, Size } from '../../utils/geometry';
import { toRadians, wrapSignedDeg } from '../../utils/math';
import type { Coordinates } from '../position/geodesy';

const METERS_PER_LATITUDE_DEG = 111_195;
/** Keeps the GPS noise of a parked vehicle from being magnified into a route. */
const MIN_SPAN_M = 50;
/** Room for the marker at the edges of the route. */
const PADDING = 12;

export interface RouteProjection {
  projectPosition: (position: Coordinates) => PathPoint;
  metersPerPoint: number;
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
  const metersPerLongitudeDeg = METERS_PER_LATITUDE_DEG * Math.cos(toRadians(latExtent.center));
  const metersPerPoint = Math.max(
    Math.max(MIN_SPAN_M, lonExtent.span * metersPerLongitudeDeg) / (width - 2 * PADDING),
    Math.max(MIN_SPAN_M, latExtent.span * METERS_PER_LATITUDE_DEG) / (height - 2 * PADDING),
  );

  return {
    size,
    metersPerPoint,
    projectPosition(position) {
      const eastM = (computeRelativeLon(position) - lonExtent.center) * metersPerLongitudeDeg;
      const northM = (position.lat - latExtent.center) * METERS_PER_LATITUDE_DEG;
      return [width / 2 + eastM / metersPerPoint, height / 2 - northM / metersPerPoint];
    },
  };
}
