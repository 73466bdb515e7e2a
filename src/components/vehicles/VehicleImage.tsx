import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';

import { getVehicle } from '../../constants/vehicles/vehicleCatalog';
import { useSettings } from '../../hooks/useSettings';
import { useStoredFileUri } from '../../hooks/useStoredFileUri';
import type { VehicleView } from '../../lib/vehicles/vehicleTypes';
import { VehicleSvg } from './VehicleSvg';

/** The width of each view's box divided by its height. */
export const VEHICLE_ASPECT_RATIOS = { rear: 112 / 110, side: 200 / 110 } as const;

const GALLERY_SETTING_KEYS = { rear: 'customRearUri', side: 'customSideUri' } as const;

interface VehicleImageProps {
  view: VehicleView;
  width: number;
}

/** The user's gallery image for `view` or, if none can be shown, their built-in vehicle. */
export function VehicleImage({ view, width }: VehicleImageProps): ReactElement {
  const vehicle = getVehicle(useSettings((settings) => settings.vehicleIconId));
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  const imageUri = useStoredFileUri(
    useSettings((settings) => settings[GALLERY_SETTING_KEYS[view]]),
  );
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const height = width / VEHICLE_ASPECT_RATIOS[view];

  if (imageUri !== null && imageUri !== failedUri) {
    return (
      <Image
        testID={`vehicle-${view}-gallery-image`}
        source={{ uri: imageUri }}
        resizeMode="contain"
        onError={() => setFailedUri(imageUri)}
        style={{ width, height }}
      />
    );
  }
  return (
    <VehicleSvg
      testID={`vehicle-${view}-${vehicle.id}`}
      drawVehicle={view === 'rear' ? vehicle.drawRear : vehicle.drawSide}
      bodyColor={bodyColor}
      width={width}
      height={height}
    />
  );
}
