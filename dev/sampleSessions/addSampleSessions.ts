import type { SessionRecords } from '../../src/lib/logging/logTypes';
import type { AppRuntime } from '../../src/lib/runtime/startAppRuntime';
import { createBackupObject } from './createBackupObject';
import { createTrailRun, TRAIL_DURATION_SEC, type TrailRunOptions } from './trailRun';

/** Ids and times are fixed, so that adding the sessions again changes nothing. */
const SAMPLE_RUNS: TrailRunOptions[] = [
  {
    id: 'sample-trail',
    startedAtMs: Date.parse('2027-01-02T10:42:00Z'),
    durationSec: TRAIL_DURATION_SEC,
    gap: { startSec: 1380, endSec: 1490 },
  },
  {
    id: 'sample-no-position',
    startedAtMs: Date.parse('2026-12-28T14:05:00Z'),
    durationSec: 752,
    intervalSec: 5,
    hasGps: false,
  },
  {
    id: 'sample-one-sample',
    startedAtMs: Date.parse('2026-12-28T09:17:00Z'),
    durationSec: 24,
    intervalSec: 60,
  },
  {
    id: 'sample-empty',
    startedAtMs: Date.parse('2026-12-13T16:30:00Z'),
    durationSec: 4,
    gap: { startSec: 0, endSec: 4 },
  },
];

/** Adds `runs` to the log by restoring a backup of them. Rejects if the restore fails. */
export async function addSessions(
  { services, controllers }: AppRuntime,
  runs: SessionRecords[],
): Promise<void> {
  const name = 'sample-sessions.json';
  const text = JSON.stringify(createBackupObject(runs));
  const writer = await services.fileStorage.createTemporaryFile(name);
  writer.writeText(text);
  writer.close();
  const file = { uri: writer.uri, name, sizeBytes: text.length };
  const result = await controllers.logging.restoreBackup({ file });
  if (result.status === 'failed') throw new Error(result.message);
}

export function addSampleSessions(runtime: AppRuntime): Promise<void> {
  return addSessions(runtime, SAMPLE_RUNS.map(createTrailRun));
}
