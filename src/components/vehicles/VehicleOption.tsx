import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { useSettings } from '../../hooks/useSettings';
import type { Vehicle } from '../../lib/vehicles/vehicleTypes';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableArea } from '../common/PressableArea';
import { VEHICLE_ASPECT_RATIOS } from './VehicleImage';
import { VehicleSvg } from './VehicleSvg';

const MAX_VIEWS_WIDTH = 250;
/** Holds the longest word of a label at 1.3x text. */
const MIN_LABEL_WIDTH = 96;

interface VehicleOptionProps {
  vehicle: Vehicle;
  isSelected: boolean;
  onSelect: (vehicle: Vehicle) => void;
}

export function VehicleOption({ vehicle, isSelected, onSelect }: VehicleOptionProps): ReactElement {
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  const selectVehicle = useSelectionFeedback(onSelect);
  const svgProps = { bodyColor, width: '100%', height: '100%' };
  return (
    <PressableArea
      role="radio"
      aria-label={vehicle.label}
      aria-checked={isSelected}
      onPress={() => selectVehicle(vehicle)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.views}>
        <View style={styles.sideView}>
          <VehicleSvg drawVehicle={vehicle.drawSide} {...svgProps} />
        </View>
        <View style={styles.rearView}>
          <VehicleSvg drawVehicle={vehicle.drawRear} {...svgProps} />
        </View>
      </View>
      <AppText variant="controlSmall" style={styles.label}>
        {vehicle.label}
      </AppText>
      {isSelected && (
        <View style={styles.checkBadge}>
          <Icon name="checkmark" size={sizes.iconSmall} color={colors.textOnFill} />
        </View>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.md,
    backgroundColor: colors.canvas,
  },
  selectedOption: { borderColor: colors.accent },
  views: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    width: '64%',
    maxWidth: MAX_VIEWS_WIDTH,
    pointerEvents: 'none',
  },
  sideView: { flex: VEHICLE_ASPECT_RATIOS.side, aspectRatio: VEHICLE_ASPECT_RATIOS.side },
  rearView: { flex: VEHICLE_ASPECT_RATIOS.rear, aspectRatio: VEHICLE_ASPECT_RATIOS.rear },
  label: { flexGrow: 1, flexShrink: 0, width: MIN_LABEL_WIDTH },
  checkBadge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
