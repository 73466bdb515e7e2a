import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radii, spacing } from '../../constants/theme';
import { usePulseStyle } from '../../hooks/usePulseStyle';

interface LoadingPlaceholderProps {
  accessibilityLabel: string;
  /** One block per card that will appear, so that the layout does not shift. */
  blockHeights: readonly number[];
}

export function LoadingPlaceholder({
  accessibilityLabel,
  blockHeights,
}: LoadingPlaceholderProps): ReactElement {
  const pulseStyle = usePulseStyle();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-busy
      style={[styles.container, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radii.lg, backgroundColor: colors.raised },
});
