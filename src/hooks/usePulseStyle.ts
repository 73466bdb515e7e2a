import { css, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
  pulse: {
    animationName: { to: { opacity: 0.35 } },
    animationDuration: '700ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

/** Returns a style that pulses an Animated.View, or null under Reduce Motion. */
export function usePulseStyle(): typeof styles.pulse | null {
  return useReducedMotion() ? null : styles.pulse;
}
