import type { ReactElement } from 'react';

import { CompassSettingsCard } from './CompassSettingsCard';
import { ElevationSettingsCard } from './ElevationSettingsCard';

export function PositionSettingsCards(): ReactElement {
  return (
    <>
      <CompassSettingsCard />
      <ElevationSettingsCard />
    </>
  );
}
