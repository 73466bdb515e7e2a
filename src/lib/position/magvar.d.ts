declare module 'magvar' {
  /** Evaluates the World Magnetic Model. `declination` is in degrees east, and `f` in nT. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): { declination: number; f: number };
}
