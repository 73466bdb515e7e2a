import { useEffect, useRef, useState } from 'react';

import type { JobOptions, JobResult } from '../lib/logging/jobTypes';
import { useAppRuntime } from './useAppRuntime';

export type LogJobKind = 'backup' | 'restore' | 'export' | 'erase';

export type LogJobState =
  | { status: 'idle' }
  /** `fraction` is null until the job reports progress. */
  | { status: 'running'; kind: LogJobKind; fraction: number | null }
  | { status: 'failed'; kind: LogJobKind; message: string };

type StartJob<Value> = (options: JobOptions) => Promise<JobResult<Value>>;

export interface LogJob {
  state: LogJobState;
  /** Resolves as `canceled` without calling `startJob` if a job is already running. */
  runJob: <Value>(kind: LogJobKind, startJob: StartJob<Value>) => Promise<JobResult<Value>>;
  /** Cancels a running job, or clears a failure. */
  dismissJob: () => void;
}

/** Tracks the progress and failure of one job on the log at a time. Unmounting cancels the job. */
export function useLogJob(): LogJob {
  const { system } = useAppRuntime().services;
  const [state, setState] = useState<LogJobState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runJob<Value>(
    kind: LogJobKind,
    startJob: StartJob<Value>,
  ): Promise<JobResult<Value>> {
    if (abortControllerRef.current) return { status: 'canceled' };
    abortControllerRef.current = new AbortController();
    setState({ status: 'running', kind, fraction: null });
    const result = await startJob({
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setState({ status: 'running', kind, fraction }),
    });
    abortControllerRef.current = null;
    if (result.status === 'failed') system.announceMessage(result.message);
    setState(result.status === 'failed' ? { ...result, kind } : { status: 'idle' });
    return result;
  }

  function dismissJob(): void {
    if (abortControllerRef.current) abortControllerRef.current.abort();
    else setState({ status: 'idle' });
  }

  return { state, runJob, dismissJob };
}
