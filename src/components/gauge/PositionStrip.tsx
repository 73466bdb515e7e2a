import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import type { StripLayout } from '../../lib/gauge/gaugeLayout';
import type { CardPalette } from '../../lib/gauge/gaugePalette';
import { isPermissionMissing } from '../../lib/position/positionStatus';
import { formatDuration } from '../../utils/formatters';
import {
  formatDistance,
  formatElevation,
  formatHeading,
  formatLatitude,
  formatLongitude,
} from '../../utils/positionFormatters';
import { Icon } from '../common/Icon';
import { PressableArea } from '../common/PressableArea';
import { GaugeCard } from './GaugeCard';
import { GaugeText } from './GaugeText';
import { StripField } from './StripField';

interface PositionStripProps {
  layout: StripLayout;
  palette: CardPalette;
}

export function PositionStrip(props: PositionStripProps): ReactElement {
  const { layout, palette } = props;
  const units = useSettings((settings) => settings.units);
  const isCompassOff = useSettings(({ compassSource }) => compassSource === 'off');
  const hasPermission = useAppStore('position', ({ status }) => !isPermissionMissing(status));
  const groupStyle = layout.isOneRow ? styles.rowGroup : styles.columnGroup;
  return (
    <GaugeCard
      palette={palette}
      style={[
        styles.strip,
        { height: layout.height, paddingHorizontal: 0.65 * layout.valueFontSize },
      ]}
    >
      <View style={groupStyle}>
        <StripField
          {...props}
          label="Heading"
          testID="gauge-heading"
          widthEm={5}
          storeName="position"
          formatState={({ heading }) => (isCompassOff ? { value: 'Off' } : formatHeading(heading))}
        />
        <StripField
          {...props}
          label="Elevation"
          testID="gauge-elevation"
          widthEm={4}
          storeName="position"
          formatState={({ elevation }) =>
            formatElevation(elevation?.elevationM ?? null, units.elevation)
          }
        />
      </View>
      <View style={groupStyle}>
        <StripField
          {...props}
          label="Latitude"
          testID="gauge-latitude"
          widthEm={5}
          storeName="position"
          formatState={({ fix }) => formatLatitude(fix?.lat ?? null)}
        />
        <StripField
          {...props}
          label="Longitude"
          testID="gauge-longitude"
          widthEm={5.6}
          storeName="position"
          formatState={({ fix }) => formatLongitude(fix?.lon ?? null)}
        />
      </View>
      {hasPermission ? (
        <View style={groupStyle}>
          <StripField
            {...props}
            label="Distance"
            testID="gauge-distance"
            widthEm={4.2}
            storeName="trip"
            formatState={({ distanceM }) => formatDistance(distanceM, units.distance)}
          />
          <StripField
            {...props}
            label="Trip time"
            testID="gauge-trip-time"
            widthEm={3.7}
            storeName="trip"
            formatState={({ elapsedMs }) => ({ value: formatDuration(elapsedMs) })}
          />
        </View>
      ) : (
        <LocationLink {...props} />
      )}
    </GaugeCard>
  );
}

function LocationLink({ layout, palette }: PositionStripProps): ReactElement {
  return (
    <PressableArea
      aria-label="Turn on location"
      hitSlop={spacing.sm}
      onPress={() => router.navigate('/trip')}
      style={[styles.link, layout.isOneRow && styles.rowLink]}
    >
      <Icon name="location-outline" size={1.2 * layout.valueFontSize} color={palette.indicator} />
      <GaugeText variant="control" color={palette.text} fontSize={1.2 * layout.labelFontSize}>
        Turn on location
      </GaugeText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  rowGroup: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  columnGroup: { justifyContent: 'space-evenly' },
  link: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  rowLink: { flexGrow: 1, flexDirection: 'row' },
});
