import type { AppServices } from '../../services/AppServices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { changeBackground } from './backgroundSelection';
import { createGalleryImages, type GalleryImages } from './galleryImages';
import { startScreenController } from './screenController';

export interface DisplayController extends Controller, GalleryImages {
  /** Takes the id of a built-in background, or PHOTO_BACKGROUND_ID. */
  selectBackground: (backgroundId: string | null) => void;
}

export function startDisplayController(
  services: Pick<
    AppServices,
    'fileStorage' | 'lifecycle' | 'photoPicker' | 'screenControl' | 'screenRotation' | 'system'
  >,
  stores: Pick<AppStores, 'logging' | 'monitoring' | 'settings' | 'trip'>,
): DisplayController {
  return {
    ...startScreenController(services, stores),
    ...createGalleryImages(services, stores),
    selectBackground(backgroundId) {
      stores.settings.setState((settings) => changeBackground(settings, backgroundId));
    },
  };
}
