import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE } from './Background';

export const CANVAS_PATH = `M0 0H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`;

export function createSequence<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Formats `point` for path data, to one decimal. */
export function formatPoint(point: PathPoint): string {
  return `${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
}

export function createLinePath(points: PathPoint[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(points: PathPoint[]): string {
  return `${createLinePath(points)}Z`;
}
