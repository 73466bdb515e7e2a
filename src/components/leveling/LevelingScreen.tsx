import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useSettings } from '../../hooks/useSettings';
import { EmptyPanel } from '../common/EmptyPanel';
import { ErrorPanel } from '../common/ErrorPanel';
import { ScreenContainer } from '../common/ScreenContainer';
import { LevelingContent } from './LevelingContent';

export function LevelingScreen(): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <ScreenContainer title="Camp levelling" isWide={isLandscape}>
      <LevelingBody />
    </ScreenContainer>
  );
}

function LevelingBody(): ReactElement {
  const tiltStatus = useAppStore('tilt', ({ status }) => status);
  const isCalibrated = useSettings(({ calibration }) => calibration !== null);

  if (tiltStatus === 'unavailable') {
    return (
      <ErrorPanel
        title="No tilt sensor"
        message="This device reports no motion sensor, so it can’t measure the slope."
      />
    );
  }
  if (!isCalibrated) {
    return (
      <EmptyPanel
        icon="locate-outline"
        title="Set level first"
        message="Sidehill has to know how the phone sits in your vehicle, or it would level the phone instead."
        action={{ label: 'Calibrate', onPress: () => router.push('/calibrate') }}
      />
    );
  }
  if (tiltStatus === 'stalled') {
    return (
      <ErrorPanel
        title="No tilt reading"
        message="The motion sensor has stopped. If it doesn’t come back, close Sidehill and open it again."
      />
    );
  }
  return <LevelingContent />;
}
