import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { wrapSignedDeg } from '../utils/math';

const TURN_TIMING = { duration: 500, easing: Easing.out(Easing.quad) };

/**
 * Returns a style that turns a compass rose, by the shorter arc, until `headingDeg` is at the top.
 * The rose keeps its rotation while `headingDeg` is null.
 */
export function useCompassRotationStyle(
  headingDeg: number | null,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  // Both angles are unwrapped: after 359° comes 360°, not 0°.
  const targetDegRef = useRef(headingDeg ?? 0);
  const animatedDeg = useSharedValue(headingDeg ?? 0);

  useEffect(() => {
    if (headingDeg === null) return;
    targetDegRef.current += wrapSignedDeg(headingDeg - targetDegRef.current);
    animatedDeg.set(withTiming(targetDegRef.current, TURN_TIMING));
  }, [animatedDeg, headingDeg]);

  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ rotate: `${(-animatedDeg.get()).toFixed(2)}deg` }],
  }));
}
