import { addSessions } from '../../../dev/sampleSessions/addSampleSessions';
import { createRun, startLogApp, startRecordingApp } from '../../../tests/support/startLogApp';

const HEADER_LINE =
  '\uFEFFtimestamp,pitch_deg,roll_deg,grade_pct,lat,lon,elevation_m,heading_deg\r\n';

async function exportCsv(run, options) {
  const app = await startLogApp(options);
  await addSessions(app, [run]);
  await app.logging.exportSession('run', 'csv');
  return app.readSharedText();
}

function createRunWithSample(changes) {
  const run = createRun({ durationSec: 1 });
  return { ...run, samples: [{ ...run.samples[0], ...changes }] };
}

describe('CSV export', () => {
  it('has the exact format, in degrees and metres whatever the units', async () => {
    const run = createRunWithSample({ pitchDeg: -12.5, rollDeg: 8, gradePct: -22.2 });
    const settings = { units: { angle: 'percent', distance: 'mi', elevation: 'ft' } };
    expect(await exportCsv(run, { settings })).toBe(
      `${HEADER_LINE}2027-01-02T10:42:00.000Z,-12.5,8,-22.2,38.573317,-109.521877,1432,68\r\n`,
    );
  });

  it('writes a null as an empty cell', async () => {
    expect(await exportCsv(createRun({ durationSec: 1, hasGps: false }))).toBe(
      `${HEADER_LINE}2027-01-02T10:42:00.000Z,0,0,0,,,,\r\n`,
    );
  });

  it('writes no exponent for a tiny value', async () => {
    expect(await exportCsv(createRunWithSample({ lat: 0.000001, lon: -1e-9 }))).toContain(
      ',0.000001,0,',
    );
  });

  it('has only the header for a session without samples', async () => {
    expect(await exportCsv(createRun({ durationSec: 0 }))).toBe(HEADER_LINE);
  });

  it('has every sample once, in order, across pages', async () => {
    const run = createRun({ durationSec: 600 });
    const lines = (await exportCsv(run)).trimEnd().split('\r\n').slice(1);
    expect(lines.map((line) => Date.parse(line.split(',')[0]))).toEqual(
      run.samples.map(({ timeMs }) => timeMs),
    );
  });

  it('includes the unsaved samples of a running session', async () => {
    const app = await startRecordingApp();
    await app.advanceTime(1500);
    await app.logging.exportSession(app.stores.logging.getState().recording.sessionId, 'csv');
    expect(app.readSharedText().trimEnd().split('\r\n')).toHaveLength(3);
  });
});
