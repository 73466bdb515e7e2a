import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getAxisAngleDeg, type TiltAxis } from '../lib/tilt/tiltState';
import { useAppRuntime } from './useAppRuntime';

function keepAngle(angleDeg: number): number {
  return angleDeg;
}

/**
 * Mirrors the live angle into a shared value, so that drawings follow it on the UI thread without
 * a render. The value is null while there is no reading. `mapAngle` must have a stable identity.
 */
export function useTiltAngleValue(
  axis: TiltAxis,
  mapAngle: (angleDeg: number) => number = keepAngle,
): SharedValue<number | null> {
  const store = useAppRuntime().stores.tilt;
  const sharedValue = useSharedValue<number | null>(null);

  useEffect(() => {
    function copyReading(): void {
      const { reading } = store.getState();
      sharedValue.set(reading && mapAngle(getAxisAngleDeg(reading, axis)));
    }
    copyReading();
    return store.subscribe(copyReading);
  }, [store, sharedValue, axis, mapAngle]);

  return sharedValue;
}
