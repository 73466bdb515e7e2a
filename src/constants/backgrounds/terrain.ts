import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE, type BackgroundLayer } from './Background';
import { getRandomUnit, sampleNoise } from './noise';
import { createPolygonPath, createSequence } from './shapes';

const SKYLINE_STEP = 8;
const NOISE_OCTAVE_COUNT = 4;
const OCTAVE_FREQUENCY_RATIO = 2.3;

export interface Ridge {
  seed: number;
  /** The mean height of the skyline. */
  y: number;
  amplitude: number;
  wavelength: number;
  /** The amplitude of each noise octave relative to the previous one. 0 is smooth; 0.5 is rocky. */
  roughness: number;
}

export function getSkylineY(
  { seed, y, amplitude, wavelength, roughness }: Ridge,
  x: number,
): number {
  let offset = 0;
  for (let octave = 0; octave < NOISE_OCTAVE_COUNT; octave += 1) {
    const position = (x / wavelength) * OCTAVE_FREQUENCY_RATIO ** octave;
    offset += roughness ** octave * sampleNoise(seed + octave, position);
  }
  return y + amplitude * offset;
}

export function createSkylinePoints(ridge: Ridge): PathPoint[] {
  return createSequence(CANVAS_SIZE / SKYLINE_STEP + 1, (index) => {
    const x = index * SKYLINE_STEP;
    return [x, getSkylineY(ridge, x)];
  });
}

/** Returns the area from the skyline of `ridge` down to the bottom of the canvas. */
export function createRidgePath(ridge: Ridge): string {
  return createPolygonPath([
    ...createSkylinePoints(ridge),
    [CANVAS_SIZE, CANVAS_SIZE],
    [0, CANVAS_SIZE],
  ]);
}

/** Returns a ridge that fades from `crestColor` into the `hazeColor` of its valley. */
export function createHazyRidge(
  ridge: Ridge,
  crestColor: string,
  hazeColor: string,
): BackgroundLayer {
  return {
    path: createRidgePath(ridge),
    fill: [
      [ridge.y - ridge.amplitude / 2, crestColor],
      [Math.min(ridge.y + 130, CANVAS_SIZE), hazeColor],
    ],
  };
}

/** `x` and `y` are the foot of the tree. The outline is clockwise, so it merges with a ridge path. */
export function createPinePath([x, y]: PathPoint, height: number): string {
  const tierCount = Math.round(2 + height / 32);
  function createSidePoints(direction: number): PathPoint[] {
    return createSequence(tierCount, (tier): PathPoint[] => {
      const depth = (tier + 1) / tierCount;
      const variation = getRandomUnit(x + direction, tier);
      const reach = direction * height * (0.03 + depth * (0.16 + 0.05 * variation));
      const tipY = y - height * (1 - depth * 0.94 + 0.03 * variation);
      return [
        [x + reach, tipY],
        [x + reach * 0.45, tipY - height * 0.02],
      ];
    }).flat();
  }
  return createPolygonPath([
    [x, y - height],
    ...createSidePoints(1),
    [x, y + height * 0.1],
    ...createSidePoints(-1).reverse(),
  ]);
}

/** Returns `treeCount` pines of up to `maxHeight` along the skyline of `ridge`. */
export function createPineRowPath(ridge: Ridge, treeCount: number, maxHeight: number): string {
  return createSequence(treeCount, (index) => {
    const x = ((index + getRandomUnit(ridge.seed, index)) * CANVAS_SIZE) / treeCount;
    const height = maxHeight * (0.5 + 0.5 * getRandomUnit(ridge.seed + 1, index));
    return createPinePath([x, getSkylineY(ridge, x) + height * 0.16], height);
  }).join('');
}
