import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getAxisAngleDeg, type TiltAxis } from '../lib/tilt/tiltState';
import { roundToDecimals } from '../utils/math';
import { useAppRuntime } from './useAppRuntime';

function roundToDisplayPrecision(angleDeg: number): number {
  return roundToDecimals(angleDeg, 1);
}

/**
 * Mirrors the live angle into a shared value, so that drawings follow it on the UI thread without
 * a render. The value is null while there is no reading. `mapAngle` must have a stable identity.
 */
export function useTiltAngleValue(
  axis: TiltAxis,
  mapAngle: (angleDeg: number) => number = roundToDisplayPrecision,
): SharedValue<number | null> {
  const store = useAppRuntime().stores.tilt;
  const sharedValue = useSharedValue<number | null>(null);

  const subscribeToReadings = useCallback(() => {
    // Each write crosses to the UI thread, so an unchanged value is not written again.
    let writtenValue: number | null | undefined;
    function copyReading(): void {
      const { reading } = store.getState();
      const value = reading && mapAngle(getAxisAngleDeg(reading, axis));
      if (value !== writtenValue) sharedValue.set(value);
      writtenValue = value;
    }
    copyReading();
    return store.subscribe(copyReading);
  }, [store, sharedValue, axis, mapAngle]);
  useFocusEffect(subscribeToReadings);

  return sharedValue;
}
