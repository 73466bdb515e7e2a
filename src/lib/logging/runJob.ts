import type { AppServices } from '../../services/AppServices';
import type { JobOptions, JobResult } from './jobTypes';
import { isStorageFullError, UserFacingError } from './logErrors';

/** A job gives way to sensor events this often, so that readings and alarms are never late. */
const TIME_SLICE_MS = 10;

const STORAGE_FULL_MESSAGE =
  'Your phone’s storage is full. Free some space, then try again. Your logs are unchanged.';
const UNEXPECTED_FAILURE_MESSAGE =
  'Sidehill could not read from or write to storage. Check that your phone has free space, then try again. Your logs are unchanged.';

/** A job awaits this after each chunk. It yields the thread, and throws if the job is canceled. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** ReportProgress for a count of newly finished items. A count of 0 only yields and checks. */
export type AddProgress = (count: number) => Promise<void>;

export class JobCanceledError extends Error {}

function createProgressReporter(
  { clock, system }: Pick<AppServices, 'clock' | 'system'>,
  { onProgress, signal }: JobOptions,
): ReportProgress {
  let reportedPercent = -1;
  let sliceStartMs = clock.getMonotonicMs();
  return async (fraction) => {
    const percent = Math.min(100, Math.floor(fraction * 100));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      await system.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicMs();
    }
    if (signal?.aborted) throw new JobCanceledError();
  };
}

function describeFailure(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return isStorageFullError(error) ? STORAGE_FULL_MESSAGE : UNEXPECTED_FAILURE_MESSAGE;
}

/** Runs `runTask` and turns its outcome into a result for the screens. Never rejects. */
export async function runJob<Value>(
  services: Pick<AppServices, 'clock' | 'system'>,
  options: JobOptions,
  runTask: (reportProgress: ReportProgress) => Promise<Value>,
): Promise<JobResult<Value>> {
  try {
    return { status: 'done', value: await runTask(createProgressReporter(services, options)) };
  } catch (error) {
    if (error instanceof JobCanceledError) return { status: 'canceled' };
    return { status: 'failed', message: describeFailure(error) };
  }
}

export function createProgressCounter(
  totalCount: number,
  reportProgress: ReportProgress,
): AddProgress {
  let finishedCount = 0;
  return (count) => {
    finishedCount += count;
    return reportProgress(finishedCount / Math.max(1, totalCount));
  };
}
