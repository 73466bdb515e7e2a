import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoOptions } from '../PhotoPicker';
import { createDevicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const ORIGINAL_URI = 'file:///cache/ImagePicker/original.heic';
const CONVERTED_URI = 'file:///cache/ImageManipulator/converted.jpg';

function pickPhoto(format: PhotoOptions['format'] = 'jpeg') {
  return createDevicePhotoPicker().pickPhoto({ maxSidePx: 2560, format });
}

/** The picker reports a size of 0, as it does when it cannot read the file's header. */
function mockPickedPhoto(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: CONVERTED_URI }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: ORIGINAL_URI, width: 0, height: 0 }] });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

function mockPickerFailure(permissionStatus: string) {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to pick media.'));
  (getMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ status: permissionStatus });
}

describe('pickPhoto', () => {
  it('returns the converted file and the original', async () => {
    mockPickedPhoto(800, 600);
    expect(await pickPhoto()).toEqual({
      status: 'picked',
      uri: CONVERTED_URI,
      originalUri: ORIGINAL_URI,
    });
  });

  it.each([
    [8064, 6048, { width: 2560 }],
    [6048, 8064, { height: 2560 }],
  ])('scales a photo of %d by %d pixels down to %j', async (width, height, expectedSize) => {
    const { context } = mockPickedPhoto(width, height);
    await pickPhoto();
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not scale a small photo up', async () => {
    const { context } = mockPickedPhoto(800, 600);
    await pickPhoto();
    expect(context.resize).not.toHaveBeenCalled();
  });

  it.each(['jpeg', 'png'] as const)('encodes a HEIC photo as %s', async (format) => {
    const { image } = mockPickedPhoto(800, 600);
    await pickPhoto(format);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  });

  it('releases the native bitmaps even if saving fails', async () => {
    const { context, image } = mockPickedPhoto(8064, 6048);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(pickPhoto()).rejects.toThrow('ENOSPC');
    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  });

  it('reports a cancelled pick', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPhoto()).toEqual({ status: 'canceled' });
  });

  it('reports denied access if the picker fails without the permission', async () => {
    mockPickerFailure('denied');
    expect(await pickPhoto()).toEqual({ status: 'denied' });
  });

  it('rejects if the picker fails for another reason', async () => {
    mockPickerFailure('undetermined');
    await expect(pickPhoto()).rejects.toThrow('Failed to pick media.');
  });
});
