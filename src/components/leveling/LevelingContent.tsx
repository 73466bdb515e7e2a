import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLevelingReading } from '../../hooks/useLevelingReading';
import { useSettings } from '../../hooks/useSettings';
import { computeWheelLiftsM, exceedsStableLift } from '../../lib/leveling/wheelLifts';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { PlaceholderCard } from '../common/PlaceholderCard';
import { DimensionsCard } from './DimensionsCard';
import { LevelingDiagram } from './LevelingDiagram';
import { SlopeCard } from './SlopeCard';

export function LevelingContent(): ReactElement {
  const reading = useLevelingReading();
  const dimensions = useSettings(({ wheelbaseM, trackWidthM }) => ({ wheelbaseM, trackWidthM }));
  const isLandscape = useIsLandscape();
  const containerStyle = [styles.stack, isLandscape && styles.row];
  const diagramStyle = isLandscape && styles.diagramColumn;
  const detailsStyle = [styles.stack, isLandscape && styles.detailsColumn];
  if (reading === null) {
    return (
      <LoadingPlaceholder accessibilityLabel="Reading the tilt" style={containerStyle}>
        <PlaceholderCard shapes={['dial']} style={[diagramStyle, styles.diagramPlaceholder]} />
        <View style={detailsStyle}>
          <PlaceholderCard shapes={['title', 'label', 'stats']} />
          <PlaceholderCard shapes={['label', 'title', 'button', 'title', 'button']} />
        </View>
      </LoadingPlaceholder>
    );
  }

  const liftsM = computeWheelLiftsM(reading, dimensions);
  return (
    <View style={containerStyle}>
      <Card style={[diagramStyle, reading.isLevel && styles.levelCard]}>
        <LevelingDiagram reading={reading} liftsM={liftsM} />
      </Card>
      <View style={detailsStyle}>
        <SlopeCard reading={reading} isTooSteep={exceedsStableLift(liftsM)} />
        <DimensionsCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  diagramColumn: { width: '52%' },
  diagramPlaceholder: { height: 314 },
  detailsColumn: { flex: 1 },
  levelCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
