import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useLogJob } from '../../hooks/useLogJob';
import { useLogQuery } from '../../hooks/useLogQuery';
import { ScreenContainer } from '../common/ScreenContainer';
import { EraseAllButton } from './EraseAllButton';
import { LogContent } from './LogContent';
import { LogErrorPanel } from './LogErrorPanel';
import { LogPlaceholder } from './LogPlaceholder';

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
      {query.status === 'loading' && <LogPlaceholder />}
      {query.status === 'failed' && <LogErrorPanel onRetry={retryQuery} />}
      {isLoaded && <LogContent sessions={query.data} job={job} />}
    </ScreenContainer>
  );
}
