import { UPRIGHT_MOUNT } from '../simulator/phoneMount';
import { parseReplayArguments } from './parseReplayArguments';

function parseCommandLine(commandLine: string) {
  return parseReplayArguments(commandLine.split(' '));
}

describe('parseReplayArguments', () => {
  it('defaults to fusion with GPS in an upright portrait mount', () => {
    expect(parseCommandLine('drive.csv')).toEqual({
      filePath: 'drive.csv',
      options: { settings: { mode: 'fusion' }, mount: UPRIGHT_MOUNT, hasGps: true },
    });
  });

  it('reads every option, including a negative angle', () => {
    const { options } = parseCommandLine(
      '--no-gps drive.csv --mode accel --mount reverse-landscape --recline=25 --mount-yaw -30',
    );
    expect(options).toEqual({
      settings: { mode: 'accel' },
      mount: { orientation: 'reverseLandscape', reclineDeg: 25, twistDeg: 0, yawDeg: -30 },
      hasGps: false,
    });
  });

  it.each([
    ['--no-gps', 'expected one FILE, but got 0'],
    ['first.csv second.csv', 'expected one FILE, but got 2'],
    ['drive.csv --mode gyro', '--mode must be one of accel, noGravity, fusion, flat'],
    ['drive.csv --mount', '--mount must be one of portrait, landscape, reverse-landscape, flat'],
    ['drive.csv --recline steep', '--recline must be an angle from -90 to 90 degrees'],
    ['drive.csv --mount-yaw 200', '--mount-yaw must be an angle from -180 to 180 degrees'],
    ['drive.csv --no-gps=false', '--no-gps takes no value'],
    ['drive.csv --speed', 'unknown option: speed'],
  ])('refuses "%s"', (commandLine, expectedMessage) => {
    expect(() => parseCommandLine(commandLine)).toThrow(expectedMessage);
  });
});
