import type { PathPoint } from '../../utils/geometry';
import type { Background, BackgroundLayer } from './Background';
import { getRandomUnit } from './noise';
import { CANVAS_PATH, createSequence } from './shapes';
import { createSunLayers } from './sky';
import { createHazyRidge } from './terrain';

const palette = {
  zenith: '#12303F',
  midSky: '#3F6E73',
  horizon: '#D3A072',
  sun: '#EBC596',
  farMesa: '#B27F63',
  litRock: '#9C583B',
  shadedRock: '#6E3B30',
  plain: '#8A5238',
  scrub: '#5E3529',
  foreground: '#39211E',
  cactus: '#1F1716',
};

const GROUND = { amplitude: 12, wavelength: 240, roughness: 0.3 };

const FAR_MESAS_PATH =
  'M0 560l40-4 6-30 70-3 7 32 50 24 130 6 36-20 5-26 46-2 6 28 44 22 250-4 44-26 6-34 24-4 96 2 5 12 40 2 6 26 44 18 45 4V700H0Z';

const TRAIL_PATH =
  'M566 617c-50 8-74 16-30 32s50 34-26 66-170 110-270 285H600C500 880 480 790 560 734s58-70-6-90c-44-14-30-20 20-27Z';

const BOULDERS_PATH = 'M596 884l26-22 30-4 16-18 44-4 20 18 40 4 34 22 194 10V1000H680Z';

/** Buttes have their origin at the centre of the base. */
const SPIRE_BUTTE = {
  outline:
    'M-170 0l52-26 14-3 38-38 5-70 5-8 2-34 12-9 40-4 26 5 7 14 3 62 7 22 6-4 3-66 7-7 6 8 5 86 34 34 18 5 56 28Z',
  litFace:
    'M-2-192l26 5 7 14 3 62 7 22 6-4 3-66 7-7 6 8 5 86 34 34 18 5 56 28H62L38-26l6-8L14-68l-4-52-6 30-3-60-8 24Z',
};
const TABLE_BUTTE = {
  outline: 'M-220 0l60-24 44-36 5-58 9-6 3-16 46-5 6-7 90 2 8 8 52 4 7 14 5 62 40 32 70 30Z',
  litFace: 'M43-150l8 8 52 4 7 14 5 62 40 32 70 30H104L84-24l8-8L58-60l-4-44-7 26-2-40-8 16Z',
};

/** A stroked path with its origin at the foot of the trunk. */
const CACTUS_PATH = 'M0 0V-150M0-52h-16q-18 0-18-18v-40M0-76h14q18 0 18-18v-30';

function createButteLayers(butte: typeof SPIRE_BUTTE, transform: string): BackgroundLayer[] {
  return [
    { path: butte.outline, fill: palette.shadedRock, transform },
    { path: butte.litFace, fill: palette.litRock, transform },
  ];
}

function createCactusLayer([x, y]: PathPoint, scale: number, stroke: string): BackgroundLayer {
  return {
    path: CACTUS_PATH,
    stroke,
    strokeWidth: 19,
    transform: `translate(${x} ${y}) scale(${scale})`,
  };
}

/** Tufts of grass on both sides of the trail, larger toward the viewer. */
function createScrubPath(): string {
  return createSequence(44, (index) => {
    const x = Math.round((index % 2) * 630 + getRandomUnit(9, index) * 370);
    const size = Math.round(2 + index / 7);
    const blades = createSequence(5, (blade) => {
      const lean = blade - 2;
      return `M${x} ${650 + index * 4}q0 ${-size} ${lean * size} ${(Math.abs(lean) - 4) * size * 0.75}`;
    });
    return blades.join('');
  }).join('');
}

export const DESERT: Background = {
  id: 'desert',
  label: 'Desert',
  isLight: false,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [40, palette.zenith],
        [320, palette.midSky],
        [560, palette.horizon],
      ],
    },
    ...createSunLayers([590, 490], 40, palette.sun),
    { path: FAR_MESAS_PATH, fill: palette.farMesa },
    ...createButteLayers(TABLE_BUTTE, 'translate(60 630) scale(0.8)'),
    ...createButteLayers(SPIRE_BUTTE, 'translate(390 630) scale(1.15)'),
    ...createButteLayers(TABLE_BUTTE, 'translate(850 630) scale(-1.05 1.2)'),
    createHazyRidge({ ...GROUND, seed: 5, y: 616, amplitude: 5 }, palette.plain, palette.scrub),
    createCactusLayer([170, 710], 0.55, palette.foreground),
    createCactusLayer([350, 700], 0.35, palette.foreground),
    createCactusLayer([900, 706], 0.45, palette.foreground),
    createHazyRidge({ ...GROUND, seed: 12, y: 690 }, palette.scrub, palette.foreground),
    createHazyRidge(
      { ...GROUND, seed: 21, y: 810, amplitude: 22 },
      palette.foreground,
      palette.cactus,
    ),
    {
      path: TRAIL_PATH,
      fill: [
        [617, palette.farMesa],
        [980, palette.foreground],
      ],
    },
    { path: createScrubPath(), stroke: palette.cactus, strokeWidth: 1.6 },
    createCactusLayer([690, 850], 1.3, palette.cactus),
    { path: BOULDERS_PATH, fill: palette.cactus },
  ],
};
