import type { SqlExecutor } from '../../../services/SqlDatabase';
import { listEpisodes } from '../database/episodeTable';
import { countSamplesBefore, readSamplePage } from '../database/sampleTable';
import { findSession, listSessions } from '../database/sessionTable';
import type { IndexedSample, SessionDetail, SessionListItem } from '../logTypes';
import { findSeekCursor, loadOverview } from './overviewCache';
import { splitGraphSegments, splitRouteSegments } from '../sampleGaps';

/** Each query rejects on a database error. Calling it again retries opening the database. */
export interface LogQueries {
  /** Newest first. */
  listSessions: () => Promise<SessionListItem[]>;
  /** Resolves to null for an unknown `sessionId`. */
  getSessionDetail: (sessionId: string) => Promise<SessionDetail | null>;
  /** Resolves to at most `count` samples in time order. */
  getSamplePage: (sessionId: string, startIndex: number, count: number) => Promise<IndexedSample[]>;
  /** Resolves to null if the session has no samples. */
  findNearestSample: (sessionId: string, timeMs: number) => Promise<IndexedSample | null>;
}

export function createLogQueries(database: SqlExecutor): LogQueries {
  async function getSamplePage(
    sessionId: string,
    startIndex: number,
    count: number,
  ): Promise<IndexedSample[]> {
    const session = await findSession(database, sessionId);
    if (!session) return [];
    const { dataSetId } = session;
    const cursor = await findSeekCursor(database, dataSetId, ({ index }) => index < startIndex);
    return readSamplePage(database, dataSetId, { cursor, startIndex, count });
  }

  return {
    getSamplePage,
    listSessions: () => listSessions(database),

    async getSessionDetail(sessionId) {
      const session = await findSession(database, sessionId);
      if (!session) return null;
      const points = await loadOverview(database, session);
      return {
        session,
        graphSegments: splitGraphSegments(points, session.intervalSec),
        routeSegments: splitRouteSegments(points, session.intervalSec),
        episodes: await listEpisodes(database, session.dataSetId),
      };
    },

    async findNearestSample(sessionId, timeMs) {
      const session = await findSession(database, sessionId);
      if (!session) return null;
      const { dataSetId } = session;
      const cursor = await findSeekCursor(database, dataSetId, (seek) => seek.timeMs < timeMs);
      const earlierCount = await countSamplesBefore(database, dataSetId, { cursor, timeMs });
      const [first, second] = await getSamplePage(sessionId, Math.max(0, earlierCount - 1), 2);
      if (!first) return null;
      return second && second.timeMs - timeMs < timeMs - first.timeMs ? second : first;
    },
  };
}
