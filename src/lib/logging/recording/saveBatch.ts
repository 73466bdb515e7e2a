import { createDataSet } from '../database/dataSetTable';
import { deleteEpisodesAfter, saveEpisodes } from '../database/episodeTable';
import type { LogDatabase } from '../database/logDatabase';
import { insertSamples } from '../database/sampleTable';
import { findSession, saveSessions } from '../database/sessionTable';
import type { SessionRecords } from '../logTypes';
import { isOverviewDue, loadOverview } from '../review/overviewCache';

/**
 * Saves a batch of the recorder in one transaction. Every batch leaves a complete, closed session,
 * so a killed app needs no recovery. A batch may repeat samples of an earlier one.
 * Stored episodes after `lastEpisodeId`, which a turn in the cradle has withdrawn, are deleted.
 */
export async function saveBatch(
  database: LogDatabase,
  batch: SessionRecords,
  lastEpisodeId = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const { session, previousSampleCount } = await database.runTransaction(async (transaction) => {
    const previousSession = await findSession(transaction, batch.session.id);
    const previousSampleCount = previousSession?.sampleCount ?? 0;
    const dataSetId = previousSession?.dataSetId ?? (await createDataSet(transaction));
    const session = { ...batch.session, dataSetId };
    const repeatedSampleCount = batch.samples.length - (session.sampleCount - previousSampleCount);
    await insertSamples(transaction, dataSetId, batch.samples.slice(repeatedSampleCount));
    await deleteEpisodesAfter(transaction, dataSetId, lastEpisodeId);
    await saveEpisodes(transaction, dataSetId, batch.episodes, 'REPLACE');
    await saveSessions(transaction, [session]);
    return { session, previousSampleCount };
  });
  if (isOverviewDue(previousSampleCount, session.sampleCount)) {
    // Updates the optional cache, so that the session opens at once however the recording ends.
    loadOverview(database, session).catch(() => undefined);
  }
}
