import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Image } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { renderApp } from '../support/renderApp';

const VEHICLE_URL = '/settings/vehicle';
const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

/** Returns the image in a dial of the top screen, or null. The gauge stays mounted below it. */
function queryDialImage(view: 'rear' | 'side', vehicleIdOrPhoto: string) {
  const preview = screen.queryByLabelText('Gauge preview');
  return within(preview ?? screen.root).queryByTestId(`vehicle-${view}-${vehicleIdOrPhoto}`, {
    includeHiddenElements: true,
  });
}

async function renderAppWithPhotos(initialUrl: string) {
  const services = createFakeServices();
  const photoUri = services.fileStorage.addTemporaryFile('photo.png', PHOTO_BYTES);
  await services.fileStorage.storeFile(photoUri, 'rear.png');
  await services.fileStorage.storeFile(photoUri, 'side.png');
  return renderApp({
    initialUrl,
    services,
    settings: { customRearUri: 'rear.png', customSideUri: 'side.png' },
  });
}

describe('built-in vehicles', () => {
  it('opens the picker on the maker of the current vehicle', async () => {
    await renderApp({ initialUrl: VEHICLE_URL, settings: { vehicleIconId: 'canvasTop' } });

    expect(screen.getByRole('radio', { name: 'Land Rover' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Canvas top' })).toBeChecked();
  });

  it('shows a chosen vehicle in the preview at once', async () => {
    const app = await renderApp({ initialUrl: VEHICLE_URL });

    await app.pressControl('Compact wagon', 'radio');

    expect(queryDialImage('rear', 'compactWagon')).toBeOnTheScreen();
    expect(queryDialImage('side', 'compactWagon')).toBeOnTheScreen();
  });

  it('shows a chosen vehicle on the gauge after a restart', async () => {
    const app = await renderApp({ initialUrl: VEHICLE_URL });
    await app.pressControl('Toyota', 'radio');
    await app.pressControl('Troop carrier', 'radio');

    await renderApp({ services: app.services });

    expect(queryDialImage('rear', 'troopCarrier')).toBeOnTheScreen();
    expect(queryDialImage('side', 'troopCarrier')).toBeOnTheScreen();
  });

  it('paints the gauge vehicle in a chosen colour after a restart', async () => {
    const app = await renderApp({ initialUrl: VEHICLE_URL });
    await app.pressControl('Vehicle colour: Blue', 'radio');

    await renderApp({ services: app.services });

    expect(
      queryDialImage('rear', 'fourDoorHardtop')?.findAllByProps({ fill: '#356fb5' }).length,
    ).toBeGreaterThan(0);
  });

  it('shows the default vehicle for an unknown stored id', async () => {
    await renderApp({ settings: { vehicleIconId: 'hovercraft' } });

    expect(queryDialImage('side', 'fourDoorHardtop')).toBeOnTheScreen();
  });
});

describe('vehicle pictures from the gallery', () => {
  it('replaces only the view that it was chosen for, also after a restart', async () => {
    const app = await renderApp({ initialUrl: VEHICLE_URL });
    app.services.photoPicker.nextPick = PHOTO_BYTES;
    await app.pressControl(/^Rear picture/);

    await renderApp({ services: app.services });

    expect(queryDialImage('rear', 'photo')).toBeOnTheScreen();
    expect(queryDialImage('side', 'fourDoorHardtop')).toBeOnTheScreen();
  });

  it('falls back to the built-in vehicle when the file is missing', async () => {
    await renderApp({ settings: { customRearUri: 'missing.png', vehicleIconId: 'quadBike' } });

    expect(queryDialImage('rear', 'quadBike')).toBeOnTheScreen();
  });

  it('falls back to the built-in vehicle when the file fails to load', async () => {
    await renderAppWithPhotos('/');

    fireEvent(queryDialImage('side', 'photo'), 'error');

    expect(queryDialImage('side', 'fourDoorHardtop')).toBeOnTheScreen();
  });

  it('leaves no margin between a wide picture and the ground line', async () => {
    jest.spyOn(Image, 'getSize').mockImplementationOnce((_uri, onSize) => onSize(800, 200));
    await renderAppWithPhotos('/');

    fireEvent(queryDialImage('side', 'photo'), 'load');

    const { width, height } = queryDialImage('side', 'photo').props.style;
    expect(width / height).toBeCloseTo(4);
  });

  it('shows a chosen built-in vehicle instead of the pictures once confirmed', async () => {
    const app = await renderAppWithPhotos(VEHICLE_URL);

    await app.pressControl('Compact wagon', 'radio');
    await app.pressControl('Replace');

    expect(queryDialImage('rear', 'compactWagon')).toBeOnTheScreen();
    expect(queryDialImage('side', 'compactWagon')).toBeOnTheScreen();
  });

  it('keeps the pictures when replacing them is cancelled', async () => {
    const app = await renderAppWithPhotos(VEHICLE_URL);

    await app.pressControl('Compact wagon', 'radio');
    await app.pressControl('Cancel');

    expect(queryDialImage('rear', 'photo')).toBeOnTheScreen();
    expect(queryDialImage('side', 'photo')).toBeOnTheScreen();
  });

  it('marks no built-in vehicle while pictures cover both views', async () => {
    await renderAppWithPhotos(VEHICLE_URL);

    expect(screen.getByRole('radio', { name: 'Four-door hardtop' })).not.toBeChecked();
  });
});
