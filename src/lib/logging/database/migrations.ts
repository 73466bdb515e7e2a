/**
 * Migration N takes the database from `user_version` N to N + 1. Append only: phones have already
 * run the released entries. Columns have the names of the fields in logTypes.ts.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE dataSets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    overviewJson TEXT
  ) STRICT;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    dataSetId INTEGER NOT NULL UNIQUE,
    startedAtMs INTEGER NOT NULL,
    endedAtMs INTEGER NOT NULL,
    intervalSec INTEGER NOT NULL,
    sampleCount INTEGER NOT NULL,
    mode TEXT NOT NULL,
    driverSide TEXT,
    distanceM REAL,
    maxPitchDeg REAL,
    minPitchDeg REAL,
    maxRollDeg REAL,
    minRollDeg REAL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE samples (
    dataSetId INTEGER NOT NULL,
    timeMs INTEGER NOT NULL,
    id ANY NOT NULL,
    pitchDeg REAL NOT NULL,
    rollDeg REAL NOT NULL,
    gradePct REAL NOT NULL,
    lat REAL,
    lon REAL,
    elevationM REAL,
    headingDeg REAL,
    PRIMARY KEY (dataSetId, timeMs, id)
  ) STRICT, WITHOUT ROWID;

  CREATE UNIQUE INDEX samplesById ON samples (dataSetId, id);

  CREATE TABLE episodes (
    dataSetId INTEGER NOT NULL,
    id INTEGER NOT NULL,
    axis TEXT NOT NULL,
    level TEXT NOT NULL,
    startedAtMs INTEGER NOT NULL,
    endedAtMs INTEGER NOT NULL,
    peakAtMs INTEGER NOT NULL,
    pitchDeg REAL NOT NULL,
    rollDeg REAL NOT NULL,
    lat REAL,
    lon REAL,
    elevationM REAL,
    PRIMARY KEY (dataSetId, id)
  ) STRICT, WITHOUT ROWID;`,
];
