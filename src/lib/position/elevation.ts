import type { LocationFix } from '../../services/LocationSource';
import { roundToDecimals } from '../../utils/math';
import { isAccuracyBelow } from './fixAccuracy';
import type { Elevation } from './positionState';

/** The troposphere of the International Standard Atmosphere. */
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const ALTITUDE_SCALE_M = 44_330.8;
const PRESSURE_EXPONENT = 0.190263;

/** Only a fix with a smaller error anchors the barometer. */
const ANCHOR_ACCURACY_M = 20;
/** Weather moves pressure altitude by about 8 m per hPa. GPS noise stays within this limit. */
const MAX_DRIFT_M = 30;
const REANCHOR_FIX_COUNT = 60;

export interface BarometerAnchor {
  /** GPS altitude minus pressure altitude at the time of anchoring. */
  offsetM: number;
  /** Consecutive good fixes that differed from the barometric elevation by over MAX_DRIFT_M. */
  driftFixCount: number;
}

export function computePressureAltitudeM(pressureHpa: number): number {
  return ALTITUDE_SCALE_M * (1 - (pressureHpa / SEA_LEVEL_PRESSURE_HPA) ** PRESSURE_EXPONENT);
}

/** Anchors on the first good fix, and again after REANCHOR_FIX_COUNT good fixes show a drift. */
export function updateBarometerAnchor(
  anchor: BarometerAnchor | null,
  pressureHpa: number,
  fix: LocationFix,
): BarometerAnchor | null {
  if (fix.altitudeM === null || !isAccuracyBelow(fix, ANCHOR_ACCURACY_M)) return anchor;
  const offsetM = fix.altitudeM - computePressureAltitudeM(pressureHpa);
  const newAnchor = { offsetM, driftFixCount: 0 };
  if (anchor === null) return newAnchor;

  const hasDrifted = Math.abs(offsetM - anchor.offsetM) > MAX_DRIFT_M;
  const driftFixCount = hasDrifted ? anchor.driftFixCount + 1 : 0;
  return driftFixCount < REANCHOR_FIX_COUNT ? { ...anchor, driftFixCount } : newAnchor;
}

/** Uses the barometer if it has a sample and an anchor, and otherwise the altitude of `fix`. */
export function computeElevation(
  anchor: BarometerAnchor | null,
  pressureHpa: number | null,
  fix: LocationFix | null,
): Elevation | null {
  if (anchor !== null && pressureHpa !== null) {
    const elevationM = computePressureAltitudeM(pressureHpa) + anchor.offsetM;
    return { elevationM: roundToDecimals(elevationM, 1), source: 'baro' };
  }
  const altitudeM = fix?.altitudeM ?? null;
  return altitudeM === null ? null : { elevationM: roundToDecimals(altitudeM, 1), source: 'gps' };
}
