import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE, type Background, type BackgroundLayer } from './Background';
import { sampleNoise } from './noise';
import { CANVAS_PATH, createPolygonPath, createSequence } from './shapes';
import { createStarsPath } from './sky';
import {
  createHazyRidge,
  createPineRowPath,
  createRidgePath,
  createSkylinePoints,
  type Ridge,
} from './terrain';

const palette = {
  zenith: '#060B1C',
  horizon: '#10404A',
  star: '#8FB0BC',
  greenLight: '#35C99A',
  violetLight: '#6A5AC8',
  fell: '#0B2230',
  haze: '#143843',
  foreground: '#040A12',
};

const BAND_COUNT = 12;
const CURTAIN_SLOPE = 0.2;
const UPPER_CURTAIN = { seed: 31, y: 310, amplitude: 70, wavelength: 300, roughness: 0.18 };
const LOWER_CURTAIN = { seed: 12, y: 480, amplitude: 90, wavelength: 250, roughness: 0.18 };
const FELL = { seed: 19, y: 650, amplitude: 44, wavelength: 170, roughness: 0.42 };
const FOREGROUND = { seed: 27, y: 790, amplitude: 30, wavelength: 320, roughness: 0.2 };

/** Stacks translucent bands of increasing size around `arc`, so that the light fades outward. */
function createCurtainLayers(arc: Ridge, height: number, fill: string): BackgroundLayer[] {
  const columns = createSkylinePoints(arc).map(([x, y]) => ({
    x,
    y: y - CURTAIN_SLOPE * (x - CANVAS_SIZE / 2),
    rayHeight: height * (1 + 0.45 * sampleNoise(arc.seed, x / 110) + 0.24 * sampleNoise(5, x / 13)),
  }));
  return createSequence(BAND_COUNT, (bandIndex) => {
    const progress = (bandIndex + 1) / BAND_COUNT;
    const createEdge = (scale: number): PathPoint[] =>
      columns.map(({ x, y, rayHeight }) => [
        x,
        Math.round(y + scale * rayHeight * progress ** 1.4),
      ]);
    return {
      path: createPolygonPath([...createEdge(-1), ...createEdge(0.2).reverse()]),
      fill,
      fillOpacity: 0.17 - 0.145 * progress,
    };
  });
}

export const AURORA: Background = {
  id: 'aurora',
  label: 'Aurora',
  isLight: false,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [150, palette.zenith],
        [680, palette.horizon],
      ],
    },
    { path: createStarsPath(120, 620), fill: palette.star },
    ...createCurtainLayers(UPPER_CURTAIN, 200, palette.violetLight),
    ...createCurtainLayers(LOWER_CURTAIN, 230, palette.greenLight),
    createHazyRidge(FELL, palette.fell, palette.haze),
    {
      path: createRidgePath(FOREGROUND) + createPineRowPath(FOREGROUND, 26, 140),
      fill: palette.foreground,
    },
  ],
};
