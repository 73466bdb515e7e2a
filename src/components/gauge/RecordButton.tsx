import type { ReactElement } from 'react';

import { typography } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRecordingTimeText } from '../../hooks/useRecordingTimeText';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { Icon } from '../common/Icon';
import { RecordingDot } from '../common/RecordingDot';
import { GaugeText } from './GaugeText';
import { HeaderPill } from './HeaderPill';

interface RecordButtonProps {
  /** Drops the word, to leave room in a narrow header. */
  isCompact: boolean;
}

export function RecordButton({ isCompact }: RecordButtonProps): ReactElement {
  const { logging } = useAppRuntime().controllers;
  const timeText = useRecordingTimeText();
  const startRecording = useSelectionFeedback(logging.startRecording);
  const stopRecording = useSelectionFeedback(logging.stopRecording);

  if (timeText === null) {
    return (
      <HeaderPill accessibilityLabel="Start recording" onPress={() => startRecording()}>
        <Icon name="radio-button-on" />
        {!isCompact && (
          <GaugeText variant="control" fontSize={typography.control.fontSize}>
            Record
          </GaugeText>
        )}
      </HeaderPill>
    );
  }
  return (
    <HeaderPill accessibilityLabel="Stop recording" onPress={() => stopRecording()}>
      <RecordingDot />
      <GaugeText variant="numberSmall" fontSize={typography.numberSmall.fontSize}>
        {isCompact ? timeText : `REC ${timeText}`}
      </GaugeText>
    </HeaderPill>
  );
}
