import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Heading } from '../lib/position/positionState';
import { useSmoothRotation } from './useSmoothRotation';

/** Each turn ends before the source gives its next heading. */
const TURN_DURATIONS_MS: Record<Heading['source'], number> = { gps: 800, magnetic: 100 };

/**
 * Returns a style that turns a compass rose, by the shorter arc, until `heading` is at the top.
 * The rose keeps its rotation while `heading` is null.
 */
export function useCompassRotationStyle(
  heading: Heading | null,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const targetDeg = useSharedValue(heading?.headingDeg ?? null);
  const rotationDeg = useSmoothRotation(targetDeg, TURN_DURATIONS_MS[heading?.source ?? 'gps']);
  useEffect(() => {
    if (heading !== null) targetDeg.set(heading.headingDeg);
  }, [heading, targetDeg]);

  return useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ rotate: `${(-rotationDeg.get()).toFixed(2)}deg` }],
  }));
}
