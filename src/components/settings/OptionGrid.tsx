import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

interface OptionGridProps {
  accessibilityLabel: string;
  /** The grid uses the largest of these counts that leaves each cell `minCellWidth`. */
  columnCounts: readonly number[];
  minCellWidth: number;
  children: ReactNode;
}

/** Lays out a group of radio options in equal columns that fill the width. */
export function OptionGrid({
  accessibilityLabel,
  columnCounts,
  minCellWidth,
  children,
}: OptionGridProps): ReactElement {
  const [size, measureGrid] = useMeasuredSize();
  // The window width approximates the grid's until it is measured, which avoids a visible reflow.
  const windowWidth = useWindowDimensions().width;
  const width = size?.width ?? windowWidth - 4 * spacing.lg;
  const columnCount = Math.max(
    Math.min(...columnCounts),
    ...columnCounts.filter((count) => count * minCellWidth <= width),
  );
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      onLayout={measureGrid}
      style={styles.grid}
    >
      {Children.map(
        children,
        // At exactly 100% a rounding error can wrap the last cell of a row.
        (option) =>
          option !== null && <View style={{ width: `${99.9 / columnCount}%` }}>{option}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.xs,
  },
});
