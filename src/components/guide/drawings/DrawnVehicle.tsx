import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { fourDoorHardtop } from '../../../constants/vehicles/jeep/fourDoorHardtop';
import { drawTopView } from '../../../constants/vehicles/topView';
import { useSettings } from '../../../hooks/useSettings';
import { createSvgModel } from '../../../lib/vehicles/createSvgModel';

const VIEWS = {
  rear: { drawVehicle: fourDoorHardtop.drawRear, centeringOffset: '0 0' },
  side: { drawVehicle: fourDoorHardtop.drawSide, centeringOffset: '-223 0' },
  top: { drawVehicle: drawTopView, centeringOffset: '0 220' },
};

interface DrawnVehicleProps {
  view: keyof typeof VIEWS;
  /** Drawing units per centimetre of vehicle. */
  scale: number;
}

/**
 * A vehicle in the user's colour, standing on the origin. It is always the same model, because the
 * diagrams place loads and blocks at its roof and wheels.
 */
export function DrawnVehicle({ view, scale }: DrawnVehicleProps): ReactElement {
  const bodyColor = useSettings((settings) => settings.vehicleColor);
  const { drawVehicle, centeringOffset } = VIEWS[view];
  return (
    <G transform={`scale(${scale}) translate(${centeringOffset})`}>
      {createSvgModel(drawVehicle(), bodyColor).paths.map((pathProps, index) => (
        <Path key={index} {...pathProps} />
      ))}
    </G>
  );
}
