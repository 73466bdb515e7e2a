import type { PathPoint } from './geometry';

/** Returns SVG path data of two half circles, because one arc cannot end where it starts. */
export function createCirclePath([x, y]: PathPoint, radius: number): string {
  const halfArc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfArc} ${2 * radius} 0${halfArc} ${-2 * radius} 0Z`;
}
