/** Returns a pseudorandom number in [0, 1) that depends only on `seed` and `index`. */
export function getRandomUnit(seed: number, index: number): number {
  const value = Math.sin(seed * 311.7 + index * 127.1) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns value noise in [-1, 1]: a random value at each integer `position`, eased in between. */
export function sampleNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  const value = getRandomUnit(seed, index) * (1 - weight) + getRandomUnit(seed, index + 1) * weight;
  return 2 * value - 1;
}
