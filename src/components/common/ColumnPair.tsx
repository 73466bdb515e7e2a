import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';

interface ColumnPairProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two columns that stand side by side in landscape, and one above the other in portrait. */
export function ColumnPair({ first, second }: ColumnPairProps): ReactElement {
  const isLandscape = useIsLandscape();
  const columnStyle = [styles.stack, isLandscape && styles.half];
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
