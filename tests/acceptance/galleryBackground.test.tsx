import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { FakePhotoPicker } from '../../dev/fakes/fakePhotoPicker';
import { emitLayoutEvents, renderApp } from '../support/renderApp';

const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff);
const PORTRAIT_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: PORTRAIT_WINDOW })));

async function chooseFromGallery(pick: FakePhotoPicker['nextPick'] = PHOTO) {
  const app = await renderApp({ initialUrl: '/settings/display' });
  app.services.photoPicker.nextPick = pick;
  await app.pressControl('Background photo, Choose from gallery');
  return app;
}

function queryBackground(backgroundId: string) {
  return within(screen.getByTestId('gauge-background')).queryByTestId(`background-${backgroundId}`);
}

describe('acceptance check 12: custom background', () => {
  it('keeps a gallery photo behind the whole gauge in reverse landscape', async () => {
    const app = await chooseFromGallery();
    act(() => router.navigate('/'));
    await app.advanceTime(0);

    act(() => {
      app.simulator.setMount({ orientation: 'reverseLandscape' });
      Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } });
    });
    await app.advanceTime(3000);
    emitLayoutEvents({ x: 0, y: 0, width: 748, height: 318 });

    const photo = queryBackground('photo');
    expect(app.services.fileStorage.getFileBytes(photo.props.source.uri)).toEqual(PHOTO);
    expect(photo).toHaveProp('resizeMode', 'cover');
    expect(photo).toHaveStyle({ position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 });
    expect(screen.getByTestId('roll-value')).toHaveTextContent('0.0°');
    expect(screen.getByTestId('pitch-value')).toHaveTextContent('0.0°');
  });
});

describe('the background photo', () => {
  it('is on the gauge after a restart', async () => {
    const { services } = await chooseFromGallery();
    await renderApp({ services });
    expect(queryBackground('photo')).toBeOnTheScreen();
  });

  it('can be selected again after a built-in background', async () => {
    const app = await chooseFromGallery();
    await app.pressControl('Forest', 'radio');
    expect(queryBackground('forest')).toBeOnTheScreen();
    await app.pressControl('Your photo', 'radio');
    expect(queryBackground('photo')).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    const app = await chooseFromGallery();
    await app.pressControl('Remove background photo');
    await app.pressControl('Remove');
    expect(queryBackground('contours')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Your photo' })).toBeNull();
  });

  it('falls back to contours if its file is missing', async () => {
    const { services } = await chooseFromGallery();
    services.fileStorage.files.clear();
    await renderApp({ services });
    expect(queryBackground('contours')).toBeOnTheScreen();
  });

  it('falls back to contours if its file cannot be decoded', async () => {
    await chooseFromGallery();
    fireEvent(queryBackground('photo'), 'error');
    expect(queryBackground('contours')).toBeOnTheScreen();
  });
});

describe('a failed import', () => {
  it('explains denied access', async () => {
    await chooseFromGallery('denied');
    expect(screen.getByRole('alert')).toHaveTextContent(/needs photo access/);
  });

  it('opens the system settings after denied access', async () => {
    const app = await chooseFromGallery('denied');
    await app.pressControl('Open settings');
    expect(app.services.system.settingsOpenCount).toBe(1);
  });

  it('reports an unreadable picture', async () => {
    await chooseFromGallery('unreadable');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
  });

  it('reports full storage and keeps the current photo', async () => {
    const app = await chooseFromGallery();
    app.services.fileStorage.isFull = true;
    app.services.photoPicker.nextPick = PHOTO;
    await app.pressControl('Background photo, Replace from gallery');
    expect(screen.getByRole('alert')).toHaveTextContent(/no room/);
    expect(queryBackground('photo')).toBeOnTheScreen();
  });
});
