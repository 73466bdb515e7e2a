import { formatNumber, NO_VALUE, type FormattedQuantity } from './formatters';
import { wrapHeadingDeg } from './math';
import {
  convertFromMeters,
  SECONDS_PER_HOUR,
  type DistanceUnit,
  type ElevationUnit,
} from './units';

const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
/** The fifth decimal of a degree is about 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;
const SPEED_UNITS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

const UNKNOWN_QUANTITY: FormattedQuantity = { value: NO_VALUE };

/** Formats as "247°" and "WSW". A heading from magnetic north is marked: "247°M". */
export function formatHeading(
  heading: { headingDeg: number; north: 'true' | 'magnetic' } | null,
): FormattedQuantity {
  if (heading === null) return UNKNOWN_QUANTITY;
  const headingDeg = wrapHeadingDeg(Math.round(heading.headingDeg));
  const pointIndex = Math.round((headingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return {
    value: `${headingDeg}°${heading.north === 'magnetic' ? 'M' : ''}`,
    unit: COMPASS_POINTS[pointIndex],
  };
}

export function formatElevation(elevationM: number | null, unit: ElevationUnit): FormattedQuantity {
  if (elevationM === null) return UNKNOWN_QUANTITY;
  return { value: formatNumber(convertFromMeters(elevationM, unit)), unit };
}

export function formatLatitude(latitudeDeg: number | null): FormattedQuantity {
  return formatCoordinate(latitudeDeg, 'N', 'S');
}

export function formatLongitude(longitudeDeg: number | null): FormattedQuantity {
  return formatCoordinate(longitudeDeg, 'E', 'W');
}

/** Shows two decimals below 10 km or mi, so that the number moves at a crawl. */
export function formatDistance(distanceM: number | null, unit: DistanceUnit): FormattedQuantity {
  if (distanceM === null) return UNKNOWN_QUANTITY;
  const distance = convertFromMeters(distanceM, unit);
  return { value: formatNumber(distance, distance < 10 ? 2 : 1), unit };
}

export function formatSpeed(speedMps: number | null, unit: DistanceUnit): FormattedQuantity {
  if (speedMps === null) return UNKNOWN_QUANTITY;
  const speed = convertFromMeters(speedMps * SECONDS_PER_HOUR, unit);
  return { value: formatNumber(speed, speed < 10 ? 1 : 0), unit: SPEED_UNITS[unit] };
}

/** Rounds up, so that a fix never reads as more accurate than it is. */
export function formatAccuracy(accuracyM: number | null, unit: ElevationUnit): FormattedQuantity {
  if (accuracyM === null) return UNKNOWN_QUANTITY;
  return { value: `±${formatNumber(Math.ceil(convertFromMeters(accuracyM, unit)))}`, unit };
}

function formatCoordinate(
  coordinateDeg: number | null,
  positiveHemisphere: string,
  negativeHemisphere: string,
): FormattedQuantity {
  if (coordinateDeg === null) return UNKNOWN_QUANTITY;
  return {
    value: `${formatNumber(Math.abs(coordinateDeg), COORDINATE_DECIMAL_COUNT)}°`,
    unit: coordinateDeg < 0 ? negativeHemisphere : positiveHemisphere,
  };
}
