import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '../../src/components/common/Card';
import { SegmentedControl, type SegmentOption } from '../../src/components/common/SegmentedControl';
import type { ScreenOrientation } from '../../src/services/ScreenRotation';
import type { Preview } from '../preview/startPreview';
import type { PhoneMount } from '../simulator/phoneMount';
import { AngleSlider } from './AngleSlider';

const ORIENTATION_OPTIONS: SegmentOption<ScreenOrientation>[] = [
  { value: 'portrait', label: 'Top up' },
  { value: 'landscape', label: 'Top left' },
  { value: 'reverseLandscape', label: 'Top right' },
];

export function MountControls({ phone }: Preview): ReactElement {
  const mount = useStore(phone, (state) => state.mount);
  const changeMount = (changes: Partial<PhoneMount>): void =>
    phone.setState({ mount: { ...mount, ...changes } });
  return (
    <Card heading="Mount">
      <SegmentedControl
        label="Phone in its cradle"
        options={ORIENTATION_OPTIONS}
        value={mount.orientation}
        onChange={(orientation) => changeMount({ orientation })}
      />
      <AngleSlider
        label="Recline (90° is flat)"
        value={mount.reclineDeg}
        min={0}
        max={90}
        onChange={(reclineDeg) => changeMount({ reclineDeg })}
      />
      <AngleSlider
        label="Twist"
        value={mount.twistDeg}
        min={-20}
        max={20}
        onChange={(twistDeg) => changeMount({ twistDeg })}
      />
      <AngleSlider
        label="Yaw"
        value={mount.yawDeg}
        min={-45}
        max={45}
        onChange={(yawDeg) => changeMount({ yawDeg })}
      />
    </Card>
  );
}
