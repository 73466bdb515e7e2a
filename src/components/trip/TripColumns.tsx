import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { TripLayout } from './tripLayout';

interface TripColumnsProps {
  layout: TripLayout;
  children: ReactNode;
}

/** Fills the screen with `children`: stacked, or two to a row in a two-column layout. */
export function TripColumns({ layout, children }: TripColumnsProps): ReactElement {
  if (!layout.isTwoColumn) return <View style={styles.container}>{children}</View>;
  return (
    <View style={[styles.container, styles.row]}>
      {Children.map(
        children,
        (child) => child !== null && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  // Two cells of this basis fit in a row and three do not.
  cell: { flexGrow: 1, flexBasis: '40%' },
});
