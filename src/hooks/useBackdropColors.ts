import {
  computeBackdropColors,
  PHOTO_COLORS,
  type BackdropColors,
} from '../lib/display/backdropColors';
import { useBackground } from './useBackground';
import { useSettings } from './useSettings';

/** Returns the lightest and the darkest colour that can appear behind the gauge's cards. */
export function useBackdropColors(): BackdropColors {
  const { photoUri, builtIn } = useBackground();
  const splashColor = useSettings((settings) => settings.splashColor);
  const backgroundColors = photoUri === null ? Object.values(builtIn.palette) : PHOTO_COLORS;
  return computeBackdropColors(backgroundColors, splashColor);
}
