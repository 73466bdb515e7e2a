import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppStore } from './useAppStore';

export type LogQueryState<Data> =
  { status: 'loading' } | { status: 'loaded'; data: Data } | { status: 'failed' };

/**
 * Runs `runQuery`, which must be memoised, while the screen is focused, and again whenever the log
 * changes. The previous data stays until the new data arrives. A query that passes `sessionId` is
 * not repeated for the writes of another session's recording.
 */
export function useLogQuery<Data>(
  runQuery: () => Promise<Data>,
  sessionId?: string,
): [state: LogQueryState<Data>, retryQuery: () => void] {
  const [state, setState] = useState<LogQueryState<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const isFocused = useIsFocused();
  const revision = useAppStore('logging', (logging) => {
    const isOtherSessionRecording =
      sessionId !== undefined &&
      logging.recording !== null &&
      logging.recording.sessionId !== sessionId;
    return isFocused && !isOtherSessionRecording ? logging.revision : null;
  });

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    runQuery().then(
      (data) => {
        if (isCurrent) setState({ status: 'loaded', data });
      },
      () => {
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [runQuery, isFocused, revision, retryCount]);

  function retryQuery(): void {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return [state, retryQuery];
}
