import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE, type Background } from './Background';
import { sampleNoise } from './noise';
import { CANVAS_PATH, createLinePath, createSequence } from './shapes';
import { createSunLayers } from './sky';
import { createHazyRidge } from './terrain';

const palette = {
  zenith: '#8ECBD6',
  horizon: '#F6EBDD',
  sun: '#FFFFFF',
  farRange: '#CDC3CE',
  nearRange: '#ABA6BF',
  salt: '#FBF8F2',
  crack: '#D8CEC1',
};

const HORIZON_Y = 540;
const GROUND_PATH = `M0 ${HORIZON_Y}H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`;
const RANGE = { amplitude: 26, wavelength: 130, roughness: 0.42 };
const ROW_COUNT = 14;

/** Projects a vertex of the honeycomb of cracks. Row 0 is nearest, and column 0 is straight ahead. */
function projectVertex(row: number, column: number): PathPoint {
  const zigzag = (row + column) % 2 === 0 ? 0.17 : -0.17;
  const distance = 2.2 + row + zigzag + 0.12 * sampleNoise(row, column);
  const offset = column + 0.3 * sampleNoise(row + ROW_COUNT, column);
  return [CANVAS_SIZE / 2 + (420 * offset) / distance, HORIZON_Y - 50 + 1200 / distance];
}

/** Returns the zigzag across `row`, and the cracks that join every second vertex to the next row. */
function createCrackRowPath(row: number): string {
  const maxColumn = Math.ceil(5 + 1.2 * row);
  const columns = createSequence(2 * maxColumn + 1, (index) => index - maxColumn);
  const joints = columns
    .filter((column) => (row + column) % 2 === 0)
    .map((column) => createLinePath([projectVertex(row, column), projectVertex(row + 1, column)]));
  return createLinePath(columns.map((column) => projectVertex(row, column))) + joints.join('');
}

export const SALT_FLAT: Background = {
  id: 'saltFlat',
  label: 'Salt flat',
  isLight: true,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [60, palette.zenith],
        [500, palette.horizon],
      ],
    },
    ...createSunLayers([620, 340], 30, palette.sun),
    createHazyRidge({ ...RANGE, seed: 22, y: 482 }, palette.farRange, palette.horizon),
    createHazyRidge({ ...RANGE, seed: 41, y: 520 }, palette.nearRange, palette.horizon),
    { path: GROUND_PATH, fill: palette.salt },
    ...createSequence(ROW_COUNT, (row) => ({
      path: createCrackRowPath(row),
      stroke: palette.crack,
      strokeWidth: 4.5 * 0.8 ** row,
    })),
  ],
};
