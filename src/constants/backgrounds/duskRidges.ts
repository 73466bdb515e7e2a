import type { Background } from './Background';
import { CANVAS_PATH } from './shapes';
import { createStarsPath, createSunLayers } from './sky';
import { createHazyRidge } from './terrain';

const palette = {
  zenith: '#0D142B',
  highSky: '#1D2549',
  midSky: '#5B4776',
  horizon: '#CC8269',
  sun: '#E9A87C',
  star: '#9C9CC4',
  farthestHaze: '#A76E78',
  farthestRidge: '#86597A',
  farRidge: '#624670',
  midRidge: '#40335C',
  nearRidge: '#262342',
  foreground: '#131427',
};

const SKYLINE = { amplitude: 36, wavelength: 150, roughness: 0.42 };

export const DUSK_RIDGES: Background = {
  id: 'duskRidges',
  label: 'Dusk ridges',
  isLight: false,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [0, palette.zenith],
        [240, palette.highSky],
        [390, palette.midSky],
        [530, palette.horizon],
      ],
    },
    { path: createStarsPath(70, 330), fill: palette.star },
    ...createSunLayers([610, 490], 36, palette.sun),
    createHazyRidge({ ...SKYLINE, seed: 3, y: 530 }, palette.farthestRidge, palette.farthestHaze),
    createHazyRidge({ ...SKYLINE, seed: 14, y: 585 }, palette.farRidge, palette.farthestRidge),
    createHazyRidge({ ...SKYLINE, seed: 25, y: 650 }, palette.midRidge, palette.farRidge),
    createHazyRidge({ ...SKYLINE, seed: 38, y: 725 }, palette.nearRidge, palette.midRidge),
    createHazyRidge({ ...SKYLINE, seed: 47, y: 850 }, palette.foreground, palette.foreground),
  ],
};
