import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

import { createDeviceScreenControl } from './deviceScreenControl';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-status-bar', () => ({ StatusBar: { setHidden: jest.fn(), setStyle: jest.fn() } }));

/** iOS writes the system brightness and cannot restore it. Android overrides it for one window. */
function mockNativeBrightness(systemBrightness: number) {
  const state = { system: systemBrightness, window: null as number | null };
  jest.mocked(getBrightnessAsync).mockImplementation(async () => state.window ?? state.system);
  jest.mocked(setBrightnessAsync).mockImplementation(async (brightness) => {
    state[Platform.OS === 'ios' ? 'system' : 'window'] = brightness;
  });
  jest.mocked(restoreSystemBrightnessAsync).mockImplementation(async () => {
    state.window = null;
  });
  return state;
}

beforeEach(() => jest.clearAllMocks());

describe('setBrightness', () => {
  it('changes the brightness of the screen', async () => {
    mockNativeBrightness(0.4);
    await createDeviceScreenControl().setBrightness(0.9);
    expect(await getBrightnessAsync()).toBe(0.9);
  });

  it('restores the system brightness after overlapping calls, as from a slider', async () => {
    const state = mockNativeBrightness(0.4);
    const { setBrightness } = createDeviceScreenControl();
    await Promise.all([setBrightness(0.8), setBrightness(0.9), setBrightness(null)]);
    expect(state).toEqual({ system: 0.4, window: null });
  });

  it('restores a system brightness that changed while the app was in the background', async () => {
    const state = mockNativeBrightness(0.4);
    const { setBrightness } = createDeviceScreenControl();
    await setBrightness(1);
    await setBrightness(null);
    state.system = 0.2;
    await setBrightness(1);
    await setBrightness(null);
    expect(state).toEqual({ system: 0.2, window: null });
  });

  it('writes nothing for null if the brightness was never overridden', async () => {
    await createDeviceScreenControl().setBrightness(null);
    expect(setBrightnessAsync).not.toHaveBeenCalled();
  });
});

describe.each([true, false])('setFullScreen(%s)', (isFullScreen) => {
  it('sets the status bar', () => {
    createDeviceScreenControl().setFullScreen(isFullScreen);
    expect(StatusBar.setHidden).toHaveBeenCalledWith(isFullScreen, 'fade');
  });

  it('sets the navigation bar on Android only, because iOS logs a warning', () => {
    createDeviceScreenControl().setFullScreen(isFullScreen);
    const expectedCalls = Platform.OS === 'android' ? [[isFullScreen]] : [];
    expect(jest.mocked(NavigationBar.setHidden).mock.calls).toEqual(expectedCalls);
  });
});

describe('setKeepAwake', () => {
  it('releases the same tag that it acquires', async () => {
    const { setKeepAwake } = createDeviceScreenControl();
    await setKeepAwake(true);
    await setKeepAwake(false);
    expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['sidehill']]);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['sidehill']]);
  });
});
