import type { Settings } from '../settings/settingsSchema';

export interface JobOptions {
  /** Receives 0 when work starts, then each further whole percent as a fraction up to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting cancels the job and leaves the log unchanged. */
  signal?: AbortSignal;
}

/** `message` is written for the user: it names the cause and what to do next. */
export type JobResult<Value = void> =
  { status: 'done'; value: Value } | { status: 'canceled' } | { status: 'failed'; message: string };

export type ExportFormat = 'csv' | 'gpx';

export interface RestoreReport {
  addedSessionCount: number;
  /** Sessions that were already on this phone and gained samples or episodes. */
  extendedSessionCount: number;
  unchangedSessionCount: number;
  addedSampleCount: number;
  /** The backup's settings, not yet applied. Null if applying them would change nothing. */
  settings: Settings | null;
}
