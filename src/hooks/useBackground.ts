import type { Background } from '../constants/backgrounds/Background';
import { getBackground } from '../constants/backgrounds/backgroundCatalog';
import { PHOTO_BACKGROUND_ID } from '../lib/display/backgroundSelection';
import { useSettings } from './useSettings';
import { useStoredFileUri } from './useStoredFileUri';

export const PHOTO_BACKGROUND_LABEL = 'Your photo';

interface SelectedBackground {
  /** Null unless the gallery photo is selected and its file exists. */
  photoUri: string | null;
  /** Shown when there is no photo to show. */
  builtIn: Background;
}

export function useBackground(): SelectedBackground {
  const backgroundId = useSettings((settings) => settings.backgroundId);
  const storedPhotoUri = useStoredFileUri(useSettings((settings) => settings.backgroundUri));
  return {
    photoUri: backgroundId === PHOTO_BACKGROUND_ID ? storedPhotoUri : null,
    builtIn: getBackground(backgroundId),
  };
}

export function useBackgroundLabel(): string {
  const { photoUri, builtIn } = useBackground();
  return photoUri === null ? builtIn.label : PHOTO_BACKGROUND_LABEL;
}
