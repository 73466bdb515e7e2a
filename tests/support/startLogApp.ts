import { createTrailRun, type TrailRunOptions } from '../../dev/sampleSessions/trailRun';
import {
  startHeadlessApp,
  type HeadlessApp,
  type LaunchOptions,
} from '../../dev/simulator/startHeadlessApp';
import type { JobOptions, JobResult } from '../../src/lib/logging/jobTypes';

let runningApps: HeadlessApp[] = [];

afterEach(() => {
  runningApps.forEach((app) => app.dispose());
  runningApps = [];
});

export const RUN_START_MS = Date.parse('2027-01-02T10:42:00Z');

export function createRun(options: Partial<TrailRunOptions> = {}) {
  return createTrailRun({ id: 'run', startedAtMs: RUN_START_MS, durationSec: 10, ...options });
}

/** Returns the value of a job that must have succeeded. */
export function getJobValue<Value>(result: JobResult<Value>) {
  if (result.status !== 'done') throw new Error(`The job ended with ${JSON.stringify(result)}.`);
  return result.value;
}

function omitKeys(object: object, ...keys: string[]) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
}

/** Starts the headless app, with shortcuts for tests of the log. */
export async function startLogApp(options: LaunchOptions = {}) {
  const app = await startHeadlessApp(options);
  runningApps.push(app);
  const { logging } = app.controllers;
  const { fileExchange, databaseFile } = app.services;

  function readSharedText() {
    return Buffer.from(fileExchange.sharedFiles.at(-1)?.bytes ?? []).toString();
  }

  return {
    ...app,
    logging,
    readSharedText,
    getNoticeTitles: () => app.stores.notices.getState().notices.map(({ title }) => title),

    /** Returns every session with all its records, newest first, in the shape of `createRun`. */
    async readLog() {
      const sessions = await logging.listSessions();
      return Promise.all(
        sessions.map(async (session) => {
          const samples = await logging.getSamplePage(session.id, 0, session.sampleCount + 1);
          return {
            session: omitKeys(session, 'dataSetId', 'worstLevel'),
            samples: samples.map((sample) => omitKeys(sample, 'index')),
            episodes: (await logging.getSessionDetail(session.id))?.episodes,
          };
        }),
      );
    },

    /** Counts the rows in the file, visible or not, once background cleanup has finished. */
    async countRows(tableName: string) {
      await app.advanceTime(0);
      return (await databaseFile.queryRows(`SELECT 1 FROM ${tableName}`)).length;
    },

    async exportBackupText() {
      getJobValue(await logging.exportBackup());
      return readSharedText();
    },

    /** Picks a file with `contents`: bytes, text, or a value to write as JSON. */
    restoreFile(contents: unknown, jobOptions?: JobOptions) {
      const isRaw = typeof contents === 'string' || Buffer.isBuffer(contents);
      const bytes = Buffer.from(isRaw ? (contents as string) : JSON.stringify(contents));
      fileExchange.queueDocument('picked.json', new Uint8Array(bytes));
      return logging.restoreBackup(jobOptions);
    },
  };
}

/** Starts the app, waits for a reading and a fix, and starts recording. */
export async function startRecordingApp(options: LaunchOptions = {}) {
  const app = await startLogApp(options);
  await app.advanceTime(2000);
  app.logging.startRecording();
  return app;
}
