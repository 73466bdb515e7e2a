import { router, type Href } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { TILT_MODE_DESCRIPTIONS } from '../../constants/tiltModeDescriptions';
import { getVehicle } from '../../constants/vehicles/vehicleCatalog';
import { useBackgroundLabel } from '../../hooks/useBackground';
import { useSettings } from '../../hooks/useSettings';
import { useVehicleGalleryUri } from '../../hooks/useVehicleGalleryUri';
import { describeAlarmCoverage } from '../../lib/settings/describeAlarmCoverage';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import type { IconName } from '../common/Icon';
import { ScreenContainer } from '../common/ScreenContainer';
import { SettingRow } from '../common/SettingRow';
import { AboutCard } from './AboutCard';

export function SettingsScreen(): ReactElement {
  const backgroundLabel = useBackgroundLabel();
  const rearImageUri = useVehicleGalleryUri('rear');
  const sideImageUri = useVehicleGalleryUri('side');
  const summaries = useSettings((settings) => ({
    calibration: settings.calibration ? 'Level is set' : 'Level is not set yet',
    alarms: describeAlarmCoverage(settings.alarms),
    sensors: `${TILT_MODE_DESCRIPTIONS[settings.mode].label} · compass and units`,
    logging: `A sample every ${settings.logIntervalSec} s`,
    vehicle:
      (rearImageUri ?? sideImageUri)
        ? 'Your own pictures'
        : getVehicle(settings.vehicleIconId).label,
  }));
  return (
    <ScreenContainer title="Settings" isTab>
      <LinkCard
        heading="Driving"
        links={[
          {
            href: '/calibrate',
            icon: 'locate-outline',
            label: 'Calibration',
            hint: summaries.calibration,
          },
          {
            href: '/settings/alarms',
            icon: 'notifications-outline',
            label: 'Alarms',
            hint: summaries.alarms,
          },
          {
            href: '/settings/sensors',
            icon: 'options-outline',
            label: 'Sensors',
            hint: summaries.sensors,
          },
          {
            href: '/settings/logging',
            icon: 'pulse-outline',
            label: 'Logging',
            hint: summaries.logging,
          },
        ]}
      />
      <LinkCard
        heading="Make it yours"
        links={[
          {
            href: '/settings/display',
            icon: 'color-palette-outline',
            label: 'Display',
            hint: `${backgroundLabel} · name, colours and screen`,
          },
          {
            href: '/settings/vehicle',
            icon: 'car-outline',
            label: 'Vehicle',
            hint: summaries.vehicle,
          },
        ]}
      />
      <LinkCard
        heading="Help"
        links={[
          {
            href: '/guide',
            icon: 'book-outline',
            label: 'User guide',
            hint: 'Mounting, calibration, alarms and safety',
          },
        ]}
      />
      <AboutCard />
    </ScreenContainer>
  );
}

interface LinkCardProps {
  heading: string;
  links: { href: Href; icon: IconName; label: string; hint: string }[];
}

function LinkCard({ heading, links }: LinkCardProps): ReactElement {
  return (
    <Card heading={heading}>
      {links.map(({ href, ...rowProps }, index) => (
        <Fragment key={rowProps.label}>
          {index > 0 && <Divider />}
          <SettingRow {...rowProps} onPress={() => router.navigate(href)} />
        </Fragment>
      ))}
    </Card>
  );
}
