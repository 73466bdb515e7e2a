import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getVehicle } from '../../constants/vehicles/vehicleCatalog';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SettingRow } from '../common/SettingRow';
import { ColorChooser } from '../settings/ColorChooser';
import { GalleryImageRow } from '../settings/GalleryImageRow';
import { PreviewScreenContainer } from '../settings/PreviewScreenContainer';
import { BackgroundGrid } from './BackgroundGrid';
import { CustomNameField } from './CustomNameField';
import { OrientationCard } from './OrientationCard';
import { ScreenSettingsCard } from './ScreenSettingsCard';

export function DisplayScreen(): ReactElement {
  const vehicleLabel = useSettings(({ vehicleIconId }) => getVehicle(vehicleIconId).label);
  return (
    <PreviewScreenContainer title="Display">
      <Card heading="Background">
        <BackgroundGrid />
        <GalleryImageRow settingKey="backgroundUri" />
        <Divider />
        <ColorChooser settingKey="splashColor" />
      </Card>
      <Card heading="Vehicle">
        <SettingRow
          label="Your vehicle"
          value={vehicleLabel}
          onPress={() => router.navigate('/settings/vehicle')}
        />
        <Divider />
        <ColorChooser settingKey="vehicleColor" />
      </Card>
      <Card heading="Text">
        <CustomNameField />
        <ColorChooser settingKey="textColor" />
      </Card>
      <ScreenSettingsCard />
      <OrientationCard />
    </PreviewScreenContainer>
  );
}
