import { AURORA } from './aurora';
import type { Background } from './Background';
import { CONTOURS, FULL_SUN } from './contours';
import { DESERT } from './desert';
import { DUNES } from './dunes';
import { DUSK_RIDGES } from './duskRidges';
import { FOREST } from './forest';
import { LAKE } from './lake';
import { NIGHT } from './night';
import { SALT_FLAT } from './saltFlat';
import { SNOW } from './snow';
import { TIRE_TRACKS } from './tireTracks';

export const DEFAULT_BACKGROUND = CONTOURS;

/** In display order. */
export const BACKGROUNDS: readonly Background[] = [
  CONTOURS,
  FULL_SUN,
  NIGHT,
  DUSK_RIDGES,
  DESERT,
  FOREST,
  SNOW,
  DUNES,
  LAKE,
  AURORA,
  SALT_FLAT,
  TIRE_TRACKS,
];

/** Returns DEFAULT_BACKGROUND for null, and for an id that this version does not have. */
export function getBackground(backgroundId: string | null): Background {
  return BACKGROUNDS.find(({ id }) => id === backgroundId) ?? DEFAULT_BACKGROUND;
}
