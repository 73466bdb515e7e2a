import { router, useRoute } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useLogQuery } from '../../hooks/useLogQuery';
import { EmptyPanel } from '../common/EmptyPanel';
import { ScreenContainer } from '../common/ScreenContainer';
import { LogErrorPanel } from '../log/LogErrorPanel';
import { LoadedSessionScreen } from './LoadedSessionScreen';
import { SessionPlaceholder } from './SessionPlaceholder';

export function SessionScreen(): ReactElement {
  // useLocalSearchParams decodes a second time, which would corrupt a restored id that holds "%".
  const { id } = useRoute().params as { id: string };
  const { getSessionDetail } = useAppRuntime().controllers.logging;
  const loadDetail = useCallback(() => getSessionDetail(id), [getSessionDetail, id]);
  const [query, retryQuery] = useLogQuery(loadDetail, id);

  if (query.status === 'loaded' && query.data !== null) {
    return <LoadedSessionScreen key={query.data.session.id} detail={query.data} />;
  }
  return (
    <ScreenContainer title="Session" isWide>
      {query.status === 'loading' && <SessionPlaceholder />}
      {query.status === 'failed' && <LogErrorPanel onRetry={retryQuery} />}
      {query.status === 'loaded' && (
        <EmptyPanel
          icon="trail-sign-outline"
          title="This session is not on this phone"
          message="It may have been erased. If you have a backup, restore it from the log."
          action={{ label: 'Go to the log', onPress: () => router.dismissTo('/log') }}
        />
      )}
    </ScreenContainer>
  );
}
