import type { ReactElement } from 'react';

import { useSettings } from '../../../hooks/useSettings';
import { CabDrawing } from '../../calibration/CabDrawing';

const YAW_TOWARD_DRIVER_DEG = { left: -25, right: 25 };

export function TurnedPhoneDrawing(): ReactElement {
  const driverSide = useSettings((settings) => settings.driverSide);
  return <CabDrawing mountYawDeg={YAW_TOWARD_DRIVER_DEG[driverSide]} />;
}
