import type { ReactElement } from 'react';

import { useAlarmSetting } from '../../hooks/useAlarmSetting';
import { MAX_DELAY_SEC } from '../../lib/alarms/alarmSettings';
import { formatNumber } from '../../utils/formatters';
import { Card } from '../common/Card';
import { SliderRow } from '../common/SliderRow';

const DELAY_STEP_SEC = 0.5;

export function AlarmDelayCard(): ReactElement {
  const [delaySec, setDelaySec] = useAlarmSetting('delaySec');
  return (
    <Card>
      <SliderRow
        label="Delay before sound"
        hint="Keeps short jolts quiet. Red shows at once."
        value={delaySec}
        valueText={`${formatNumber(delaySec, 1)} s`}
        min={0}
        max={MAX_DELAY_SEC}
        step={DELAY_STEP_SEC}
        onChange={setDelaySec}
      />
    </Card>
  );
}
