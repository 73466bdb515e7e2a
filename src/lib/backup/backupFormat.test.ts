import { getJobValue, startLogApp } from '../../../tests/support/startLogApp';

// Never edit these files: every later release must restore them whole.

const VERSION_1_BACKUP = `{"version":1,
"settings":{"mode":"accel","motionCorrection":false,"sensitivity":3,"spikeReduction":false,
"spikeThresholdDeg":7,"invertRoll":true,"driverSide":"right","calibration":null,
"compassSource":"magnetic","trueNorth":false,"elevationSource":"gps",
"units":{"angle":"percent","distance":"mi","elevation":"ft"},"wheelbaseM":3,"trackWidthM":1.5,
"logIntervalSec":5,"alarms":{"pitchEnabled":false,"rollEnabled":true,"delaySec":2,
"soundId":"siren","customSoundUri":null,"customSoundName":null,"axes":{
"rollDriver":{"warningDeg":18,"dangerDeg":28,"enabled":true},
"rollPassenger":{"warningDeg":17,"dangerDeg":27,"enabled":false},
"pitchMax":{"warningDeg":31,"dangerDeg":41,"enabled":true},
"pitchMin":{"warningDeg":32,"dangerDeg":42,"enabled":true}}},
"fullScreen":false,"brightness":0.8,"orientationLock":"portrait","customName":"Bjørn \\"4×4\\" 🚙",
"vehicleIconId":"fourDoorHardtop","customRearUri":null,"customSideUri":null,
"vehicleColor":"#112233","textColor":"#FFEEDD","backgroundId":"contours","backgroundUri":null,
"splashColor":"#445566"},
"sessions":[
{"id":"a1","startedAt":"2027-01-02T10:42:00.000Z","endedAt":"2027-01-02T10:42:07.250Z",
"intervalSec":5,"sampleCount":2,"mode":"fusion","driverSide":"right","distanceM":12.5,
"maxPitch":16.8,"minPitch":-3,"maxRoll":31.2,"minRoll":-8.6}
],
"episodes":[
{"id":1,"sessionId":"a1","axis":"roll","level":"danger","startedAt":"2027-01-02T10:42:01.000Z",
"endedAt":"2027-01-02T10:42:04.000Z","peakAt":"2027-01-02T10:42:02.500Z","pitch":16.8,"roll":31.2,
"lat":38.573324,"lon":-109.521852,"elevation":1432.4}
],
"samples":[
{"id":1,"sessionId":"a1","t":"2027-01-02T10:42:00.000Z","pitch":14.2,"roll":-8.6,"grade":25.3,
"lat":38.573317,"lon":-109.521877,"elevation":1432,"heading":247.5},
{"id":2,"sessionId":"a1","t":"2027-01-02T10:42:05.000Z","pitch":-3,"roll":4,"grade":-5.2,
"lat":null,"lon":null,"elevation":null,"heading":null}
]}
`;

const MINIMAL_BACKUP = `{"version":1,
"sessions":[{"id":"b2","startedAt":"2027-01-02T12:00:00+02:00","endedAt":null,"intervalSec":60,
"sampleCount":0,"mode":"accel"}],
"samples":[
{"id":"007","sessionId":"b2","t":"2027-01-02T10:01:00Z","pitch":-4.256,"roll":9,"grade":-7.4,
"lat":38.001,"lon":-109,"elevation":null,"heading":null},
{"id":41,"sessionId":"b2","t":"2027-01-02T10:00:00Z","pitch":2,"roll":-1,"grade":3.5,
"lat":38,"lon":-109,"elevation":1400,"heading":0}],
"settings":{"mode":"flat","sensitivity":4,"spikeReduction":true,"spikeThresholdDeg":5,
"invertRoll":false,"calibration":{"pitchOffset":1,"rollOffset":2,"refGravity":[0,0,1]},
"compassSource":"off","trueNorth":true,"elevationSource":"gps",
"units":{"angle":"degrees","distance":"mi"},"fullScreen":true,"brightness":1,"customName":"Mule",
"vehicleIconId":"fourDoorHardtop","customRearUri":null,"customSideUri":null,
"vehicleColor":"#112233","textColor":"#ffffff","backgroundId":null,"backgroundUri":null,
"splashColor":null,"logIntervalSec":60}}`;

async function restoreWithSettings(text) {
  const app = await startLogApp();
  app.logging.applyBackupSettings(getJobValue(await app.restoreFile(text)).settings);
  return app;
}

function rewriteObjects(text, rewriteEntries) {
  const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
  const value = JSON.parse(text, (_, item) =>
    isObject(item) ? Object.fromEntries(rewriteEntries(Object.entries(item))) : item,
  );
  return JSON.stringify(value);
}

describe('a version 1 backup', () => {
  it.each([
    ['as written', (text) => text],
    ['with a byte order mark', (text) => `\uFEFF${text}`],
    ['with CRLF and blank lines', (text) => `\n${text}\n`.replaceAll('\n', '\r\n')],
    ['with times as other tools write them', (text) => text.replace(/T([\d:.]+)Z/g, ' $1+0000')],
    ['with indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['with its keys reversed', (text) => rewriteObjects(text, (entries) => entries.reverse())],
    [
      'with unknown keys',
      (text) =>
        rewriteObjects(text, (entries) => [['note', { version: 9, samples: [1] }], ...entries]),
    ],
  ])('restores every value %s', async (_, rewriteText) => {
    const app = await restoreWithSettings(rewriteText(VERSION_1_BACKUP));
    expect(JSON.parse(await app.exportBackupText())).toMatchObject(JSON.parse(VERSION_1_BACKUP));
  });
});

describe('a backup with only the required fields', () => {
  it('keeps its sample ids and values, in time order', async () => {
    const app = await restoreWithSettings(MINIMAL_BACKUP);
    expect((await app.readLog())[0].samples).toMatchObject([
      { id: 41, pitchDeg: 2 },
      { id: '007', pitchDeg: -4.256 },
    ]);
  });

  it('gets its end, count, extremes and distance from its samples', async () => {
    const app = await restoreWithSettings(MINIMAL_BACKUP);
    expect((await app.readLog())[0].session).toMatchObject({
      startedAtMs: Date.parse('2027-01-02T10:00:00Z'),
      endedAtMs: Date.parse('2027-01-02T10:01:00Z'),
      sampleCount: 2,
      minPitchDeg: -4.256,
      maxRollDeg: 9,
      distanceM: expect.closeTo(111.2, 0),
    });
  });

  it('applies the settings that it has', async () => {
    const app = await restoreWithSettings(MINIMAL_BACKUP);
    expect(app.stores.settings.getState()).toMatchObject({
      mode: 'flat',
      customName: 'Mule',
      units: { distance: 'mi' },
    });
  });
});
