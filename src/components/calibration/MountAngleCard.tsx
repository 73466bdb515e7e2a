import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';
import { SliderRow } from '../common/SliderRow';
import { CabDrawing } from './CabDrawing';
import { ColumnPair } from './ColumnPair';
import { MountAngleStatus } from './MountAngleStatus';

const MAX_MANUAL_YAW_DEG = 60;

function describeMountYaw(mountYawDeg: number): string {
  if (mountYawDeg === 0) return 'Straight back';
  return `${Math.abs(mountYawDeg)}° ${mountYawDeg < 0 ? 'left' : 'right'}`;
}

export function MountAngleCard(): ReactElement {
  const { setMountYaw, relearnMountYaw } = useAppRuntime().controllers.tilt;
  const calibration = useSettings((settings) => settings.calibration);
  const mountYawDeg = Math.round(calibration?.mountYawDeg ?? 0);
  return (
    <Card heading="Mount angle">
      <ColumnPair
        first={<CabDrawing mountYawDeg={mountYawDeg} />}
        second={
          <>
            {/* The slider takes a value of 0 for no value, so its scale starts at the left end. */}
            <SliderRow
              label="Screen faces"
              value={mountYawDeg + MAX_MANUAL_YAW_DEG}
              valueText={describeMountYaw(mountYawDeg)}
              min={0}
              max={2 * MAX_MANUAL_YAW_DEG}
              step={1}
              disabled={calibration === null}
              onChange={(sliderValue) => setMountYaw(sliderValue - MAX_MANUAL_YAW_DEG)}
            />
            <MountAngleStatus />
            {calibration !== null && calibration.mountYawSource !== 'default' && (
              <PillButton
                variant="outlined"
                icon="refresh-outline"
                label="Learn again"
                onPress={relearnMountYaw}
              />
            )}
          </>
        }
      />
    </Card>
  );
}
