import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsSessionRecording } from '../../hooks/useIsSessionRecording';
import type { LogJob } from '../../hooks/useLogJob';
import type { LogSession } from '../../lib/logging/logTypes';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface EraseSessionButtonProps {
  session: LogSession;
  job: LogJob;
}

export function EraseSessionButton({ session, job }: EraseSessionButtonProps): ReactElement {
  const { logging } = useAppRuntime().controllers;
  const navigation = useNavigation();
  const isRecording = useIsSessionRecording(session.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const recordingNote = isRecording ? 'Recording stops. ' : '';

  async function eraseSession(): Promise<void> {
    const { status } = await job.runJob('erase', () => logging.eraseSession(session.id));
    if (status === 'done' && navigation.isFocused()) router.dismissTo('/log');
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Erase session"
        color={colors.textSecondary}
        disabled={job.state.status === 'running'}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Erase this session?"
        message={`${recordingNote}The session is removed from this phone, and only a backup can bring it back.`}
        confirmLabel={isRecording ? 'Stop and erase' : 'Erase'}
        onConfirm={() => void eraseSession()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
