import type { LocationObjectCoords } from 'expo-location';

import type { LocationFix } from '../LocationSource';
import { computeGeoidHeightM } from './geoid';

/** A fix with this error or more may come from Wi-Fi or cell towers, which measure no speed. */
const NETWORK_FIX_ACCURACY_M = 20;

/** Android reports 0 for an unknown value, and altitude above the WGS84 ellipsoid. */
export function convertAndroidCoords(coords: LocationObjectCoords): LocationFix {
  const { latitude: lat, longitude: lon } = coords;
  const accuracyM = discardZero(coords.accuracy);
  const ellipsoidHeightM = discardZero(coords.altitude);
  const isSatelliteFix = accuracyM !== null && accuracyM < NETWORK_FIX_ACCURACY_M;
  return {
    lat,
    lon,
    accuracyM,
    altitudeM: ellipsoidHeightM === null ? null : ellipsoidHeightM - computeGeoidHeightM(lat, lon),
    speedMps: isSatelliteFix ? coords.speed : discardZero(coords.speed),
    bearingDeg: discardZero(coords.heading),
  };
}

/**
 * iOS reports a negative number for an unknown value, and altitude above mean sea level.
 * Returns null for a negative `accuracy`, which marks the coordinates themselves as invalid.
 */
export function convertIosCoords(coords: LocationObjectCoords): LocationFix | null {
  const accuracyM = discardNegative(coords.accuracy);
  if (accuracyM === null) return null;
  const hasAltitude = coords.altitudeAccuracy !== null && coords.altitudeAccuracy > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM,
    altitudeM: hasAltitude ? coords.altitude : null,
    speedMps: discardNegative(coords.speed),
    bearingDeg: discardNegative(coords.heading),
  };
}

function discardZero(value: number | null): number | null {
  return value === 0 ? null : value;
}

function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
