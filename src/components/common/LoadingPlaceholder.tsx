import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { usePulseStyle } from '../../hooks/usePulseStyle';

interface LoadingPlaceholderProps {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** One PlaceholderCard per card that will appear, so that the layout does not shift. */
  children: ReactNode;
}

export function LoadingPlaceholder({
  accessibilityLabel,
  style,
  children,
}: LoadingPlaceholderProps): ReactElement {
  const pulseStyle = usePulseStyle();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-busy
      style={[styles.container, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
