import { colord } from 'colord';

import { getBackground } from '../../constants/backgrounds/backgroundCatalog';
import { colors } from '../../constants/theme';
import type { Settings } from '../settings/settingsSchema';

type BackgroundSelection = Pick<Settings, 'backgroundId' | 'textColor'>;

/** The `backgroundId` that selects the gallery photo instead of a built-in background. */
export const PHOTO_BACKGROUND_ID = null;

export function getDefaultTextColor(backgroundId: string | null): string {
  return getBackground(backgroundId).isLight ? colors.textOnFill : colors.textMain;
}

/** A default text colour follows the background. A colour of the user's own is kept. */
export function changeBackground(
  current: BackgroundSelection,
  backgroundId: string | null,
): BackgroundSelection {
  const isDefault = colord(current.textColor).isEqual(getDefaultTextColor(current.backgroundId));
  return {
    backgroundId,
    textColor: isDefault ? getDefaultTextColor(backgroundId) : current.textColor,
  };
}
