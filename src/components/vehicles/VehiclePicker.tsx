import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import {
  getGroupVehicles,
  getVehicle,
  VEHICLE_GROUPS,
} from '../../constants/vehicles/vehicleCatalog';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSetting } from '../../hooks/useSettings';
import { useVehicleGalleryUri, VEHICLE_IMAGE_KEYS } from '../../hooks/useVehicleGalleryUri';
import type { Vehicle } from '../../lib/vehicles/vehicleTypes';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SegmentedControl } from '../common/SegmentedControl';
import { VehicleOption } from './VehicleOption';

const GROUP_OPTIONS = VEHICLE_GROUPS.map(({ id, label }) => ({ value: id, label }));

/** Gallery images cover the built-in vehicle, so choosing one removes them, after confirmation. */
export function VehiclePicker(): ReactElement {
  const { display } = useAppRuntime().controllers;
  const [vehicleId, setVehicleId] = useSetting('vehicleIconId');
  const selectedVehicle = getVehicle(vehicleId);
  const hasRearImage = useVehicleGalleryUri('rear') !== null;
  const hasSideImage = useVehicleGalleryUri('side') !== null;
  const [visibleGroup, setVisibleGroup] = useState(selectedVehicle.group);
  const [pendingVehicle, setPendingVehicle] = useState<Vehicle | null>(null);

  function selectVehicle(vehicle: Vehicle): void {
    setVehicleId(vehicle.id);
    display.removeImage(VEHICLE_IMAGE_KEYS.rear);
    display.removeImage(VEHICLE_IMAGE_KEYS.side);
  }

  const isBuiltInVisible = !hasRearImage || !hasSideImage;
  return (
    <>
      <SegmentedControl
        label="Maker"
        isLabelHidden
        options={GROUP_OPTIONS}
        value={visibleGroup}
        onChange={setVisibleGroup}
      />
      <View role="radiogroup" aria-label="Body style" style={styles.options}>
        {getGroupVehicles(visibleGroup).map((vehicle) => (
          <VehicleOption
            key={vehicle.id}
            vehicle={vehicle}
            isSelected={isBuiltInVisible && vehicle === selectedVehicle}
            onSelect={hasRearImage || hasSideImage ? setPendingVehicle : selectVehicle}
          />
        ))}
      </View>
      <ConfirmSheet
        isVisible={pendingVehicle !== null}
        title="Replace your own pictures?"
        message="The gauge will show this vehicle instead. The originals stay in your gallery."
        confirmLabel="Replace"
        onConfirm={() => pendingVehicle && selectVehicle(pendingVehicle)}
        onClose={() => setPendingVehicle(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
