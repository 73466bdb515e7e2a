import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { ImageImportOutcome } from '../../lib/display/galleryImages';
import { InlineError } from '../common/InlineError';
import { PillButton } from '../common/PillButton';

const FAILURE_MESSAGES: Partial<Record<ImageImportOutcome, string>> = {
  denied:
    'Sidehill needs photo access to show your picture on the gauge. Allow it in your phone’s settings, then try again.',
  unreadable:
    'That picture could not be opened. Try another one, or check that your phone has free space.',
  storageFull: 'There is no room to save that picture. Free some space, then try again.',
};

interface ImageImportFailureProps {
  outcome: ImageImportOutcome;
}

/** Explains a failed gallery import. Renders nothing for any other `outcome`. */
export function ImageImportFailure({ outcome }: ImageImportFailureProps): ReactElement | null {
  const { system } = useAppRuntime().services;
  const message = FAILURE_MESSAGES[outcome];
  if (message === undefined) return null;
  return (
    <>
      <InlineError message={message} />
      {outcome === 'denied' && (
        <PillButton
          icon="settings-outline"
          label="Open settings"
          onPress={system.openAppSettings}
        />
      )}
    </>
  );
}
