import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { blendColors } from '../../utils/blendColors';

extend([a11yPlugin]);

/** The opacity of the colour splash over the background. */
export const SPLASH_OPACITY = 0.35;

/** A photo can contain any colour. */
export const PHOTO_COLORS = ['#FFFFFF', '#000000'];

export interface BackdropColors {
  lightest: string;
  darkest: string;
}

/** Returns the luminance extremes of `backgroundColors` as they appear under `splashColor`. */
export function computeBackdropColors(
  backgroundColors: readonly string[],
  splashColor: string | null,
): BackdropColors {
  const visibleColors = backgroundColors.map((color) =>
    splashColor === null ? color : blendColors(color, splashColor, SPLASH_OPACITY),
  );
  return {
    lightest: visibleColors.reduce((first, second) => (isLighter(first, second) ? first : second)),
    darkest: visibleColors.reduce((first, second) => (isLighter(first, second) ? second : first)),
  };
}

function isLighter(color: string, otherColor: string): boolean {
  // `luminance` rounds to two decimals, which cannot order dark colours.
  return colord(color).contrast('#FFFFFF') < colord(otherColor).contrast('#FFFFFF');
}
