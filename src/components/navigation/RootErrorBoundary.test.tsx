import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RootErrorBoundary } from './RootErrorBoundary';

async function renderCrashedApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const App = jest.fn(() => {
    throw new Error('Render failure.');
  });
  const onError = jest.fn();
  render(
    <RootErrorBoundary onError={onError}>
      <App />
    </RootErrorBoundary>,
  );
  return { App, onError, restartButton: await screen.findByRole('button', { name: 'Restart' }) };
}

afterEach(() => jest.restoreAllMocks());

test('says that the alarms are off after a render error', async () => {
  await renderCrashedApp();
  expect(screen.getByText(/alarms and recording are off/)).toBeOnTheScreen();
});

test('reports the error, so that the splash screen cannot hide the message', async () => {
  const { onError } = await renderCrashedApp();
  expect(onError).toHaveBeenCalled();
});

test('mounts the app again on Restart', async () => {
  const { App, restartButton } = await renderCrashedApp();
  App.mockImplementation(() => <Text>Running</Text>);
  fireEvent.press(restartButton);
  expect(screen.getByText('Running')).toBeOnTheScreen();
});
