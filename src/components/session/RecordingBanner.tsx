import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { NoticeBanner } from '../common/NoticeBanner';
import { PillButton } from '../common/PillButton';

export function RecordingBanner(): ReactElement {
  const { stopRecording } = useAppRuntime().controllers.logging;
  return (
    <NoticeBanner
      tone="info"
      title="Still recording"
      message="Updated every few seconds."
      accessory={
        <PillButton
          variant="text"
          icon="stop"
          label="Stop"
          accessibilityLabel="Stop recording"
          onPress={stopRecording}
        />
      }
    />
  );
}
