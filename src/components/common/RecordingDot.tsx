import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radii } from '../../constants/theme';
import { usePulseStyle } from '../../hooks/usePulseStyle';

export function RecordingDot(): ReactElement {
  const pulseStyle = usePulseStyle();
  return (
    <View testID="recording-dot" style={styles.ring}>
      <Animated.View style={[styles.dot, pulseStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 4, borderRadius: radii.pill, backgroundColor: colors.dangerSurface },
  dot: { width: 12, height: 12, borderRadius: radii.pill, backgroundColor: colors.danger },
});
