import { act, renderHook } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { useSmoothRotation } from './useSmoothRotation';

const DURATION_MS = 1000;
const MIN_ANIMATED_DEG = 0.5;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function measureRotationDeg({ startDeg, targetDeg, elapsedMs }) {
  const target = makeMutable(startDeg);
  const { result } = renderHook(() => useSmoothRotation(target, DURATION_MS, MIN_ANIMATED_DEG));
  act(() => jest.advanceTimersByTime(DURATION_MS));
  act(() => target.set(targetDeg));
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current.get();
}

it('is halfway through a turn after half of the duration', () => {
  const rotationDeg = measureRotationDeg({ startDeg: 10, targetDeg: 20, elapsedMs: 500 });
  expect(rotationDeg).toBeCloseTo(15, 0);
});

it('turns the short way round', () => {
  const rotationDeg = measureRotationDeg({ startDeg: 175, targetDeg: -175, elapsedMs: 500 });
  expect(rotationDeg).toBeCloseTo(-180, 0);
});

it('applies a change under the minimum at once', () => {
  expect(measureRotationDeg({ startDeg: 10, targetDeg: 10.4, elapsedMs: 0 })).toBe(10.4);
});
