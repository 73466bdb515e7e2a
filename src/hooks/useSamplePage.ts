import { useCallback, useState } from 'react';

import type { LogSession } from '../lib/logging/logTypes';
import {
  loadSamplePage,
  type SamplePage,
  type SamplePageRequest,
} from '../lib/sessionReview/samplePage';
import { useAppRuntime } from './useAppRuntime';
import { useLogQuery, type LogQueryState } from './useLogQuery';

interface SamplePageQuery {
  query: LogQueryState<SamplePage>;
  retryQuery: () => void;
  requestPage: (request: SamplePageRequest) => void;
}

/** Holds one page of a session's samples, at first the earliest. */
export function useSamplePage({ id, sampleCount }: LogSession): SamplePageQuery {
  const { logging } = useAppRuntime().controllers;
  const [request, requestPage] = useState<SamplePageRequest>({ startIndex: 0 });
  const loadPage = useCallback(
    () => loadSamplePage(logging, { id, sampleCount }, request),
    [logging, id, sampleCount, request],
  );
  const [query, retryQuery] = useLogQuery(loadPage, id);
  return { query, retryQuery, requestPage };
}
