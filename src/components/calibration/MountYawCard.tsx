import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettings } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { ColumnPair } from '../common/ColumnPair';
import { PillButton } from '../common/PillButton';
import { SliderRow } from '../common/SliderRow';
import { CabDrawing } from './CabDrawing';
import { MountYawStatusPanel } from './MountYawStatusPanel';

const MAX_MANUAL_YAW_DEG = 60;

function describeMountYaw(mountYawDeg: number): string {
  if (mountYawDeg === 0) return 'Straight back';
  return `${Math.abs(mountYawDeg)}° ${mountYawDeg < 0 ? 'left' : 'right'}`;
}

export function MountYawCard(): ReactElement {
  const { setMountYaw, relearnMountYaw } = useAppRuntime().controllers.tilt;
  const calibration = useSettings((settings) => settings.calibration);
  const mountYawDeg = Math.round(calibration?.mountYawDeg ?? 0);
  return (
    <Card heading="Mount angle">
      <ColumnPair
        first={<CabDrawing mountYawDeg={mountYawDeg} />}
        second={
          <>
            <SliderRow
              label="Screen faces"
              value={mountYawDeg}
              valueText={describeMountYaw(mountYawDeg)}
              min={-MAX_MANUAL_YAW_DEG}
              max={MAX_MANUAL_YAW_DEG}
              step={1}
              disabled={calibration === null}
              onChange={setMountYaw}
            />
            <MountYawStatusPanel />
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
