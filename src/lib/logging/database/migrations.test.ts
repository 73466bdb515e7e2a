import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { startLogApp } from '../../../../tests/support/startLogApp';

/** A database as release 1.0 leaves it. Never edit this: later releases must open it whole. */
const VERSION_1_DATABASE = `
  CREATE TABLE dataSets (id INTEGER PRIMARY KEY AUTOINCREMENT, overviewJson TEXT) STRICT;
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY, dataSetId INTEGER NOT NULL UNIQUE, startedAtMs INTEGER NOT NULL,
    endedAtMs INTEGER NOT NULL, intervalSec INTEGER NOT NULL, sampleCount INTEGER NOT NULL,
    mode TEXT NOT NULL, driverSide TEXT, distanceM REAL,
    maxPitchDeg REAL, minPitchDeg REAL, maxRollDeg REAL, minRollDeg REAL
  ) STRICT, WITHOUT ROWID;
  CREATE TABLE samples (
    dataSetId INTEGER NOT NULL, timeMs INTEGER NOT NULL, id ANY NOT NULL, pitchDeg REAL NOT NULL,
    rollDeg REAL NOT NULL, gradePct REAL NOT NULL, lat REAL, lon REAL, elevationM REAL,
    headingDeg REAL, PRIMARY KEY (dataSetId, timeMs, id)
  ) STRICT, WITHOUT ROWID;
  CREATE UNIQUE INDEX samplesById ON samples (dataSetId, id);
  CREATE TABLE episodes (
    dataSetId INTEGER NOT NULL, id INTEGER NOT NULL, axis TEXT NOT NULL, level TEXT NOT NULL,
    startedAtMs INTEGER NOT NULL, endedAtMs INTEGER NOT NULL, peakAtMs INTEGER NOT NULL,
    pitchDeg REAL NOT NULL, rollDeg REAL NOT NULL, lat REAL, lon REAL, elevationM REAL,
    PRIMARY KEY (dataSetId, id)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO dataSets VALUES (3, '{
    "points":[{"index":0,"timeMs":1000,"pitchDeg":2.5,"rollDeg":-4,"lat":38.5,"lon":-109.5}],
    "seekCursors":[{"index":0,"timeMs":1000,"id":1}],
    "cursor":{"index":0,"timeMs":1000,"id":1}}');
  INSERT INTO sessions VALUES ('run', 3, 1000, 2400, 1, 2, 'fusion', 'left', 4.2, 3, 2.5, 26, -4);
  INSERT INTO samples VALUES
    (3, 1000, 1, 2.5, -4, 4.4, 38.5, -109.5, 1432.1, 247),
    (3, 2000, 2, 3, 21.5, 5.2, NULL, NULL, NULL, NULL);
  INSERT INTO episodes VALUES (3, 1, 'roll', 'danger', 1500, 2100, 1800, 2.9, 26, 38.5, -109.5, 1432);
  PRAGMA user_version = 1;`;

async function startWithVersion1Database() {
  const services = createFakeServices();
  await services.databaseFile.queryRows(VERSION_1_DATABASE);
  return startLogApp({ services });
}

describe('a database of version 1', () => {
  it('opens with every value', async () => {
    const app = await startWithVersion1Database();
    const position = { lat: 38.5, lon: -109.5 };
    const noPosition = { lat: null, lon: null, elevationM: null, headingDeg: null };
    expect(await app.readLog()).toMatchObject([
      {
        session: {
          id: 'run',
          startedAtMs: 1000,
          endedAtMs: 2400,
          intervalSec: 1,
          sampleCount: 2,
          mode: 'fusion',
          driverSide: 'left',
          distanceM: 4.2,
          maxPitchDeg: 3,
          minPitchDeg: 2.5,
          maxRollDeg: 26,
          minRollDeg: -4,
        },
        samples: [
          {
            id: 1,
            timeMs: 1000,
            pitchDeg: 2.5,
            rollDeg: -4,
            gradePct: 4.4,
            ...position,
            elevationM: 1432.1,
            headingDeg: 247,
          },
          { id: 2, timeMs: 2000, pitchDeg: 3, rollDeg: 21.5, gradePct: 5.2, ...noPosition },
        ],
        episodes: [
          {
            id: 1,
            axis: 'roll',
            level: 'danger',
            startedAtMs: 1500,
            endedAtMs: 2100,
            peakAtMs: 1800,
            pitchDeg: 2.9,
            rollDeg: 26,
            ...position,
            elevationM: 1432,
          },
        ],
      },
    ]);
  });

  it('gives the whole graph from its partial overview', async () => {
    const app = await startWithVersion1Database();
    const { graphSegments } = await app.logging.getSessionDetail('run');
    expect(graphSegments).toMatchObject([[{ rollDeg: -4 }, { rollDeg: 21.5 }]]);
  });
});
