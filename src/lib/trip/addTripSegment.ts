import type { LocationFix } from '../../services/LocationSource';
import { isGoodFix, WEAK_FIX_ACCURACY_M } from '../position/fixAccuracy';
import { computeDistanceM } from '../position/geodesy';
import type { Trip } from './tripState';

/** A parked receiver reports less than this speed while its position drifts. */
const MIN_MOVING_SPEED_MPS = 0.3;
const MOVING_SEGMENT_THRESHOLD_M = 3;
/**
 * Some receivers report no speed at a crawl. Two counted fixes of one point are never this far
 * apart, so a longer segment is travel at any reported speed.
 */
const STATIONARY_SEGMENT_THRESHOLD_M = 2 * WEAK_FIX_ACCURACY_M;

export type Odometer = Pick<Trip, 'distanceM' | 'lastFix'>;

/**
 * Adds the segment from the last counted fix to `fix`, so that short steps accumulate.
 * Returns `odometer` itself if `fix` is not counted.
 */
export function addTripSegment(odometer: Odometer, fix: LocationFix, epochMs: number): Odometer {
  if (!isGoodFix(fix)) return odometer;
  const lastFix = { lat: fix.lat, lon: fix.lon, t: new Date(epochMs).toISOString() };
  if (odometer.lastFix === null) return { distanceM: odometer.distanceM, lastFix };

  const segmentM = computeDistanceM(odometer.lastFix, fix);
  const isMoving = fix.speedMps !== null && fix.speedMps >= MIN_MOVING_SPEED_MPS;
  const thresholdM = isMoving ? MOVING_SEGMENT_THRESHOLD_M : STATIONARY_SEGMENT_THRESHOLD_M;
  return segmentM > thresholdM ? { distanceM: odometer.distanceM + segmentM, lastFix } : odometer;
}
