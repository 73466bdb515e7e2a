import fc from 'fast-check';

import { computeDistanceM } from '../position/geodesy';
import { createRouteProjection } from './routeProjection';

const SIZE = { width: 224, height: 124 };

describe('createRouteProjection', () => {
  it('draws north up and east to the right', () => {
    const positions = [
      { lat: -0.01, lon: 10 },
      { lat: 0.01, lon: 10.02 },
    ];
    const { projectPosition } = createRouteProjection(positions, SIZE);

    expect(positions.flatMap(projectPosition).map(Math.round)).toEqual([62, 112, 162, 12]);
  });

  it.each([
    { name: 'at a high latitude', start: { lat: 70, lon: 25 }, end: { lat: 70.01, lon: 25.05 } },
    {
      name: 'eastward across the antimeridian',
      start: { lat: -16.8, lon: 179.99 },
      end: { lat: -16.8, lon: -179.99 },
    },
    {
      name: 'westward across the antimeridian',
      start: { lat: -16.8, lon: -179.99 },
      end: { lat: -16.8, lon: 179.99 },
    },
  ])('keeps distances true to scale $name', ({ start, end }) => {
    const { projectPosition, metersPerPoint } = createRouteProjection([start, end], SIZE);
    const [startX, startY] = projectPosition(start);
    const [endX, endY] = projectPosition(end);
    const drawnDistanceM = Math.hypot(endX - startX, endY - startY) * metersPerPoint;

    expect(drawnDistanceM / computeDistanceM(start, end)).toBeCloseTo(1);
  });

  it('centers a single position', () => {
    const position = { lat: 38.5, lon: -109.5 };

    expect(createRouteProjection([position], SIZE).projectPosition(position)).toEqual([112, 62]);
  });

  it('does not magnify the GPS noise of a parked vehicle', () => {
    const positions = [
      { lat: 38.5, lon: -109.5 },
      { lat: 38.50001, lon: -109.5 },
    ];

    expect(createRouteProjection(positions, SIZE).metersPerPoint).toBe(0.5);
  });

  it('keeps every position inside size', () => {
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const { projectPosition } = createRouteProjection(positions, SIZE);
        const edgeDistances = positions
          .map(projectPosition)
          .flatMap(([x, y]) => [x, SIZE.width - x, y, SIZE.height - y]);

        expect(Math.min(...edgeDistances)).toBeGreaterThan(11.9);
      }),
    );
  });
});
