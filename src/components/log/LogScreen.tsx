import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useLogJob } from '../../hooks/useLogJob';
import { useLogQuery } from '../../hooks/useLogQuery';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { ScreenContainer } from '../common/ScreenContainer';
import { EraseAllButton } from './EraseAllButton';
import { LogContent } from './LogContent';
import { LogErrorPanel } from './LogErrorPanel';

const PLACEHOLDER_HEIGHTS = [136, 96, 96];

export function LogScreen(): ReactElement {
  const { listSessions } = useAppRuntime().controllers.logging;
  const [query, retryQuery] = useLogQuery(listSessions);
  const job = useLogJob();
  const isLoaded = query.status === 'loaded';

  return (
    <ScreenContainer
      title="Log"
      isTab
      isWide
      isScrollable={!isLoaded}
      headerAction={isLoaded && <EraseAllButton sessions={query.data} job={job} />}
    >
      {query.status === 'loading' && (
        <LoadingPlaceholder
          accessibilityLabel="Loading the log"
          blockHeights={PLACEHOLDER_HEIGHTS}
        />
      )}
      {query.status === 'failed' && <LogErrorPanel onRetry={retryQuery} />}
      {isLoaded && <LogContent sessions={query.data} job={job} />}
    </ScreenContainer>
  );
}
