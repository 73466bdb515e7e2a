import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

interface StatRowProps {
  children: ReactNode;
}

/** Spreads tiles across the width, and wraps them where they do not fit. */
export function StatRow({ children }: StatRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (tile) => tile !== null && <View style={styles.cell}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  cell: { flexGrow: 1 },
});
