// Traces the contour lines of an invented terrain, so that the app computes nothing at launch.
// Usage: npx tsx dev/assets/generateContourPaths.ts
import { writeFileSync } from 'node:fs';

import { contours } from 'd3-contour';

import { CANVAS_SIZE } from '../../src/constants/backgrounds/Background';
import { getRandomUnit } from '../../src/constants/backgrounds/noise';
import { createSequence, formatPoint } from '../../src/constants/backgrounds/shapes';
import type { PathPoint } from '../../src/utils/geometry';

const OUTPUT_PATH = 'src/constants/backgrounds/contourPaths.json';
/** d3-contour closes each line along the edge of the grid, so that edge lies outside the canvas. */
const GRID_MARGIN = 60;
const CELL_SIZE = 4;
const GRID_SIZE = (CANVAS_SIZE + 2 * GRID_MARGIN) / CELL_SIZE;
const CONTOUR_INTERVAL = 6;
const LEVEL_COUNT = 45;
const LEVELS_PER_INDEX_LINE = 5;
/** Every this many vertices of a traced line, one becomes a control point of its curve. */
const VERTEX_STRIDE = 8;
const MIN_RING_POINT_COUNT = 5;

/** A negative height is a basin. */
const HILLS = [
  { x: 400, y: 330, radius: 170, height: 120 },
  { x: 690, y: 720, radius: 190, height: 125 },
  { x: 700, y: 60, radius: 150, height: 80 },
  { x: 90, y: 640, radius: 170, height: 95 },
  { x: 960, y: 380, radius: 140, height: 75 },
  { x: 350, y: 930, radius: 190, height: -70 },
  { x: 60, y: 120, radius: 200, height: -60 },
];
const BASE_HEIGHT = 100;
const WAVE_COUNT = 16;

/** Hills give the large forms; plane waves of decreasing wavelength add spurs and gullies. */
function computeHeight([x, y]: PathPoint): number {
  const hillHeights = HILLS.map(
    (hill) => hill.height * Math.exp(-((Math.hypot(x - hill.x, y - hill.y) / hill.radius) ** 1.6)),
  );
  const waveHeights = createSequence(WAVE_COUNT, (index) => {
    const wavelength = 420 * 0.9 ** index;
    const directionRad = index * 2.4;
    const distance = x * Math.cos(directionRad) + y * Math.sin(directionRad);
    const phase = distance / wavelength + getRandomUnit(1, index);
    return (wavelength / 130) ** 1.4 * Math.sin(2 * Math.PI * phase);
  });
  return [...hillHeights, ...waveHeights].reduce((sum, height) => sum + height, BASE_HEIGHT);
}

function toCanvasPoint([column = 0, row = 0]: number[]): PathPoint {
  return [column * CELL_SIZE - GRID_MARGIN, row * CELL_SIZE - GRID_MARGIN];
}

function isNearCanvas(point: PathPoint): boolean {
  return point.every(
    (value) => Math.abs(value - CANVAS_SIZE / 2) < (CANVAS_SIZE + GRID_MARGIN) / 2,
  );
}

/** Returns a quadratic spline through the midpoints of `ring`, omitting parts outside the canvas. */
function createRingPath(ring: number[][]): string {
  const points = ring
    .slice(VERTEX_STRIDE / 2)
    .filter((_, index) => index % VERTEX_STRIDE === 0)
    .map(toCanvasPoint);
  if (points.length < MIN_RING_POINT_COUNT) return '';
  const segments = points.map((point, index) => {
    if (!isNearCanvas(point)) return '';
    const previous = points.at(index - 1) ?? point;
    const next = points.at((index + 1) % points.length) ?? point;
    const formatMidpoint = ([x, y]: PathPoint): string =>
      formatPoint([(point[0] + x) / 2, (point[1] + y) / 2]);
    const move = index > 0 && isNearCanvas(previous) ? '' : `M${formatMidpoint(previous)}`;
    return `${move}Q${formatPoint(point)} ${formatMidpoint(next)}`;
  });
  return segments.join('');
}

const heights = createSequence(GRID_SIZE ** 2, (index) =>
  computeHeight(toCanvasPoint([index % GRID_SIZE, Math.floor(index / GRID_SIZE)])),
);
const contourGenerator = contours().size([GRID_SIZE, GRID_SIZE]);
const levelPaths = createSequence(LEVEL_COUNT, (level) => {
  const { coordinates } = contourGenerator.contour(heights, level * CONTOUR_INTERVAL);
  return coordinates.flat().map(createRingPath).join('');
});
const contourPaths = {
  indexLines: levelPaths.filter((_, level) => level % LEVELS_PER_INDEX_LINE === 0).join(''),
  minorLines: levelPaths.filter((_, level) => level % LEVELS_PER_INDEX_LINE !== 0).join(''),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(contourPaths, null, 2)}\n`);
