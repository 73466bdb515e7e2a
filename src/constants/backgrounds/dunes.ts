import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE, type Background, type BackgroundLayer } from './Background';
import { CANVAS_PATH, formatPoint } from './shapes';
import { createMoonLayer, createStarsPath } from './sky';

const palette = {
  zenith: '#1A1C33',
  midSky: '#4B4058',
  horizon: '#A97E6C',
  moon: '#DDBE9C',
  farSand: '#C19468',
  nearSand: '#7A4E33',
  farShadow: '#7F5A52',
  nearShadow: '#2C1D22',
};

/** Returns a dune with its summit at `x`, `y`: a lit windward slope and a shaded slip face. */
function createDuneLayers([x, y]: PathPoint, height: number): BackgroundLayer[] {
  const formatOffset = (offsetX: number, offsetY: number): string =>
    formatPoint([x + offsetX * height, y + offsetY * height]);
  const leeSlope = `M${x} ${y}C${formatOffset(0.7, 0.15)} ${formatOffset(1.5, 0.8)} ${formatOffset(3.4, 1)}`;
  const windwardSlope = `C${formatOffset(-1.8, 0.8)} ${formatOffset(-0.9, 0.08)} ${x} ${y}`;
  const footAndCrest =
    `L${formatOffset(3.4, 3)} ${formatOffset(-1.6, 1.7)}` +
    `C${formatOffset(0.5, 1.1)} ${formatOffset(0.6, 0.8)} ${formatOffset(0.1, 0.55)}` +
    `S${formatOffset(-0.2, 0.15)} ${x} ${y}`;
  const outline = `${leeSlope}V${CANVAS_SIZE}H${x - 4 * height}V${y + height}${windwardSlope}Z`;
  const footY = Math.min(y + 1.6 * height, CANVAS_SIZE);
  return [
    {
      path: outline,
      fill: [
        [y, palette.farSand],
        [footY, palette.nearSand],
      ],
    },
    {
      path: `${leeSlope}${footAndCrest}Z`,
      fill: [
        [480, palette.farShadow],
        [900, palette.nearShadow],
      ],
    },
  ];
}

export const DUNES: Background = {
  id: 'dunes',
  label: 'Dunes',
  isLight: false,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [60, palette.zenith],
        [330, palette.midSky],
        [520, palette.horizon],
      ],
    },
    { path: createStarsPath(50, 340), fill: palette.moon, fillOpacity: 0.6 },
    createMoonLayer([370, 310], palette.moon),
    ...createDuneLayers([110, 485], 60),
    ...createDuneLayers([420, 492], 55),
    ...createDuneLayers([860, 478], 70),
    ...createDuneLayers([620, 500], 110),
    ...createDuneLayers([230, 550], 130),
    ...createDuneLayers([880, 610], 150),
    ...createDuneLayers([480, 680], 230),
  ],
};
