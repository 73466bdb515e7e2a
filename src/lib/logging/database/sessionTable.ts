import type { SqlExecutor } from '../../../services/SqlDatabase';
import type { LogSession, SessionListItem } from '../logTypes';
import { insertRows } from './insertRows';

export interface StoredSession extends LogSession {
  /** The data set that holds the session's samples and episodes. */
  dataSetId: number;
}

const COLUMNS = [
  'id',
  'dataSetId',
  'startedAtMs',
  'endedAtMs',
  'intervalSec',
  'sampleCount',
  'mode',
  'driverSide',
  'distanceM',
  'maxPitchDeg',
  'minPitchDeg',
  'maxRollDeg',
  'minRollDeg',
] as const;

export function saveSessions(executor: SqlExecutor, sessions: StoredSession[]): Promise<void> {
  return insertRows(executor, 'INSERT OR REPLACE INTO sessions', COLUMNS, sessions);
}

/** Returns every session, newest first. */
export function listSessions(executor: SqlExecutor): Promise<(StoredSession & SessionListItem)[]> {
  // 'danger' sorts before 'warning'.
  return executor.queryRows(
    `SELECT *, (SELECT min(level) FROM episodes WHERE dataSetId = sessions.dataSetId) AS worstLevel
     FROM sessions ORDER BY startedAtMs DESC, id`,
  );
}

export async function findSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<StoredSession | null> {
  const sql = 'SELECT * FROM sessions WHERE id = ?';
  const [session] = await executor.queryRows<StoredSession>(sql, [sessionId]);
  return session ?? null;
}

export function deleteSession(executor: SqlExecutor, sessionId: string): Promise<void> {
  return executor.runStatement('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

/** A null `keptSessionId` deletes every session. */
export function deleteOtherSessions(
  executor: SqlExecutor,
  keptSessionId: string | null,
): Promise<void> {
  return executor.runStatement('DELETE FROM sessions WHERE id IS NOT ?', [keptSessionId]);
}
