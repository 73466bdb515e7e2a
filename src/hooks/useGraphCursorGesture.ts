import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

/** Below the 10-point threshold of the iOS scroll view, so that a horizontal drag is claimed first. */
const ACTIVATION_OFFSET_X = 6;
/** A drag that first travels this far vertically is left to the scroll view. */
const FAILURE_OFFSET_Y = 8;

/**
 * Reports the x coordinate of a touch on the graph: as `drag` throughout a horizontal drag, and as
 * `release` at its end or for a tap.
 */
export function useGraphCursorGesture(
  onTouch: (x: number, phase: 'drag' | 'release') => void,
): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId('graph-cursor-pan')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
    .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
    .onUpdate(({ x }) => onTouch(x, 'drag'))
    .onEnd(({ x }) => onTouch(x, 'release'));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(FAILURE_OFFSET_Y)
    .onEnd(({ x }) => onTouch(x, 'release'));
  return Gesture.Race(pan, tap);
}
