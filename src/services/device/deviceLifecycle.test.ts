import { AppState } from 'react-native';

import { createDeviceLifecycle } from './deviceLifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('reports the app state %s as %s', (status, expectedState) => {
  const listener = jest.fn();
  createDeviceLifecycle().subscribe(listener);
  const [, emitAppState] = addEventListener.mock.lastCall;
  emitAppState(status);
  expect(listener.mock.calls).toEqual([[expectedState]]);
});

it('removes the native subscription when the listener unsubscribes', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createDeviceLifecycle().subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
