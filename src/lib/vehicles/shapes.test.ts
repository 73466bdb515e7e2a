import {
  computeBounds,
  createCircle,
  createLines,
  createPair,
  createPolygons,
  createRect,
  createSymmetricPolygon,
  repeatShape,
} from './shapes';

describe('vertex lists', () => {
  it('keeps the vertices of a line in order', () => {
    expect(createLines('0,1 -2.5,3')).toEqual([
      {
        points: [
          { x: 0, y: 1 },
          { x: -2.5, y: 3 },
        ],
        isClosed: false,
      },
    ]);
  });

  it('rounds a corner from one radius before the vertex to one radius after it', () => {
    const [{ points }] = createLines('0,0 40,0r10 40,40');

    expect(points[1]).toEqual({ x: 30, y: 0 });
    expect(points.at(-2)).toEqual({ x: 40, y: 10 });
    expect(points).not.toContainEqual({ x: 40, y: 0 });
  });

  it('names a malformed vertex in its error', () => {
    expect(() => createPolygons('0,0 40 40,20')).toThrow('Vertex "40"');
  });

  it('completes a symmetric polygon from its right half', () => {
    expect(createSymmetricPolygon('3,9 5,0')).toEqual(createPolygons('3,9 5,0 -5,0 -3,9'));
  });
});

describe('shapes', () => {
  it('keeps a rectangle inside its bounds when the corner radius exceeds its sides', () => {
    expect(computeBounds(createRect(2, 4, 20, 6, 50))).toEqual({
      left: 2,
      right: 22,
      bottom: 4,
      top: 10,
    });
  });

  it('reaches the radius of a circle on all four sides', () => {
    expect(computeBounds(createCircle(10, 20, 5))).toEqual({
      left: 5,
      right: 15,
      bottom: 15,
      top: 25,
    });
  });

  it('pairs a shape with its mirror image', () => {
    expect(createPair(createLines('1,0 4,2'))).toEqual(createLines('1,0 4,2', '-1,0 -4,2'));
  });

  it('offsets each copy of a repeated shape by one step', () => {
    expect(repeatShape(createLines('0,0 1,0'), 3, { y: 5 })).toEqual(
      createLines('0,0 1,0', '0,5 1,5', '0,10 1,10'),
    );
  });
});
