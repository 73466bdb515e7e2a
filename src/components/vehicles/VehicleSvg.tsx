import { useMemo, type ReactElement } from 'react';
import Svg, { Path, type NumberProp } from 'react-native-svg';

import { createSvgModel } from '../../lib/vehicles/createSvgModel';
import type { VehicleDrawing } from '../../lib/vehicles/vehicleTypes';

interface VehicleSvgProps {
  drawVehicle: () => VehicleDrawing;
  bodyColor: string;
  width: NumberProp;
  height: NumberProp;
  testID?: string;
}

/** Scales a drawing to fit `width` by `height`, centred and standing on the bottom edge. */
export function VehicleSvg({ drawVehicle, bodyColor, ...svgProps }: VehicleSvgProps): ReactElement {
  const { viewBox, paths } = useMemo(
    () => createSvgModel(drawVehicle(), bodyColor),
    [drawVehicle, bodyColor],
  );
  return (
    <Svg {...svgProps} viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
      {paths.map((pathProps, index) => (
        <Path key={index} {...pathProps} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
