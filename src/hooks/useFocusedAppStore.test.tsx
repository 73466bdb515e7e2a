import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { createStore } from 'zustand';

import { AppRuntimeContext } from './useAppRuntime';
import { useFocusedAppStore } from './useFocusedAppStore';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function renderAfterStoreChange(isFocused: boolean) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const trip = createStore(() => ({ distanceM: 0 }));
  const runtime = { stores: { trip } };
  const hook = renderHook(() => useFocusedAppStore('trip', ({ distanceM }) => distanceM), {
    wrapper: ({ children }) => <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>,
  });
  act(() => trip.setState({ distanceM: 12 }));
  return hook;
}

it('follows the store while the screen is focused', () => {
  expect(renderAfterStoreChange(true).result.current).toBe(12);
});

it('does not re-render a hidden screen', () => {
  expect(renderAfterStoreChange(false).result.current).toBe(0);
});

it('returns the current selection as soon as the screen is focused again', () => {
  const { result, rerender } = renderAfterStoreChange(false);
  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender({});
  expect(result.current).toBe(12);
});
