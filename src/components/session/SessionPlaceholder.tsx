import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ColumnPair } from '../common/ColumnPair';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { PlaceholderCard } from '../common/PlaceholderCard';

export function SessionPlaceholder(): ReactElement {
  const drawingCard = <PlaceholderCard shapes={['label', 'drawing']} style={styles.drawingCard} />;
  return (
    <LoadingPlaceholder accessibilityLabel="Loading the session">
      <PlaceholderCard shapes={['stats']} />
      <ColumnPair first={drawingCard} second={drawingCard} />
      <PlaceholderCard shapes={['label', 'stats', 'stats']} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  drawingCard: { height: 222 },
});
