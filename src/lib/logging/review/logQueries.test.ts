import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { addSampleSessions, addSessions } from '../../../../dev/sampleSessions/addSampleSessions';
import { createRun, RUN_START_MS, startLogApp } from '../../../../tests/support/startLogApp';

const LONG_RUN = createRun({ durationSec: 2600, gap: { startSec: 1500, endSec: 1600 } });

async function startWithRun(run, options) {
  const app = await startLogApp(options);
  await addSessions(app, [run]);
  return app;
}

/** Returns services whose `sampleReadCount` counts the sample rows that queries return. */
async function createCountingServices() {
  const services = { ...createFakeServices(), sampleReadCount: 0 };
  services.openDatabase = async () => {
    const connection = await services.databaseFile.openDatabase();
    return {
      ...connection,
      async queryRows(sql, parameters) {
        const rows = await connection.queryRows(sql, parameters);
        services.sampleReadCount += rows.filter((row) => 'gradePct' in row).length;
        return rows;
      },
    };
  };
  return services;
}

describe('listSessions', () => {
  it('lists sessions newest first, with their worst level', async () => {
    const app = await startLogApp();
    await addSampleSessions(app);
    expect(await app.logging.listSessions()).toMatchObject([
      { id: 'sample-trail', worstLevel: 'danger' },
      { id: 'sample-no-position', worstLevel: 'warning' },
      { id: 'sample-one-sample', worstLevel: null },
      { id: 'sample-empty', worstLevel: null },
    ]);
  });
});

describe('getSessionDetail', () => {
  it('is null for an unknown id', async () => {
    const app = await startLogApp();
    expect(await app.logging.getSessionDetail("x' OR 1 = 1 --")).toBeNull();
  });

  it.each([
    ['a gap', LONG_RUN, 2, 2],
    ['no position', createRun({ hasGps: false }), 1, 0],
    ['one sample', createRun({ durationSec: 1 }), 1, 1],
    ['no samples', createRun({ durationSec: 0 }), 0, 0],
  ])('splits a session with %s into segments', async (_, run, graphCount, routeCount) => {
    const app = await startWithRun(run);
    const { graphSegments, routeSegments } = await app.logging.getSessionDetail('run');
    expect([graphSegments.length, routeSegments.length]).toEqual([graphCount, routeCount]);
  });

  it('reads no samples of a restored session', async () => {
    const services = await createCountingServices();
    const app = await startWithRun(LONG_RUN, { services });
    services.sampleReadCount = 0;
    await app.logging.getSessionDetail('run');
    expect(services.sampleReadCount).toBe(0);
  });

  it('reads only the newest samples of a running session', async () => {
    const services = await createCountingServices();
    const app = await startLogApp({ services });
    app.logging.startRecording();
    await app.advanceTime(261_000);
    services.sampleReadCount = 0;
    await app.logging.getSessionDetail(app.stores.logging.getState().recording.sessionId);
    // The cache was last written with the batch that ended at sample 252.
    expect(services.sampleReadCount).toBe(261 - 252);
  });

  it('works on a full disk without a cached overview', async () => {
    const app = await startWithRun(LONG_RUN);
    const expectedDetail = await app.logging.getSessionDetail('run');
    await app.services.databaseFile.queryRows('UPDATE dataSets SET overviewJson = NULL');
    await app.services.databaseFile.setFreePageCount(0);
    expect(await app.logging.getSessionDetail('run')).toEqual(expectedDetail);
  });
});

describe('getSamplePage', () => {
  it('returns the rows from any index, up to the end', async () => {
    const app = await startWithRun(LONG_RUN);
    for (const startIndex of [0, 1, 999, 1000, 1001, 2498, 2500]) {
      expect(await app.logging.getSamplePage('run', startIndex, 3)).toMatchObject(
        LONG_RUN.samples.slice(startIndex, startIndex + 3),
      );
    }
  });
});

describe('findNearestSample', () => {
  it('finds the nearest row inside the session, across a gap and beyond both ends', async () => {
    const app = await startWithRun(LONG_RUN);
    const timesSec = [-60, 0, 1000, 1000.4, 1000.6, 1520, 1580, 9000];
    const samples = await Promise.all(
      timesSec.map((timeSec) =>
        app.logging.findNearestSample('run', RUN_START_MS + timeSec * 1000),
      ),
    );
    expect(samples.map(({ index }) => index)).toEqual([0, 0, 1000, 1000, 1001, 1499, 1500, 2499]);
  });

  it('is null for a session without samples', async () => {
    const app = await startWithRun(createRun({ durationSec: 0 }));
    expect(await app.logging.findNearestSample('run', RUN_START_MS)).toBeNull();
  });
});
