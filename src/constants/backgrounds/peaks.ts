import type { PathPoint } from '../../utils/geometry';
import { interpolateNumber } from '../../utils/math';
import type { BackgroundLayer } from './Background';
import { sampleNoise } from './noise';
import { createPolygonPath, createSequence } from './shapes';

const EDGE_SEGMENT_COUNT = 12;
/** The snow cap covers this many segments of each edge, counted from the summit. */
const CAP_SEGMENT_COUNT = 5;
/** Half the width of a peak's base, relative to its height. */
const BASE_SPREAD = 1.15;

export type PeakFills = Record<'rock' | 'snow' | 'shadow', BackgroundLayer['fill']>;

/** Returns points from `start` to `end`. Those in between are displaced by up to `jitter`. */
function createJaggedEdge(start: PathPoint, end: PathPoint, jitter: PathPoint): PathPoint[] {
  const seed = start[0] + end[0];
  return createSequence(EDGE_SEGMENT_COUNT + 1, (index) => {
    const progress = index / EDGE_SEGMENT_COUNT;
    const taper = Math.min(1, index / 3, EDGE_SEGMENT_COUNT - index);
    const offset = taper * (0.6 * sampleNoise(seed, index) + 0.4 * (-1) ** index);
    return [
      interpolateNumber(start[0], end[0], progress) + jitter[0] * offset,
      interpolateNumber(start[1], end[1], progress) + jitter[1] * offset,
    ];
  });
}

/** Returns a snow-capped mountain that is lit from the left. */
export function createPeakLayers(
  summit: PathPoint,
  baseY: number,
  fills: PeakFills,
): BackgroundLayer[] {
  const [x, y] = summit;
  const height = baseY - y;
  const createEdge = (spread: number, jitter: number): PathPoint[] =>
    createJaggedEdge(summit, [x + spread * height, baseY], [jitter * height, 0]);
  const leftEdge = createEdge(-BASE_SPREAD, 0.045);
  const rightEdge = createEdge(BASE_SPREAD, 0.045);
  const spine = createEdge(0.22, 0.08);

  const leftCapEdge = leftEdge.slice(0, CAP_SEGMENT_COUNT + 1);
  const rightCapEdge = rightEdge.slice(0, CAP_SEGMENT_COUNT + 1);
  const snowLine = createJaggedEdge(leftCapEdge.at(-1) ?? summit, rightCapEdge.at(-1) ?? summit, [
    0,
    height * 0.12,
  ]);
  return [
    { path: createFacePath(leftEdge, rightEdge), fill: fills.rock },
    { path: createFacePath([...leftCapEdge, ...snowLine], rightCapEdge), fill: fills.snow },
    { path: createFacePath(spine, rightEdge), fill: fills.shadow, fillOpacity: 0.4 },
  ];
}

/** Returns the area between two edges that both start at the summit. */
function createFacePath(leftEdge: PathPoint[], rightEdge: PathPoint[]): string {
  return createPolygonPath([...leftEdge, ...[...rightEdge].reverse()]);
}
