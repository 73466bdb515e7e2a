import { DEFAULT_BACKGROUND } from '../../constants/backgrounds/backgroundCatalog';
import type { AppServices } from '../../services/AppServices';
import type { PhotoOptions, PickedPhoto } from '../../services/PhotoPicker';
import type { AppStores } from '../runtime/appStores';
import type { Settings } from '../settings/settingsSchema';
import { changeBackground, PHOTO_BACKGROUND_ID } from './backgroundSelection';

export type GalleryImageKey = 'backgroundUri' | 'customRearUri' | 'customSideUri';
export type ImageImportOutcome = 'imported' | 'canceled' | 'denied' | 'unreadable' | 'storageFull';

const PHOTO_OPTIONS: Record<GalleryImageKey, PhotoOptions> = {
  backgroundUri: { maxSidePx: 2560, format: 'jpeg' },
  customRearUri: { maxSidePx: 1024, format: 'png' },
  customSideUri: { maxSidePx: 1024, format: 'png' },
};

export interface GalleryImages {
  /** Opens the gallery. Every outcome but `imported` leaves the current image as it is. */
  importImage: (key: GalleryImageKey) => Promise<ImageImportOutcome>;
  removeImage: (key: GalleryImageKey) => void;
}

/** A new background photo is selected at once; removing the selected photo selects the default. */
function computeImageChanges(
  settings: Settings,
  key: GalleryImageKey,
  fileName: string | null,
): Partial<Settings> {
  if (key !== 'backgroundUri') return { [key]: fileName };
  const backgroundId =
    fileName === null ? (settings.backgroundId ?? DEFAULT_BACKGROUND.id) : PHOTO_BACKGROUND_ID;
  return { backgroundUri: fileName, ...changeBackground(settings, backgroundId) };
}

export function createGalleryImages(
  { fileStorage, photoPicker, system }: Pick<AppServices, 'fileStorage' | 'photoPicker' | 'system'>,
  { settings }: Pick<AppStores, 'settings'>,
): GalleryImages {
  function replaceImage(key: GalleryImageKey, fileName: string | null): void {
    const previousFileName = settings.getState()[key];
    settings.setState((state) => computeImageChanges(state, key, fileName));
    if (previousFileName !== null) fileStorage.deleteStoredFile(previousFileName);
  }

  async function storeImage(key: GalleryImageKey, photo: PickedPhoto): Promise<ImageImportOutcome> {
    // Image caches are keyed by URI, so a reused name would keep showing the previous image.
    const fileName = `image-${system.createUuid()}.${PHOTO_OPTIONS[key].format}`;
    try {
      await fileStorage.storeFile(photo.uri, fileName);
    } catch {
      return 'storageFull';
    } finally {
      await fileStorage.deleteTemporaryFile(photo.uri);
      await fileStorage.deleteTemporaryFile(photo.originalUri);
    }
    replaceImage(key, fileName);
    return 'imported';
  }

  return {
    async importImage(key) {
      const result = await photoPicker.pickPhoto(PHOTO_OPTIONS[key]).catch(() => null);
      if (result === null) return 'unreadable';
      return result.status === 'picked' ? storeImage(key, result) : result.status;
    },
    removeImage: (key) => replaceImage(key, null),
  };
}
