import type { ReactElement } from 'react';

import { TRACK_WIDTH_RANGE_M, WHEELBASE_RANGE_M } from '../../lib/settings/settingsSchema';
import { Card } from '../common/Card';
import { DimensionField } from './DimensionField';

export function DimensionsCard(): ReactElement {
  return (
    <Card heading="Your vehicle">
      <DimensionField
        settingKey="wheelbaseM"
        rangeM={WHEELBASE_RANGE_M}
        label="Wheelbase"
        hint="From the front hub to the rear hub"
      />
      <DimensionField
        settingKey="trackWidthM"
        rangeM={TRACK_WIDTH_RANGE_M}
        label="Track width"
        hint="Between the middles of the left and right tyres"
      />
    </Card>
  );
}
