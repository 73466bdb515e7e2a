import fc from 'fast-check';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createRun, getJobValue, startLogApp } from '../../../tests/support/startLogApp';
import { createLogDatabase } from '../logging/database/logDatabase';
import { createMeasurement } from '../logging/recording/measurement';
import { saveBatch } from '../logging/recording/saveBatch';
import { createSessionBuffer } from '../logging/recording/sessionBuffer';
import { limitBackupSize } from './writeBackup';

function createNumberArbitrary(min, max) {
  const scaledArbitrary = fc
    .integer({ min: 0, max: 1e9 })
    .map((step) => min + ((max - min) * step) / 1e9);
  return fc.oneof(scaledArbitrary, fc.double({ min, max, noNaN: true }));
}

const levelArbitrary = fc.constantFrom('ok', 'warning', 'danger');

/** Calibration offsets can push the angles past their natural ranges. */
const readingArbitrary = fc.record({
  stepMs: fc.integer({ min: 0, max: 70_000 }),
  angles: fc.record({
    pitchDeg: createNumberArbitrary(-110, 110),
    rollDeg: createNumberArbitrary(-200, 200),
  }),
  levels: fc.record({ roll: levelArbitrary, pitch: levelArbitrary }),
  fix: fc.option(
    fc.record({
      lat: createNumberArbitrary(-90, 90),
      lon: createNumberArbitrary(-180, 180),
      accuracyM: fc.constantFrom(5, 40),
      speedMps: fc.constant(2),
    }),
  ),
  elevation: fc.option(fc.record({ elevationM: createNumberArbitrary(-1e6, 1e6) })),
  heading: fc.option(fc.record({ headingDeg: createNumberArbitrary(0, 360) })),
});

const headerArbitrary = fc.record({
  id: fc.string({ unit: 'grapheme', minLength: 1 }),
  startedAtMs: fc.integer({ min: 0, max: 4e12 }),
  intervalSec: fc.constantFrom(1, 2, 5, 10, 30, 60),
  mode: fc.string(),
  driverSide: fc.constantFrom('left', 'right'),
});

function recordRun([header, readings]) {
  const buffer = createSessionBuffer(header);
  let timeMs = header.startedAtMs;
  for (const { stepMs, angles, levels, ...position } of readings) {
    timeMs += stepMs;
    if (position.fix) buffer.addFix(position.fix, timeMs);
    buffer.addMeasurement(createMeasurement(timeMs, angles, position), levels);
  }
  return buffer.getBatch();
}

const runsArbitrary = fc.uniqueArray(
  fc
    .tuple(headerArbitrary, fc.array(readingArbitrary, { maxLength: 40, size: 'max' }))
    .map(recordRun),
  { selector: ({ session }) => session.id, maxLength: 4 },
);

async function startWithRecordedRuns(runs) {
  const services = createFakeServices();
  const database = createLogDatabase(services.openDatabase);
  for (const run of runs) await saveBatch(database, run);
  return startLogApp({ services });
}

describe('a backup', () => {
  it('restores any recorded log exactly on another phone', async () => {
    await fc.assert(
      fc.asyncProperty(runsArbitrary, async (runs) => {
        const sourceApp = await startWithRecordedRuns(runs);
        const targetApp = await startLogApp();
        const report = getJobValue(await targetApp.restoreFile(await sourceApp.exportBackupText()));
        expect(report.addedSessionCount).toBe(runs.length);
        expect(await targetApp.readLog()).toEqual(await sourceApp.readLog());
      }),
      { numRuns: 30 },
    );
  });

  it('keeps the distance unknown for a session whose fixes were all too inaccurate', async () => {
    const run = createRun();
    run.session.distanceM = null;
    const sourceApp = await startWithRecordedRuns([run]);
    const targetApp = await startLogApp();
    await targetApp.restoreFile(await sourceApp.exportBackupText());
    expect(await targetApp.logging.listSessions()).toMatchObject([{ distanceM: null }]);
  });

  it('is not written past the size limit, counted in bytes', () => {
    const writeText = limitBackupSize(jest.fn(), 4);
    writeText('øø');
    expect(() => writeText('x')).toThrow('too large to restore');
  });
});
