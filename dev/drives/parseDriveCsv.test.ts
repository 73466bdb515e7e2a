import { parseDriveReference, parseDriveSamples } from './parseDriveCsv';

const HEADER =
  'time_s,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z,speed_mps,ref_pitch_deg,ref_roll_deg';
const CSV = `${HEADER}
0.00,0.1,-0.2,9.8,0.01,0.02,-0.03,,1.5,-2.5
0.02,0.4,0.5,9.7,0,0,1e-3,3.2,,
`;
const EXPECTED_SAMPLES = [
  {
    timeSec: 0,
    specificForce: [0.1, -0.2, 9.8],
    angularVelocity: [0.01, 0.02, -0.03],
    speedMps: null,
  },
  { timeSec: 0.02, specificForce: [0.4, 0.5, 9.7], angularVelocity: [0, 0, 0.001], speedMps: 3.2 },
];

describe('parseDriveSamples', () => {
  it.each([
    ['clean text', CSV],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['CRLF line ends', CSV.replaceAll('\n', '\r\n')],
    ['mixed line ends', CSV.replace('-2.5\n', '-2.5\r').replace('\n', '\r\n')],
    ['blank lines', `\n${CSV.replaceAll('\n', '\n,,\n\n')}`],
    ['spaces around fields', CSV.replaceAll(',', ' , ')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['an upper-case header', CSV.toUpperCase()],
    ['columns in another order', CSV.replace(/^.+$/gm, (line) => line.split(',').reverse().join())],
    ['unreadable reference columns', CSV.replace('1.5,-2.5', 'n/a,n/a')],
    ['no reference columns', CSV.replace(/(,[^,\n]*){2}$/gm, '')],
  ])('reads a file with %s', (_variant, text) => {
    expect(parseDriveSamples(text)).toEqual(EXPECTED_SAMPLES);
  });

  it.each([
    ['the file is empty', ' \n'],
    ['the file has a header but no rows', HEADER],
    ['line 1: the header must have one gyro_y column, but has 0', CSV.replace('gyro_y', 'other')],
    [
      'line 1: the header must have one gyro_x column, but has 2',
      CSV.replace('ref_roll_deg', 'gyro_x'),
    ],
    ['line 3: accel_z must be a number, but is "high"', CSV.replace('9.7', 'high')],
    ['line 3: accel_z must be a number, but is ""', CSV.replace('9.7', '')],
    ['line 3: accel_z must be a number, but is "1e999"', CSV.replace('9.7', '1e999')],
    ['line 3: expected 10 fields, but found 11', CSV.replace('9.7', '9,7')],
    ['line 3: expected 10 fields, but found 9', CSV.replace('9.7,', '')],
    ['line 3: Quoted field unterminated', CSV.replace('9.7', '"9.7')],
    ['line 3: time_s must increase, but 0.02 follows 5', CSV.replace('0.00', '5')],
    ['line 3: speed_mps must be unsigned or empty, but is -3.2', CSV.replace('3.2', '-3.2')],
    ['time_s must be in seconds', CSV.replace('\n0.02', '\n20')],
  ])('refuses a file with the message: %s', (expectedMessage, text) => {
    expect(() => parseDriveSamples(text)).toThrow(expectedMessage);
  });
});

describe('parseDriveReference', () => {
  it('reads only the rows that have reference angles', () => {
    expect(parseDriveReference(CSV)).toEqual([{ timeSec: 0, pitchDeg: 1.5, rollDeg: -2.5 }]);
  });
});
