import type { ReactElement } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { ErrorPanel } from '../common/ErrorPanel';
import { ScreenBanners } from '../common/ScreenBanners';
import { ScreenHeader } from '../common/ScreenHeader';
import type { FallbackProps } from './ErrorBoundary';
import { FallbackContainer } from './FallbackContainer';

/** Replaces the screens after one of them has thrown. The runtime is still running. */
export function RenderErrorScreen({ onRetry }: FallbackProps): ReactElement {
  const isMonitoring = useAppStore('monitoring', (monitoring) => monitoring.isMonitoring);
  const alarmStatus = isMonitoring
    ? 'Your alarms and any recording carry on.'
    : 'The alarms are off until you are back on the gauge.';
  return (
    <FallbackContainer>
      <ScreenHeader title="Sidehill" hasBackButton={false} />
      <ScreenBanners />
      <ErrorPanel
        title="This screen has stopped"
        message={`${alarmStatus} Your settings and logs are still there.`}
        action={{ label: 'Reload screen', icon: 'refresh', onPress: onRetry }}
      />
    </FallbackContainer>
  );
}
