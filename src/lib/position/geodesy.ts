import { getDistance } from 'geolib';

/** geolib rounds to 1 m by default, which would distort the sum of many short segments. */
const DISTANCE_RESOLUTION_M = 0.001;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Returns the haversine distance between two points. */
export function computeDistanceM(start: Coordinates, end: Coordinates): number {
  return getDistance(start, end, DISTANCE_RESOLUTION_M);
}
