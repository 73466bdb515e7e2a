import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import type { PhotoOptions, PhotoPicker } from '../PhotoPicker';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/**
 * The system picker grants access to the one chosen photo, so the app does not request the whole
 * library. The permission matters only where the system refuses to open the picker.
 */
async function pickOriginalPhoto(): Promise<{ uri: string } | 'canceled' | 'denied'> {
  try {
    // At quality 1 the picker copies the file without decoding it.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return assets?.[0] ?? 'canceled';
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return 'denied';
    throw error;
  }
}

/** Decoding applies the EXIF rotation, and encoding drops the metadata, such as the position. */
async function convertPhoto(uri: string, { maxSidePx, format }: PhotoOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const renderedImages: ImageRef[] = [];
  async function renderImage(): Promise<ImageRef> {
    const image = await context.renderAsync();
    renderedImages.push(image);
    return image;
  }

  try {
    // The picker reports a size of 0 for some files, so the size comes from the decoded image.
    const { width, height } = await renderImage();
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
    }
    const image = await renderImage();
    const file = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    return file.uri;
  } finally {
    // A 48-megapixel bitmap occupies 190 MB, too much to leave to the garbage collector.
    for (const nativeObject of [context, ...renderedImages]) nativeObject.release();
  }
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(options) {
      const original = await pickOriginalPhoto();
      if (typeof original === 'string') return { status: original };
      const uri = await convertPhoto(original.uri, options);
      return { status: 'picked', uri, originalUri: original.uri };
    },
  };
}
