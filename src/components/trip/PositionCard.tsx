import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { CompassPanel } from './CompassPanel';
import { PositionTiles } from './PositionTiles';
import type { TripLayout } from './tripLayout';

interface PositionCardProps {
  layout: TripLayout;
  style?: StyleProp<ViewStyle>;
}

export function PositionCard({ layout, style }: PositionCardProps): ReactElement {
  const hasCompass = useSettings(({ compassSource }) => compassSource !== 'off');
  const isRow = hasCompass && layout.isRoseBesideTiles;
  return (
    <Card style={[(hasCompass || layout.isTwoColumn) && styles.stretchedCard, style]}>
      <View style={[styles.content, isRow && styles.row]}>
        {hasCompass && (
          <CompassPanel roseSize={layout.roseSize} style={isRow && styles.compassInRow} />
        )}
        <PositionTiles layout={layout} isSingleColumn={isRow} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stretchedCard: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  compassInRow: { flex: 1 },
});
