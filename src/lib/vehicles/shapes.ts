import type { Point } from '../../utils/geometry';
import { interpolateNumber } from '../../utils/math';

// Drawing units are about a centimetre on a car. y points up, and the ground is y = 0.

export interface Contour {
  points: readonly Point[];
  isClosed: boolean;
}

/** Curves are flattened to points, so that a shape can be mirrored, clipped and measured. */
export type Shape = readonly Contour[];

interface Vertex extends Point {
  cornerRadius: number;
}

/** Keeps a flattened quarter circle within 0.1 units of the true curve. */
function countCornerSegments(radius: number): number {
  return Math.ceil(1.8 * Math.sqrt(radius));
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    x: interpolateNumber(start.x, end.x, fraction),
    y: interpolateNumber(start.y, end.y, fraction),
  };
}

export function offsetPoint(center: Point, distance: number, angleRad: number): Point {
  return {
    x: center.x + distance * Math.sin(angleRad),
    y: center.y + distance * Math.cos(angleRad),
  };
}

/** Two corners on an edge that is too short for both share it in proportion to their radii. */
function findTangentPoint(vertex: Vertex, neighbor: Vertex): Point {
  const edgeLength = Math.hypot(neighbor.x - vertex.x, neighbor.y - vertex.y);
  const radiusSum = vertex.cornerRadius + neighbor.cornerRadius;
  return interpolatePoint(vertex, neighbor, vertex.cornerRadius / Math.max(edgeLength, radiusSum));
}

/** Replaces each vertex that has a `cornerRadius` with the points of a quadratic Bézier curve. */
function createContour(vertices: readonly Vertex[], isClosed: boolean): Contour {
  const points = vertices.flatMap((vertex, index) => {
    if (vertex.cornerRadius === 0) return [{ x: vertex.x, y: vertex.y }];
    const start = findTangentPoint(vertex, vertices.at(index - 1) ?? vertex);
    const end = findTangentPoint(vertex, vertices[(index + 1) % vertices.length] ?? vertex);
    const segmentCount = countCornerSegments(vertex.cornerRadius);
    return Array.from({ length: segmentCount + 1 }, (_, step) => {
      const fraction = step / segmentCount;
      return interpolatePoint(
        interpolatePoint(start, vertex, fraction),
        interpolatePoint(vertex, end, fraction),
        fraction,
      );
    });
  });
  return { points, isClosed };
}

/** Parses a list such as "0,0 40,0 40,20r5": each vertex is x,y and an optional corner radius. */
function parseVertices(vertexList: string): Vertex[] {
  return vertexList.split(' ').map((vertexText) => {
    const [x = NaN, y = NaN, cornerRadius = 0] = vertexText.split(/[,r]/).map(Number);
    if (Number.isNaN(x + y + cornerRadius)) {
      throw new Error(`Vertex "${vertexText}" of "${vertexList}" is not x,y or x,yrRADIUS.`);
    }
    return { x, y, cornerRadius };
  });
}

export function createPolygons(...vertexLists: string[]): Shape {
  return vertexLists.map((vertexList) => createContour(parseVertices(vertexList), true));
}

export function createLines(...vertexLists: string[]): Shape {
  return vertexLists.map((vertexList) => createContour(parseVertices(vertexList), false));
}

/** Completes a polygon that is symmetric about x = 0 from the vertices of its right half. */
export function createSymmetricPolygon(rightVertexList: string): Shape {
  const rightVertices = parseVertices(rightVertexList);
  const leftVertices = rightVertices.map((vertex) => ({ ...vertex, x: -vertex.x })).reverse();
  return [createContour([...rightVertices, ...leftVertices], true)];
}

/** `x` and `y` are the bottom left corner. */
export function createRect(
  x: number,
  y: number,
  width: number,
  height: number,
  cornerRadius = 0,
): Shape {
  const vertices = [
    { x, y, cornerRadius },
    { x: x + width, y, cornerRadius },
    { x: x + width, y: y + height, cornerRadius },
    { x, y: y + height, cornerRadius },
  ];
  return [createContour(vertices, true)];
}

export function createCircle(x: number, y: number, radius: number): Shape {
  const pointCount = 4 * countCornerSegments(radius);
  const points = Array.from({ length: pointCount }, (_, index) =>
    offsetPoint({ x, y }, radius, (2 * Math.PI * index) / pointCount),
  );
  return [{ points, isClosed: true }];
}

function transformShape(shape: Shape, transformPoint: (point: Point) => Point): Shape {
  return shape.map((contour) => ({ ...contour, points: contour.points.map(transformPoint) }));
}

/** Returns `shapes` together with their mirror images about x = 0. */
export function createPair(...shapes: Shape[]): Shape {
  const shape = shapes.flat();
  return [...shape, ...transformShape(shape, ({ x, y }) => ({ x: -x, y }))];
}

/** Returns `count` copies of `shape`, each offset by `step` from the previous one. */
export function repeatShape(shape: Shape, count: number, step: Partial<Point>): Shape {
  const { x: stepX = 0, y: stepY = 0 } = step;
  return Array.from({ length: count }, (_, index) =>
    transformShape(shape, ({ x, y }) => ({ x: x + stepX * index, y: y + stepY * index })),
  ).flat();
}

export interface Bounds {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export function computeBounds(shape: Shape): Bounds {
  const points = shape.flatMap((contour) => contour.points);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    bottom: Math.min(...yValues),
    top: Math.max(...yValues),
  };
}
