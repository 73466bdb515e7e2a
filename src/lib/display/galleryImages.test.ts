import { startHeadlessApp, type HeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import type { GalleryImageKey } from './galleryImages';

const FIRST_PHOTO = Uint8Array.of(1);
const SECOND_PHOTO = Uint8Array.of(2);

let app: HeadlessApp;

beforeEach(async () => {
  app = await startHeadlessApp();
});
afterEach(() => app.dispose());

function importImage(key: GalleryImageKey, pick: typeof app.services.photoPicker.nextPick) {
  app.services.photoPicker.nextPick = pick;
  return app.controllers.display.importImage(key);
}

function getSettings() {
  return app.stores.settings.getState();
}

function readImage(key: GalleryImageKey) {
  return app.services.fileStorage.files.get(`file:///documents/${getSettings()[key]}`);
}

function readAllFiles() {
  return [...app.services.fileStorage.files.values()];
}

describe.each(['backgroundUri', 'customRearUri', 'customSideUri'] as const)(
  'the %s image',
  (key) => {
    it('is still stored after a restart', async () => {
      await importImage(key, FIRST_PHOTO);
      app.dispose();
      app = await startHeadlessApp({ services: app.services });
      expect(readImage(key)).toEqual(FIRST_PHOTO);
    });

    it('gets a new file name when it is replaced', async () => {
      await importImage(key, FIRST_PHOTO);
      const firstFileName = getSettings()[key];
      await importImage(key, SECOND_PHOTO);
      expect(getSettings()[key]).not.toBe(firstFileName);
    });

    it('leaves no previous or temporary file when it is replaced', async () => {
      await importImage(key, FIRST_PHOTO);
      await importImage(key, SECOND_PHOTO);
      expect(readAllFiles()).toEqual([SECOND_PHOTO]);
    });

    it('leaves no setting or file when it is removed', async () => {
      await importImage(key, FIRST_PHOTO);
      app.controllers.display.removeImage(key);
      expect(getSettings()[key]).toBeNull();
      expect(readAllFiles()).toEqual([]);
    });
  },
);

describe('importImage', () => {
  it.each(['canceled', 'denied', 'unreadable'] as const)(
    'keeps the current image when the pick is %s',
    async (outcome) => {
      await importImage('backgroundUri', FIRST_PHOTO);
      expect(await importImage('backgroundUri', outcome)).toBe(outcome);
      expect(readImage('backgroundUri')).toEqual(FIRST_PHOTO);
    },
  );

  it('keeps the current image, and no other file, when storage is full', async () => {
    await importImage('backgroundUri', FIRST_PHOTO);
    app.services.fileStorage.isFull = true;
    expect(await importImage('backgroundUri', SECOND_PHOTO)).toBe('storageFull');
    expect(readImage('backgroundUri')).toEqual(FIRST_PHOTO);
    expect(readAllFiles()).toHaveLength(1);
  });

  it.each(['customRearUri', 'customSideUri'] as const)(
    'requests a format with transparency for %s',
    async (key) => {
      await importImage(key, FIRST_PHOTO);
      expect(app.services.photoPicker.lastOptions?.format).toBe('png');
    },
  );

  it('does not change the background for a vehicle image', async () => {
    await importImage('customRearUri', FIRST_PHOTO);
    expect(getSettings().backgroundId).toBe('contours');
  });
});

describe('removeImage', () => {
  it('selects the default background if the photo was selected', async () => {
    await importImage('backgroundUri', FIRST_PHOTO);
    app.controllers.display.removeImage('backgroundUri');
    expect(getSettings().backgroundId).toBe('contours');
  });

  it('keeps a built-in background that was selected after the photo', async () => {
    await importImage('backgroundUri', FIRST_PHOTO);
    app.controllers.display.selectBackground('forest');
    app.controllers.display.removeImage('backgroundUri');
    expect(getSettings().backgroundId).toBe('forest');
  });
});
