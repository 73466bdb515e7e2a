import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 700;
const MIN_OPACITY = 0.35;
const REPEAT_FOREVER = -1;

/** Returns an animated style whose opacity pulses, or stays at 1 under Reduce Motion. */
export function usePulseStyle(): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), REPEAT_FOREVER, true),
    );
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);
  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
}
