import { useAppRuntime } from './useAppRuntime';

/** Wraps `onSelect` so that each call also gives a haptic tick. */
export function useSelectionFeedback<Args extends unknown[]>(
  onSelect: (...args: Args) => void,
): (...args: Args) => void {
  const { haptics } = useAppRuntime().services;
  return (...args) => {
    haptics.playFeedback('selection');
    onSelect(...args);
  };
}
