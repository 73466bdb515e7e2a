export const ANGLE_UNITS = ['deg', 'percent'] as const;
export type AngleUnit = (typeof ANGLE_UNITS)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const ELEVATION_UNITS = ['m', 'ft'] as const;
export type ElevationUnit = (typeof ELEVATION_UNITS)[number];

export const SECONDS_PER_HOUR = 3600;

const METERS_PER_UNIT = { cm: 0.01, in: 0.0254, ft: 0.3048, m: 1, km: 1000, mi: 1609.344 };
type LengthUnit = keyof typeof METERS_PER_UNIT;

export function convertFromMeters(lengthM: number, unit: LengthUnit): number {
  return lengthM / METERS_PER_UNIT[unit];
}

export function convertToMeters(length: number, unit: LengthUnit): number {
  return length * METERS_PER_UNIT[unit];
}
