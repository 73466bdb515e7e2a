import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSettings';
import { SENSITIVITY_RANGE, SPIKE_THRESHOLD_RANGE_DEG } from '../../lib/settings/settingsSchema';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SliderRow } from '../common/SliderRow';
import { SwitchRow } from '../common/SwitchRow';

export function TiltResponseCard(): ReactElement {
  const [sensitivity, setSensitivity] = useSetting('sensitivity');
  const [spikeReduction, setSpikeReduction] = useSetting('spikeReduction');
  const [spikeThresholdDeg, setSpikeThresholdDeg] = useSetting('spikeThresholdDeg');
  return (
    <Card heading="Response">
      <SliderRow
        label="Sensitivity"
        hint="Higher follows the vehicle faster. Lower is steadier, but the alarm comes later."
        value={sensitivity}
        valueText={String(sensitivity)}
        {...SENSITIVITY_RANGE}
        step={1}
        onChange={setSensitivity}
      />
      <Divider />
      <SwitchRow
        label="Spike reduction"
        hint="Ignores a brief jump from a rock or a pothole. A real lean still gets through."
        value={spikeReduction}
        onChange={setSpikeReduction}
      />
      <SliderRow
        label="Spike threshold"
        hint="A sudden jump larger than this is a spike."
        value={spikeThresholdDeg}
        valueText={`${spikeThresholdDeg}°`}
        {...SPIKE_THRESHOLD_RANGE_DEG}
        step={1}
        disabled={!spikeReduction}
        onChange={setSpikeThresholdDeg}
      />
    </Card>
  );
}
