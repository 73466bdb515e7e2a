import { magneticField } from 'magvar';

import type { Vector3 } from '../../services/types';
import { computeDistanceM, type Coordinates } from './geodesy';

const NANOTESLA_PER_MICROTESLA = 1000;
/** The weakest and the strongest field at the Earth's surface. */
const GLOBAL_STRENGTH_RANGE_UT = { min: 22, max: 67 };
/** Leaves room for the steel of the cab. A mount's magnet changes the strength many times over. */
const STRENGTH_TOLERANCE = 0.35;
/** Outside the polar regions, declination changes by less than 0.1° over this distance. */
const RECOMPUTE_DISTANCE_M = 2000;

export interface EarthField {
  /** From true north to magnetic north, east positive. */
  declinationDeg: number;
  strengthUt: number;
}

export function computeEarthField({ lat, lon }: Coordinates, epochMs: number): EarthField {
  const { declination, f: strengthNt } = magneticField(lat, lon, 0, new Date(epochMs));
  return { declinationDeg: declination, strengthUt: strengthNt / NANOTESLA_PER_MICROTESLA };
}

/** Creates a `computeEarthField` that evaluates the model only once per `RECOMPUTE_DISTANCE_M`. */
export function createEarthFieldGetter(): typeof computeEarthField {
  let cache: { position: Coordinates; field: EarthField } | null = null;
  return (position, epochMs) => {
    if (cache === null || computeDistanceM(cache.position, position) > RECOMPUTE_DISTANCE_M) {
      cache = { position, field: computeEarthField(position, epochMs) };
    }
    return cache.field;
  };
}

/** Compares the strength of `fieldUt` with `earthField`, or with the global range if it is null. */
export function isFieldPlausible(fieldUt: Vector3, earthField: EarthField | null): boolean {
  const strengthUt = Math.hypot(...fieldUt);
  const minUt = earthField?.strengthUt ?? GLOBAL_STRENGTH_RANGE_UT.min;
  const maxUt = earthField?.strengthUt ?? GLOBAL_STRENGTH_RANGE_UT.max;
  return (
    strengthUt >= minUt * (1 - STRENGTH_TOLERANCE) && strengthUt <= maxUt * (1 + STRENGTH_TOLERANCE)
  );
}
