/** Matches a reading within 0.05° on each axis. */
export function matchAngles(pitchDeg: number, rollDeg: number) {
  return { pitchDeg: expect.closeTo(pitchDeg, 1), rollDeg: expect.closeTo(rollDeg, 1) };
}

/** Matches a vector within 0.005 on each axis. */
export function matchVector(vector: readonly number[]) {
  return vector.map((value) => expect.closeTo(value, 2));
}
