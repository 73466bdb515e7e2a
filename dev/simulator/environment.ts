import type { LocationFix } from '../../src/services/LocationSource';
import type { Vector3 } from '../../src/services/types';
import { toDegrees, toRadians, wrapHeadingDeg } from '../../src/utils/math';

export interface GeoPosition {
  lat: number;
  lon: number;
  altitudeM: number;
}

/** Slickrock country east of Moab, Utah. */
export const START_POSITION: GeoPosition = { lat: 38.57331, lon: -109.5219, altitudeM: 1432 };

/** The Earth's field at START_POSITION in µT (north, west, up). Declination is about 9.4° east. */
export const EARTH_FIELD_UT: Vector3 = [21.3, -3.53, -44.6];

const EARTH_RADIUS_M = 6_371_000;

export function advancePosition(
  position: GeoPosition,
  [northMps, westMps, upMps]: Vector3,
  stepSec: number,
): GeoPosition {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(position.lat));
  return {
    lat: position.lat + toDegrees((northMps * stepSec) / EARTH_RADIUS_M),
    lon: position.lon - toDegrees((westMps * stepSec) / parallelRadiusM),
    altitudeM: position.altitudeM + upMps * stepSec,
  };
}

export function createLocationFix(
  position: GeoPosition,
  [northMps, westMps]: Vector3,
  accuracyM: number,
): LocationFix {
  const speedMps = Math.hypot(northMps, westMps);
  const bearingDeg =
    speedMps > 0 ? wrapHeadingDeg(toDegrees(Math.atan2(-westMps, northMps))) : null;
  return { ...position, accuracyM, speedMps, bearingDeg };
}

/** Pressure in the International Standard Atmosphere. */
export function computePressureHpa(altitudeM: number): number {
  return 1013.25 * (1 - 2.25577e-5 * altitudeM) ** 5.25588;
}
