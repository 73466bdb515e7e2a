import { createBackupObject } from '../../../dev/sampleSessions/createBackupObject';
import { createRun, startLogApp } from '../../../tests/support/startLogApp';

const BACKUP = createBackupObject([createRun({ durationSec: 700 })]);
const BACKUP_TEXT = JSON.stringify(BACKUP);

/** Changes the last record, so that the ones before it have been written when it is refused. */
function changeLastRecord(listName, changes) {
  const records = BACKUP[listName];
  return { ...BACKUP, [listName]: [...records.slice(0, -1), { ...records.at(-1), ...changes }] };
}

async function expectRefusal(contents, expectedCause) {
  const app = await startLogApp();
  expect(await app.restoreFile(contents)).toEqual({
    status: 'failed',
    message: expect.stringContaining(expectedCause),
  });
  expect([await app.countRows('sessions'), await app.countRows('samples')]).toEqual([0, 0]);
}

describe('a restore refuses the wrong file:', () => {
  it.each([
    ['an empty file', '', 'is empty'],
    ['a CSV export', '\uFEFFtimestamp,pitch_deg,roll_deg\r\n', 'CSV export'],
    ['a CSV export saved by a spreadsheet', '"timestamp";"pitch_deg"\n', 'CSV export'],
    ['a GPX export', '<?xml version="1.0"?><gpx/>', 'GPX'],
    ['a zip file', 'PK\u0003\u0004', 'zip file'],
    ['a backup saved as UTF-16', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le'), 'UTF-16'],
    ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'not a Sidehill backup'],
    ['a JSON array', [BACKUP.sessions], 'not a Sidehill backup'],
    ['the JSON of another app', { version: 3, notes: [] }, 'not a Sidehill backup'],
  ])('%s', (_, contents, expectedCause) => expectRefusal(contents, expectedCause));

  it('a file over 1 GB, without opening it', async () => {
    const app = await startLogApp();
    const file = { uri: 'file:///cache/missing', name: 'video.mp4', sizeBytes: 1_000_000_001 };
    expect((await app.logging.restoreBackup({ file })).message).toContain('over 1 GB');
  });
});

describe('a restore refuses a backup', () => {
  it.each([
    ['that is cut off', BACKUP_TEXT.slice(0, -2000), 'ends too soon'],
    ['without its last byte', BACKUP_TEXT.slice(0, -1), 'ends too soon'],
    ['with broken syntax', BACKUP_TEXT.replace('"id":650,', '"id":650,,'), 'not valid JSON'],
    ['with a second one appended', BACKUP_TEXT + BACKUP_TEXT, 'not valid JSON'],
    ['of a newer version', { ...BACKUP, version: 2 }, 'newer version'],
    [
      'whose newer version follows its records',
      { samples: Array(2000).fill([1]), version: 2 },
      'newer version',
    ],
    ['without a version', { ...BACKUP, version: undefined }, 'no version number'],
    ['with a version in quotes', { ...BACKUP, version: '1' }, '“version” is "1"'],
    ['without samples', { ...BACKUP, samples: undefined }, 'no list of samples'],
    ['whose sessions are not a list', { ...BACKUP, sessions: { a: 1 } }, 'no list of sessions'],
    [
      'with a session twice',
      { ...BACKUP, sessions: Array(2).fill(BACKUP.sessions[0]) },
      'two sessions with the same id',
    ],
    [
      'with a sample id twice',
      changeLastRecord('samples', { id: 1 }),
      'two samples with the same id',
    ],
    [
      'with a sample without its session',
      changeLastRecord('samples', { sessionId: 'gone' }),
      'session "gone" is missing',
    ],
    ['with a null sample', { ...BACKUP, samples: [null] }, 'Sample 1 in this backup is null'],
    [
      'with an impossible setting',
      { ...BACKUP, settings: { sensitivity: 99 } },
      '“settings.sensitivity” is 99',
    ],
  ])('%s', (_, contents, expectedCause) => expectRefusal(contents, expectedCause));
});

describe('a restore names an impossible value', () => {
  it.each([
    ['samples', { pitch: 91 }, 'Sample 700 in this backup has an impossible value: “pitch” is 91.'],
    ['samples', { roll: '12,5' }, '“roll” is "12,5"'],
    ['samples', { grade: undefined }, 'has no “grade”'],
    ['samples', { lat: 90.1 }, '“lat” is 90.1'],
    ['samples', { lon: null }, 'only one of latitude and longitude'],
    ['samples', { heading: -1 }, '“heading” is -1'],
    ['samples', { t: '2027-02-30T10:00:00Z' }, '“t” is "2027-02-30T10:00:00Z"'],
    ['samples', { t: '2027-01-02T10:00:00' }, '“t” is "2027-01-02T10:00:00"'],
    ['sessions', { intervalSec: 0 }, '“intervalSec” is 0'],
    [
      'sessions',
      { endedAt: '2020-01-01T00:00:00Z' },
      'Session 1 in this backup ends before it starts',
    ],
    ['episodes', { axis: 'yaw' }, '“axis” is "yaw"'],
  ])('in %s: %j', (listName, changes, expectedCause) =>
    expectRefusal(changeLastRecord(listName, changes), expectedCause),
  );
});
