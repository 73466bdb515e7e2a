import type { SqlExecutor } from '../../services/SqlDatabase';
import type { LogDatabase } from '../logging/database/logDatabase';
import { findSession } from '../logging/database/sessionTable';
import { isDuplicateKeyError } from '../logging/logErrors';
import type { ListName } from './backupFormat';
import type { BackupRecords } from './readBackup';
import type { WithSessionId } from './recordSchemas';
import { createDuplicateIdError } from './restoreErrors';
import { stageEpisodes, stageSamples, type StagedSession } from './stagedSession';

/** Each flush waits for the disk once, and the recorder waits for the flush. */
const FLUSH_RECORD_COUNT = 500;

interface RestoreStage {
  addRecords: (records: BackupRecords) => Promise<void>;
  /** Writes the records that are still buffered, and returns every session that was mentioned. */
  finishStaging: () => Promise<StagedSession[]>;
}

function groupBySessionId<Item>(records: WithSessionId<Item>[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const group = groups.get(record.sessionId);
    if (group) group.push(record);
    else groups.set(record.sessionId, [record]);
  }
  return groups;
}

/** Writes the new records of a backup, in any order, to data sets that no session shows yet. */
export function createRestoreStage(database: LogDatabase): RestoreStage {
  const stagedSessions = new Map<string, StagedSession>();
  const bufferedSamples: BackupRecords['samples'] = [];
  const bufferedEpisodes: BackupRecords['episodes'] = [];

  async function getStagedSession(
    executor: SqlExecutor,
    sessionId: string,
  ): Promise<StagedSession> {
    const staged = stagedSessions.get(sessionId) ?? {
      sessionId,
      backupSession: null,
      localSession: await findSession(executor, sessionId),
      dataSetId: null,
      newSampleCount: 0,
    };
    stagedSessions.set(sessionId, staged);
    return staged;
  }

  async function flushBuffer<Item>(
    transaction: SqlExecutor,
    listName: ListName,
    buffer: WithSessionId<Item>[],
    stageRecords: (
      transaction: SqlExecutor,
      staged: StagedSession,
      records: Item[],
    ) => Promise<void>,
  ): Promise<void> {
    for (const [sessionId, records] of groupBySessionId(buffer.splice(0))) {
      try {
        await stageRecords(transaction, await getStagedSession(transaction, sessionId), records);
      } catch (error) {
        throw isDuplicateKeyError(error) ? createDuplicateIdError(listName, sessionId) : error;
      }
    }
  }

  async function flushBuffers(transaction: SqlExecutor): Promise<void> {
    await flushBuffer(transaction, 'samples', bufferedSamples, stageSamples);
    await flushBuffer(transaction, 'episodes', bufferedEpisodes, stageEpisodes);
  }

  return {
    async addRecords({ sessions, samples, episodes }) {
      for (const session of sessions) {
        const staged = await getStagedSession(database, session.id);
        if (staged.backupSession) throw createDuplicateIdError('sessions', session.id);
        staged.backupSession = session;
      }
      bufferedSamples.push(...samples);
      bufferedEpisodes.push(...episodes);
      if (bufferedSamples.length + bufferedEpisodes.length >= FLUSH_RECORD_COUNT) {
        await database.runTransaction(flushBuffers);
      }
    },
    async finishStaging() {
      await database.runTransaction(flushBuffers);
      return [...stagedSessions.values()];
    },
  };
}
