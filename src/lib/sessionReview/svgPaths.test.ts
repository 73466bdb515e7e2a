import type { PathPoint } from '../../utils/geometry';
import { createDotsPath, createPolylinesPath, getIsolatedPoints } from './svgPaths';

const POLYLINES: PathPoint[][] = [
  [
    [0, 1],
    [2, 3.456],
  ],
  [[4, 5]],
  [
    [6, 7],
    [8, 9],
  ],
];

describe('SVG paths', () => {
  it('draws no line between two polylines', () => {
    expect(createPolylinesPath(POLYLINES)).toBe('M0,1L2,3.5M6,7L8,9');
  });

  it('reports a polyline of one point as isolated', () => {
    expect(getIsolatedPoints(POLYLINES)).toEqual([[4, 5]]);
  });

  it('draws a dot as two half circles around its center', () => {
    expect(createDotsPath([[4, 5]], 2)).toBe('M2 5a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z');
  });
});
