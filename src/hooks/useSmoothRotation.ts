import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * A frame's timestamp can precede the start of the animation that it draws. Reanimated's linear
 * easing then extrapolates backward, away from the true angle.
 */
function clampProgress(progress: number): number {
  'worklet';
  return clamp(progress, 0, 1);
}

/**
 * Follows `targetDeg` on the UI thread, the short way round, taking `durationMs` for each change.
 * Every turn starts at the previous target, so the result is never more than one change behind.
 * A change under `minAnimatedDeg` is applied at once, which saves drawing the frames between.
 */
export function useSmoothRotation(
  targetDeg: SharedValue<number | null>,
  durationMs: number,
  minAnimatedDeg = 0,
): SharedValue<number> {
  const rotationDeg = useSharedValue(0);
  useAnimatedReaction(
    () => targetDeg.get() ?? 0,
    (currentDeg, previousDeg) => {
      const changeDeg = currentDeg - (previousDeg ?? currentDeg);
      const shortChangeDeg = changeDeg - 360 * Math.round(changeDeg / 360);
      if (Math.abs(shortChangeDeg) < minAnimatedDeg) {
        rotationDeg.set(currentDeg);
        return;
      }
      rotationDeg.set(currentDeg - shortChangeDeg);
      rotationDeg.set(withTiming(currentDeg, { duration: durationMs, easing: clampProgress }));
    },
  );
  return rotationDeg;
}
