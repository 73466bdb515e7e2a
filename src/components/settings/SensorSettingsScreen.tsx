import type { ReactElement } from 'react';

import { ScreenContainer } from '../common/ScreenContainer';
import { GuideButton } from '../guide/GuideButton';
import { CompassSettingsCard } from './CompassSettingsCard';
import { ElevationSettingsCard } from './ElevationSettingsCard';
import { RollDirectionCard } from './RollDirectionCard';
import { TiltModeCard } from './TiltModeCard';
import { TiltResponseCard } from './TiltResponseCard';
import { UnitsCard } from './UnitsCard';

export function SensorSettingsScreen(): ReactElement {
  return (
    <ScreenContainer title="Sensors" headerAction={<GuideButton pageId="modes" />}>
      <TiltModeCard />
      <TiltResponseCard />
      <RollDirectionCard />
      <CompassSettingsCard />
      <ElevationSettingsCard />
      <UnitsCard />
    </ScreenContainer>
  );
}
