import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { PlaceholderCard } from '../common/PlaceholderCard';
import { MIN_TWO_COLUMN_WIDTH, SIDE_COLUMN_WIDTH } from './logLayout';
import { SessionRowPlaceholders } from './SessionRowPlaceholders';

export function LogPlaceholder(): ReactElement {
  const hasSideColumn = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <LoadingPlaceholder
      accessibilityLabel="Loading the log"
      style={hasSideColumn && styles.columns}
    >
      <PlaceholderCard shapes={['stats', 'button']} style={hasSideColumn && styles.sideColumn} />
      <View style={styles.list}>
        <SessionRowPlaceholders />
      </View>
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row-reverse', alignItems: 'flex-start' },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  list: { flexGrow: 1, gap: spacing.md },
});
