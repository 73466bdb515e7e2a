import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ColorChooser } from '../settings/ColorChooser';
import { GalleryImageRow } from '../settings/GalleryImageRow';
import { PreviewScreenContainer } from '../settings/PreviewScreenContainer';
import { VehiclePicker } from './VehiclePicker';

export function VehicleScreen(): ReactElement {
  return (
    <PreviewScreenContainer title="Vehicle">
      <Card heading="Built-in vehicles">
        <VehiclePicker />
      </Card>
      <Card>
        <ColorChooser settingKey="vehicleColor" />
      </Card>
      <Card heading="Your own pictures">
        <AppText color={colors.textSecondary}>
          Take them square on, on level ground, and crop close. The side picture should face right.
          A cut-out with no background looks best.
        </AppText>
        <GalleryImageRow settingKey="customRearUri" />
        <Divider />
        <GalleryImageRow settingKey="customSideUri" />
      </Card>
    </PreviewScreenContainer>
  );
}
