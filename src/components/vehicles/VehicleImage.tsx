import { useState, type ReactElement } from 'react';

import { getVehicle } from '../../constants/vehicles/vehicleCatalog';
import { useSettings } from '../../hooks/useSettings';
import { useVehicleGalleryUri } from '../../hooks/useVehicleGalleryUri';
import type { VehicleView } from '../../lib/vehicles/vehicleTypes';
import { VehiclePhoto } from './VehiclePhoto';
import { VehicleSvg } from './VehicleSvg';

/** The width of each view's box divided by its height. */
export const VEHICLE_ASPECT_RATIOS = { rear: 112 / 110, side: 200 / 110 } as const;

interface VehicleImageProps {
  view: VehicleView;
  width: number;
}

/** The user's gallery image for `view` or, if none can be shown, their built-in vehicle. */
export function VehicleImage({ view, width }: VehicleImageProps): ReactElement {
  const vehicle = useSettings((settings) => getVehicle(settings.vehicleIconId));
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  const galleryUri = useVehicleGalleryUri(view);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const height = width / VEHICLE_ASPECT_RATIOS[view];

  if (galleryUri !== null && galleryUri !== failedUri) {
    return (
      <VehiclePhoto
        testID={`vehicle-${view}-photo`}
        uri={galleryUri}
        width={width}
        height={height}
        onError={() => setFailedUri(galleryUri)}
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
