import { createCirclePath } from '../../utils/createCirclePath';
import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE, type BackgroundLayer } from './Background';
import { getRandomUnit } from './noise';
import { createSequence } from './shapes';

const HALO_RADIUS_SCALES = [3.4, 2.4, 1.6];

/** Scatters `starCount` stars between the top of the canvas and `maxY`. */
export function createStarsPath(starCount: number, maxY: number): string {
  return createSequence(starCount, (index) => {
    const x = Math.round(getRandomUnit(1, index) * CANVAS_SIZE);
    const y = Math.round(getRandomUnit(2, index) * maxY);
    return createCirclePath([x, y], index % 7 === 0 ? 2 : 1);
  }).join('');
}

export function createSunLayers(
  center: PathPoint,
  radius: number,
  fill: string,
): BackgroundLayer[] {
  return [
    ...HALO_RADIUS_SCALES.map((scale) => ({
      path: createCirclePath(center, Math.round(radius * scale)),
      fill,
      fillOpacity: 0.13,
    })),
    { path: createCirclePath(center, radius), fill },
  ];
}

export function createMoonLayer([x, y]: PathPoint, fill: string): BackgroundLayer {
  return { path: `M${x} ${y}a28 28 0 1 0 31 37a26 26 0 0 1 -31 -37Z`, fill };
}
