import type { SqlExecutor } from '../../services/SqlDatabase';
import { createDataSet } from '../logging/database/dataSetTable';
import { listEpisodes, saveEpisodes } from '../logging/database/episodeTable';
import { findStoredSampleIds, insertSamples } from '../logging/database/sampleTable';
import type { StoredSession } from '../logging/database/sessionTable';
import type { LogEpisode, LogSample } from '../logging/logTypes';
import type { BackupSession } from './recordSchemas';

/** What a backup holds for one session id, beyond what this phone already has. */
export interface StagedSession {
  sessionId: string;
  /** Null until the session's own record is read, which can be after its samples. */
  backupSession: BackupSession | null;
  localSession: StoredSession | null;
  /** The unreferenced data set that holds the new records. Null while there are none. */
  dataSetId: number | null;
  newSampleCount: number;
}

async function getOrCreateDataSet(
  transaction: SqlExecutor,
  staged: StagedSession,
): Promise<number> {
  staged.dataSetId ??= await createDataSet(transaction);
  return staged.dataSetId;
}

export async function stageSamples(
  transaction: SqlExecutor,
  staged: StagedSession,
  samples: LogSample[],
): Promise<void> {
  const sampleIds = samples.map(({ id }) => id);
  const localIds =
    staged.localSession &&
    (await findStoredSampleIds(transaction, staged.localSession.dataSetId, sampleIds));
  const newSamples = samples.filter(({ id }) => !localIds?.has(id));
  if (newSamples.length === 0) return;
  const dataSetId = await getOrCreateDataSet(transaction, staged);
  await insertSamples(transaction, dataSetId, newSamples);
  staged.newSampleCount += newSamples.length;
}

/** An episode that was still open in an earlier backup is replaced by its longer version. */
export async function stageEpisodes(
  transaction: SqlExecutor,
  staged: StagedSession,
  episodes: LogEpisode[],
): Promise<void> {
  const localEpisodes = staged.localSession
    ? await listEpisodes(transaction, staged.localSession.dataSetId)
    : [];
  const localEndTimesMs = new Map(localEpisodes.map(({ id, endedAtMs }) => [id, endedAtMs]));
  const newEpisodes = episodes.filter(
    ({ id, endedAtMs }) => endedAtMs > (localEndTimesMs.get(id) ?? -Infinity),
  );
  if (newEpisodes.length === 0) return;
  await saveEpisodes(
    transaction,
    await getOrCreateDataSet(transaction, staged),
    newEpisodes,
    'ABORT',
  );
}
