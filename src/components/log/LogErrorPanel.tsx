import type { ReactElement } from 'react';

import { ErrorPanel } from '../common/ErrorPanel';

interface LogErrorPanelProps {
  onRetry: () => void;
}

export function LogErrorPanel({ onRetry }: LogErrorPanelProps): ReactElement {
  return (
    <ErrorPanel
      title="The log could not be read"
      message="Nothing has been erased, and the gauge and alarms still work. If this keeps happening, free some storage and restart the phone."
      action={{ label: 'Try again', icon: 'refresh-outline', onPress: onRetry }}
    />
  );
}
