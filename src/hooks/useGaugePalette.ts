import { useMemo } from 'react';

import { computeGaugePalette, type GaugePalette } from '../lib/gauge/gaugePalette';
import { useBackdropColors } from './useBackdropColors';
import { useSettings } from './useSettings';

export function useGaugePalette(): GaugePalette {
  const textColor = useSettings((settings) => settings.textColor);
  const { lightest, darkest } = useBackdropColors();
  return useMemo(
    () => computeGaugePalette(textColor, { lightest, darkest }),
    [textColor, lightest, darkest],
  );
}
