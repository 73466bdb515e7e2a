import type { Background, BackgroundLayer } from './Background';
import { CANVAS_PATH } from './shapes';
import { createMoonLayer, createStarsPath } from './sky';
import { createHazyRidge } from './terrain';

/** True black switches OLED pixels off, and the details are dim enough to preserve night vision. */
const palette = { sky: '#000000', moon: '#4E545E', crest: '#14171C' };

function createMoonlitRidge(y: number): BackgroundLayer {
  const ridge = { seed: y, y, amplitude: 42, wavelength: 150, roughness: 0.42 };
  return createHazyRidge(ridge, palette.crest, palette.sky);
}

export const NIGHT: Background = {
  id: 'night',
  label: 'Night',
  isLight: false,
  palette,
  createLayers: () => [
    { path: CANVAS_PATH, fill: palette.sky },
    { path: createStarsPath(130, 570), fill: palette.moon },
    createMoonLayer([410, 305], palette.moon),
    ...[590, 690, 810].map(createMoonlitRidge),
  ],
};
