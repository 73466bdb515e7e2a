import type { ReactElement } from 'react';

import { ErrorPanel } from '../common/ErrorPanel';

interface LogErrorPanelProps {
  onRetry: () => void;
}

export function LogErrorPanel({ onRetry }: LogErrorPanelProps): ReactElement {
  return (
    <ErrorPanel
      title="The log could not be read"
      message="Nothing was erased, and the gauge and alarms still work. Check that the phone has free storage."
      action={{ label: 'Try again', icon: 'refresh-outline', onPress: onRetry }}
    />
  );
}
