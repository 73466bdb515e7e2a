import type { Background, BackgroundLayer } from './Background';
import { CANVAS_PATH } from './shapes';
import { createSunLayers } from './sky';
import { createHazyRidge, createPineRowPath } from './terrain';

const palette = {
  zenith: '#14302F',
  mist: '#86AB98',
  sun: '#B3CBB0',
  mountain: '#5C8779',
  farTrees: '#3F6C5F',
  midTrees: '#265045',
  nearTrees: '#14332D',
  foreground: '#081917',
};

const MOUNTAIN = { seed: 8, y: 420, amplitude: 55, wavelength: 190, roughness: 0.4 };
/** The sum of the tree heights of a row, so that rows of smaller trees have more of them. */
const ROW_DENSITY = 3200;

function createWoodedRidge(
  y: number,
  treeHeight: number,
  treeColor: string,
  hazeColor: string,
): BackgroundLayer {
  const ridge = { seed: y, y, amplitude: 42, wavelength: 300, roughness: 0.2 };
  const { path, fill } = createHazyRidge(ridge, treeColor, hazeColor);
  const treeCount = Math.round(ROW_DENSITY / treeHeight);
  return { path: path + createPineRowPath(ridge, treeCount, treeHeight), fill };
}

export const FOREST: Background = {
  id: 'forest',
  label: 'Forest',
  isLight: false,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [0, palette.zenith],
        [460, palette.mist],
      ],
    },
    ...createSunLayers([400, 335], 32, palette.sun),
    createHazyRidge(MOUNTAIN, palette.mountain, palette.mist),
    createWoodedRidge(530, 52, palette.farTrees, palette.mist),
    createWoodedRidge(625, 84, palette.midTrees, palette.mountain),
    createWoodedRidge(745, 135, palette.nearTrees, palette.farTrees),
    createWoodedRidge(930, 230, palette.foreground, palette.foreground),
  ],
};
