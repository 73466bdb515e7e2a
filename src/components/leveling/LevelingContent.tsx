import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLevelingReading } from '../../hooks/useLevelingReading';
import { useSettings } from '../../hooks/useSettings';
import { computeWheelLiftsM, exceedsStableLift } from '../../lib/leveling/wheelLifts';
import { Card } from '../common/Card';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { DimensionsCard } from './DimensionsCard';
import { LevelingDiagram } from './LevelingDiagram';
import { SlopeCard } from './SlopeCard';

const PLACEHOLDER_HEIGHTS = [314, 146];

export function LevelingContent(): ReactElement {
  const reading = useLevelingReading();
  const dimensions = useSettings(({ wheelbaseM, trackWidthM }) => ({ wheelbaseM, trackWidthM }));
  const isLandscape = useIsLandscape();
  if (reading === null) {
    return (
      <LoadingPlaceholder
        accessibilityLabel="Reading the tilt"
        blockHeights={PLACEHOLDER_HEIGHTS}
      />
    );
  }

  const liftsM = computeWheelLiftsM(reading, dimensions);
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <Card style={[isLandscape && styles.diagramColumn, reading.isLevel && styles.levelCard]}>
        <LevelingDiagram reading={reading} liftsM={liftsM} />
      </Card>
      <View style={[styles.stack, isLandscape && styles.detailsColumn]}>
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
  detailsColumn: { flex: 1 },
  levelCard: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
