import type { ReactElement } from 'react';

import { drawTopView, TOP_VIEW_ASPECT_RATIO } from '../../constants/vehicles/topView';
import { useSettings } from '../../hooks/useSettings';
import { VehicleSvg } from './VehicleSvg';

interface VehicleTopViewProps {
  height: number;
}

/** A vehicle from above, nose up, in the user's colour. */
export function VehicleTopView({ height }: VehicleTopViewProps): ReactElement {
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  return (
    <VehicleSvg
      drawVehicle={drawTopView}
      bodyColor={bodyColor}
      width={height * TOP_VIEW_ASPECT_RATIO}
      height={height}
    />
  );
}
