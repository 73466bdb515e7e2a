import { colord } from 'colord';

import { interpolateNumber } from './math';

/** Returns the hex colour that a screen shows for `overlayColor` at `opacity` over `baseColor`. */
export function blendColors(baseColor: string, overlayColor: string, opacity: number): string {
  const base = colord(baseColor).toRgb();
  const overlay = colord(overlayColor).toRgb();
  // colord's `mix` interpolates in LAB, whereas views are composited in sRGB.
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    interpolateNumber(base[channel], overlay[channel], opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}
