import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';

const DRIVER_SIDE_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

export function RollDirectionCard(): ReactElement {
  const [driverSide, setDriverSide] = useSetting('driverSide');
  const [invertRoll, setInvertRoll] = useSetting('invertRoll');
  return (
    <Card heading="Roll direction">
      <SegmentedControl
        label="Driver side"
        hint="The side your steering wheel is on. Roll is positive when that side is down."
        options={DRIVER_SIDE_OPTIONS}
        value={driverSide}
        onChange={setDriverSide}
      />
      <Divider />
      <SwitchRow
        label="Invert roll"
        hint="Swaps the two sides on the gauge, in the alarms and in the log. Use it only if the gauge leans the wrong way."
        value={invertRoll}
        onChange={setInvertRoll}
      />
    </Card>
  );
}
