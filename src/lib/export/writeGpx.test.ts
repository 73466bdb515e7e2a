import { SaxesParser } from 'saxes';

import { addSessions } from '../../../dev/sampleSessions/addSampleSessions';
import { createRun, RUN_START_MS, startLogApp } from '../../../tests/support/startLogApp';
import { formatFileNameTime } from './exportFile';

async function exportGpx(run) {
  const app = await startLogApp();
  await addSessions(app, [run]);
  const result = await app.logging.exportSession('run', 'gpx');
  return { result, text: app.readSharedText() };
}

/** Returns the point count of each track segment. Throws if `text` is not well-formed XML. */
function parseSegmentSizes(text) {
  const segmentSizes = [];
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', ({ name }) => {
    if (name === 'trkseg') segmentSizes.push(0);
    if (name === 'trkpt') segmentSizes[segmentSizes.length - 1] += 1;
  });
  parser.write(text).close();
  return segmentSizes;
}

describe('GPX export', () => {
  it('has the exact format, with each episode as a waypoint', async () => {
    const run = createRun({ durationSec: 700 });
    const { text } = await exportGpx({ ...run, samples: run.samples.slice(0, 1) });
    const name = `<name>Sidehill ${formatFileNameTime(RUN_START_MS)}</name>`;
    expect(text.replaceAll('\n', '')).toBe(
      [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Sidehill" xmlns="http://www.topografix.com/GPX/1/1"',
        ' xmlns:sidehill="urn:sidehill:gpx:1">',
        `<metadata>${name}<time>2027-01-02T10:42:00.000Z</time></metadata>`,
        '<wpt lat="38.569525" lon="-109.507642"><ele>1519.9</ele>',
        '<time>2027-01-02T10:52:39.000Z</time><name>Warning: roll -21.8°</name>',
        '<type>warning</type></wpt>',
        `<trk>${name}<trkseg><trkpt lat="38.573317" lon="-109.521877"><ele>1432</ele>`,
        '<time>2027-01-02T10:42:00.000Z</time><extensions><sidehill:pitch>0</sidehill:pitch>',
        '<sidehill:roll>0</sidehill:roll><sidehill:heading>68</sidehill:heading></extensions>',
        '</trkpt></trkseg></trk></gpx>',
      ].join(''),
    );
  });

  it.each([100, 125, 250])(
    'starts a new segment only at a gap after %d samples',
    async (startSec) => {
      const run = createRun({ durationSec: 600, gap: { startSec, endSec: 300 } });
      expect(parseSegmentSizes((await exportGpx(run)).text)).toEqual([startSec, 300]);
    },
  );

  it('skips samples without a position and breaks the track there', async () => {
    const run = createRun();
    Object.assign(run.samples[3], { lat: null, lon: null });
    expect(parseSegmentSizes((await exportGpx(run)).text)).toEqual([3, 6]);
  });

  it('omits an unknown elevation and heading', async () => {
    const run = createRun({ durationSec: 1 });
    Object.assign(run.samples[0], { elevationM: null, headingDeg: null });
    expect((await exportGpx(run)).text).toMatch(/"><time>.*<\/sidehill:roll><\/extensions>/);
  });

  it('writes longitude 180 as -180', async () => {
    const run = createRun({ durationSec: 1 });
    run.samples[0].lon = 180;
    expect((await exportGpx(run)).text).toContain('lon="-180"');
  });

  it('explains that a session without a position has no route', async () => {
    const { result } = await exportGpx(createRun({ hasGps: false }));
    expect(result.message).toContain('no GPS position');
  });
});
