import type { Notice } from '../../notices/notices';
import type { LogDatabase } from '../database/logDatabase';
import type { SessionRecords } from '../logTypes';
import { createSaveFailureNotice, createStartFailureNotice } from './recordingNotices';
import { saveBatch } from './saveBatch';
import type { SessionCapture } from './sessionCapture';

/** A killed app may lose 5 s of a run. This leaves 2 s for the write itself. */
const FLUSH_INTERVAL_MS = 3000;
/** A failure can be brief: a restore that fills the disk releases the space when it fails. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface SessionWriter {
  /** Call once a second. Saves on schedule, and on every call while writes are failing. */
  flushIfDue: () => void;
  flush: () => void;
  /** Saves the last batch, with the current time as the session's end. */
  close: () => void;
}

interface WriterListeners {
  onSave: () => void;
  /** The session cannot be saved any further. */
  onFailure: (notice: Notice) => void;
}

export function createSessionWriter(
  database: LogDatabase,
  { buffer, getElapsedMs }: SessionCapture,
  { onSave, onFailure }: WriterListeners,
): SessionWriter {
  let nextFlushMs = 0;
  let failureCount = 0;
  let isSessionStored = false;

  async function writeBatch(batch: SessionRecords, maxFailureCount: number): Promise<void> {
    try {
      await saveBatch(database, batch, buffer.getPeaks().episodeCount);
    } catch (error) {
      failureCount += 1;
      if (!isSessionStored) onFailure(createStartFailureNotice(error));
      else if (failureCount >= maxFailureCount) onFailure(createSaveFailureNotice(error));
      return;
    }
    failureCount = 0;
    isSessionStored = true;
    buffer.releaseBatch(batch);
    onSave();
  }

  function flush(): void {
    nextFlushMs = (Math.floor(getElapsedMs() / FLUSH_INTERVAL_MS) + 1) * FLUSH_INTERVAL_MS;
    void writeBatch(buffer.getBatch(), MAX_CONSECUTIVE_FAILURE_COUNT);
  }

  return {
    flush,
    flushIfDue() {
      if (failureCount > 0 || getElapsedMs() >= nextFlushMs) flush();
    },
    close() {
      const batch = buffer.getBatch();
      const endedAtMs = batch.session.startedAtMs + getElapsedMs();
      // No later write can make up for this one, so its first failure is reported.
      void writeBatch({ ...batch, session: { ...batch.session, endedAtMs } }, 1);
    },
  };
}
