import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import type { Elevation } from '../../lib/position/positionState';
import {
  formatAccuracy,
  formatElevation,
  formatLatitude,
  formatLongitude,
} from '../../utils/positionFormatters';
import { StatTile } from '../common/StatTile';
import type { TripLayout } from './tripLayout';

const ELEVATION_LABELS: Record<Elevation['source'], string> = {
  gps: 'GPS elevation',
  baro: 'Baro elevation',
};

interface PositionTilesProps {
  layout: TripLayout;
  isSingleColumn: boolean;
}

export function PositionTiles({ layout, isSingleColumn }: PositionTilesProps): ReactElement {
  const unit = useSettings(({ units }) => units.elevation);
  const fix = useAppStore('position', (state) => state.fix);
  const elevation = useAppStore('position', (state) => state.elevation);
  const isWeak = useAppStore('position', ({ status }) => status === 'weakFix');
  const tileProps = {
    valueVariant: layout.tileVariant,
    style: isSingleColumn ? { minWidth: layout.tileWidth } : styles.gridTile,
  };
  return (
    <View style={isSingleColumn ? styles.column : styles.grid}>
      <StatTile {...tileProps} label="Latitude" {...formatLatitude(fix?.lat ?? null)} />
      <StatTile {...tileProps} label="Longitude" {...formatLongitude(fix?.lon ?? null)} />
      <StatTile
        {...tileProps}
        label={elevation === null ? 'Elevation' : ELEVATION_LABELS[elevation.source]}
        {...formatElevation(elevation?.elevationM ?? null, unit)}
      />
      <StatTile
        {...tileProps}
        label="GPS accuracy"
        valueColor={isWeak ? colors.warning : undefined}
        {...formatAccuracy(fix?.accuracyM ?? null, unit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', justifyContent: 'space-evenly', gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  gridTile: { minWidth: '50%' },
});
