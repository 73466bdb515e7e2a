import type { ReactElement } from 'react';

import { ErrorPanel } from '../common/ErrorPanel';
import type { FallbackProps } from './ErrorBoundary';
import { FallbackContainer } from './FallbackContainer';

/** Shown without a runtime: its startup failed, or RenderErrorScreen itself has thrown. */
export function StoppedScreen({ onRetry }: FallbackProps): ReactElement {
  return (
    <FallbackContainer>
      <ErrorPanel
        title="Sidehill has stopped"
        message="The gauge, alarms and recording are off until you restart. Your settings and saved logs are still there."
        action={{ label: 'Restart', icon: 'refresh', onPress: onRetry }}
      />
    </FallbackContainer>
  );
}
