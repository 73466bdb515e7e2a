import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createSvgModel } from '../../lib/vehicles/createSvgModel';
import type { VehicleDrawing } from '../../lib/vehicles/vehicleTypes';

interface VehicleSvgProps {
  drawVehicle: () => VehicleDrawing;
  bodyColor: string;
  width: number;
  height: number;
  testID?: string;
}

/** Scales a drawing to fit `width` by `height`, centred and standing on the bottom edge. */
export function VehicleSvg({ drawVehicle, bodyColor, ...svgProps }: VehicleSvgProps): ReactElement {
  const { viewBox, paths } = createSvgModel(drawVehicle(), bodyColor);
  return (
    <Svg {...svgProps} viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
      {paths.map(({ key, ...pathProps }) => (
        <Path key={key} {...pathProps} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
