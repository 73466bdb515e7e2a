export const STANDARD_GRAVITY_MPS2 = 9.80665;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the value that lies `fraction` of the way from `start` to `end`. */
export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + fraction * (end - start);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(decimalCount)) + 0;
}

/** Returns the equivalent angle in [0, 360). */
export function wrapHeadingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapSignedDeg(angleDeg: number): number {
  return wrapHeadingDeg(angleDeg + 180) - 180;
}

/** Interpolates along the shorter arc, so 179° to −179° passes 180°. The result is not wrapped. */
export function interpolateAngleDeg(startDeg: number, endDeg: number, fraction: number): number {
  return startDeg + fraction * wrapSignedDeg(endDeg - startDeg);
}
