import type { Background, BackgroundLayer } from './Background';
import { createPeakLayers, type PeakFills } from './peaks';
import { CANVAS_PATH } from './shapes';
import {
  createHazyRidge,
  createPinePath,
  createPineRowPath,
  getSkylineY,
  type Ridge,
} from './terrain';

const palette = {
  zenith: '#7DB0E0',
  horizon: '#E3EFF8',
  snow: '#FFFFFF',
  snowShadow: '#D3E2F1',
  rock: '#A9BFD8',
  rockShadow: '#86A2C8',
  farTrees: '#AEC4D5',
  nearTrees: '#93B0BE',
};

const FAR_PEAK: PeakFills = { rock: palette.snowShadow, snow: palette.snow, shadow: palette.rock };
const NEAR_PEAK: PeakFills = {
  rock: [
    [440, palette.rock],
    [660, palette.horizon],
  ],
  snow: palette.snow,
  shadow: palette.rockShadow,
};

const FAR_DRIFT = { seed: 4, y: 640, amplitude: 14, wavelength: 260, roughness: 0 };
const MID_DRIFT = { seed: 9, y: 725, amplitude: 34, wavelength: 340, roughness: 0 };
const NEAR_DRIFT = { seed: 17, y: 865, amplitude: 50, wavelength: 420, roughness: 0 };

type Tree = [x: number, height: number];

const MID_TREES: Tree[] = [
  [70, 140],
  [122, 98],
  [372, 90],
  [410, 64],
  [650, 88],
  [696, 132],
  [900, 104],
  [950, 150],
];
const NEAR_TREES: Tree[] = [
  [210, 150],
  [290, 220],
  [810, 180],
];

function createWoodedDriftLayers(drift: Ridge, trees: Tree[]): BackgroundLayer[] {
  const treePaths = trees.map(([x, height]) =>
    createPinePath([x, getSkylineY(drift, x) + height / 8], height),
  );
  return [
    { path: treePaths.join(''), fill: palette.nearTrees },
    createHazyRidge(drift, palette.snow, palette.snowShadow),
  ];
}

export const SNOW: Background = {
  id: 'snow',
  label: 'Snow',
  isLight: true,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [200, palette.zenith],
        [760, palette.horizon],
      ],
    },
    ...createPeakLayers([290, 420], 670, FAR_PEAK),
    ...createPeakLayers([680, 390], 670, FAR_PEAK),
    ...createPeakLayers([90, 390], 670, NEAR_PEAK),
    ...createPeakLayers([880, 410], 670, NEAR_PEAK),
    ...createPeakLayers([480, 310], 670, NEAR_PEAK),
    { path: createPineRowPath(FAR_DRIFT, 60, 40), fill: palette.farTrees },
    createHazyRidge(FAR_DRIFT, palette.snow, palette.snowShadow),
    ...createWoodedDriftLayers(MID_DRIFT, MID_TREES),
    ...createWoodedDriftLayers(NEAR_DRIFT, NEAR_TREES),
  ],
};
