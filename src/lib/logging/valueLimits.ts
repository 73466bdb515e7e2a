// The largest magnitudes in the log. The recorder clamps to them and a restore refuses anything
// beyond them, so every backup that the app writes is valid.

export const MAX_PITCH_DEG = 90;
export const MAX_ROLL_DEG = 180;
export const MAX_ELEVATION_M = 100_000;
