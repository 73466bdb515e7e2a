import fc from 'fast-check';

import { splitGraphSegments, splitRouteSegments } from '../sampleGaps';
import { thinPoints } from './thinPoints';

function createPoints(count, getChanges = () => ({})) {
  return Array.from({ length: count }, (_, index) => ({
    index,
    timeMs: index * 1000,
    pitchDeg: Math.sin(index),
    rollDeg: Math.cos(index * 0.7),
    lat: 38,
    lon: -109,
    ...getChanges(index),
  }));
}

function getIndexRanges(segments) {
  return segments.map((segment) => [segment[0].index, segment.at(-1).index]);
}

describe('thinPoints', () => {
  it('keeps every point of a short session', () => {
    expect(thinPoints(createPoints(256), 1)).toHaveLength(256);
  });

  it('keeps at most six points per bucket of an unbroken session', () => {
    expect(thinPoints(createPoints(8192), 1).length).toBeLessThanOrEqual(6 * 256);
  });

  it('keeps a one-sample peak, wherever the session was thinned before', () => {
    const indexArbitrary = fc.integer({ min: 0, max: 2999 });
    const peakArbitrary = fc.constantFrom(
      { rollDeg: 9 },
      { rollDeg: -9 },
      { pitchDeg: 9 },
      { pitchDeg: -9 },
    );
    fc.assert(
      fc.property(indexArbitrary, indexArbitrary, peakArbitrary, (peakIndex, splitIndex, peak) => {
        const points = createPoints(3000, (index) => (index === peakIndex ? peak : {}));
        const earlierPoints = thinPoints(points.slice(0, splitIndex), 1);
        expect(thinPoints([...earlierPoints, ...points.slice(splitIndex)], 1)).toContain(
          points[peakIndex],
        );
      }),
      { numRuns: 20 },
    );
  });

  it('keeps both edges of a gap', () => {
    const points = createPoints(5000, (index) =>
      index > 1234 ? { timeMs: (index + 1) * 1000 } : {},
    );
    expect(getIndexRanges(splitGraphSegments(thinPoints(points, 1), 1))).toEqual([
      [0, 1234],
      [1235, 4999],
    ]);
  });

  it('keeps both edges of a stretch without a position', () => {
    const points = createPoints(5000, (index) =>
      index > 1234 && index < 2345 ? { lat: null, lon: null } : {},
    );
    expect(getIndexRanges(splitRouteSegments(thinPoints(points, 1), 1))).toEqual([
      [0, 1234],
      [2345, 4999],
    ]);
  });
});
