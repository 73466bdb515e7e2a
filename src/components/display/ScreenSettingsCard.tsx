import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSettings';
import { BRIGHTNESS_RANGE } from '../../lib/display/displaySettings';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { SliderRow } from '../common/SliderRow';
import { SwitchRow } from '../common/SwitchRow';

const BRIGHTNESS_STEP = 0.05;
/** The slider's position under system brightness, and the value when that is switched off. */
const INITIAL_BRIGHTNESS = 0.7;

export function ScreenSettingsCard(): ReactElement {
  const [isFullScreen, setIsFullScreen] = useSetting('fullScreen');
  const [brightness, setBrightness] = useSetting('brightness');
  return (
    <Card heading="Screen">
      <SwitchRow
        label="Full screen"
        hint="Hides your phone’s clock and status icons."
        value={isFullScreen}
        onChange={setIsFullScreen}
      />
      <Divider />
      <SliderRow
        label="Brightness"
        hint="Applies only while Sidehill is open."
        {...BRIGHTNESS_RANGE}
        step={BRIGHTNESS_STEP}
        value={brightness ?? INITIAL_BRIGHTNESS}
        valueText={brightness === null ? 'Auto' : `${Math.round(brightness * 100)}%`}
        onChange={setBrightness}
      />
      <SwitchRow
        label="Use phone brightness"
        value={brightness === null}
        onChange={(usesSystem) => setBrightness(usesSystem ? null : INITIAL_BRIGHTNESS)}
      />
    </Card>
  );
}
