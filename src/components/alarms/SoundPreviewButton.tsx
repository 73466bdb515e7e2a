import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAppStore } from '../../hooks/useAppStore';
import { PillButton } from '../common/PillButton';

/** Plays the selected sound until it is pressed again or the screen loses focus. */
export function SoundPreviewButton(): ReactElement {
  const { startPreview, stopPreview } = useAppRuntime().controllers.alarms;
  const isPreviewing = useAppStore('alarms', (alarms) => alarms.isPreviewing);
  const isAlarmPlaying = useAppStore('alarms', ({ sound }) => sound === 'playing');
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));
  return (
    <PillButton
      icon={isPreviewing ? 'stop' : 'play'}
      label={isPreviewing ? 'Stop' : 'Preview'}
      accessibilityLabel={isPreviewing ? 'Stop preview' : 'Preview'}
      disabled={isAlarmPlaying}
      onPress={isPreviewing ? stopPreview : startPreview}
    />
  );
}
