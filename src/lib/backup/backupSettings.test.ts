import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT } from '../../../dev/simulator/phoneMount';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { mergeBackupSettings } from './backupSettings';

const PERSONALIZED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  calibration: createMountCalibration(UPRIGHT_MOUNT),
  backgroundUri: 'background.jpg',
  customRearUri: 'rear.png',
  customSideUri: 'side.png',
  alarms: { ...DEFAULT_SETTINGS.alarms, customSoundUri: 'sound.mp3', customSoundName: 'Horn.mp3' },
};
const FILE_SELECTIONS = { backgroundId: null, alarms: { soundId: 'custom' } };

describe('mergeBackupSettings', () => {
  it('keeps this phone’s calibration and picked files', () => {
    expect(mergeBackupSettings(PERSONALIZED_SETTINGS, DEFAULT_SETTINGS)).toEqual(
      PERSONALIZED_SETTINGS,
    );
  });

  it('takes no calibration or picked file from another phone', () => {
    expect(mergeBackupSettings(DEFAULT_SETTINGS, PERSONALIZED_SETTINGS)).toEqual(DEFAULT_SETTINGS);
  });

  it('does not select a photo or mp3 that this phone lacks', () => {
    expect(mergeBackupSettings(DEFAULT_SETTINGS, FILE_SELECTIONS)).toEqual(DEFAULT_SETTINGS);
  });

  it('selects the photo and mp3 that this phone has', () => {
    expect(mergeBackupSettings(PERSONALIZED_SETTINGS, FILE_SELECTIONS)).toMatchObject(
      FILE_SELECTIONS,
    );
  });

  it('keeps the alarm settings that the backup lacks', () => {
    const current = { ...DEFAULT_SETTINGS, alarms: { ...DEFAULT_SETTINGS.alarms, delaySec: 3 } };
    const { alarms } = mergeBackupSettings(current, { alarms: { rollEnabled: false } });
    expect(alarms).toMatchObject({ delaySec: 3, rollEnabled: false });
  });

  it('keeps the current value for an option name that it does not know', () => {
    const current = { ...DEFAULT_SETTINGS, mode: 'accel' };
    expect(mergeBackupSettings(current, { mode: 'radar' }).mode).toBe('accel');
  });

  it('keeps the current vehicle and background for ids that it does not know', () => {
    const current = { ...DEFAULT_SETTINGS, backgroundId: 'lake' };
    const backupSettings = { vehicleIconId: 'hovercraft', backgroundId: 'moon' };
    expect(mergeBackupSettings(current, backupSettings)).toEqual(current);
  });

  it.each([
    ['alarms', (alarmList) => alarmList],
    ['alarms.axes', (alarmList) => ({ axes: alarmList })],
  ])('reads limits given as a list in %s', (_, createAlarms) => {
    const limits = { warningDeg: 15, dangerDeg: 22, enabled: false };
    const alarms = createAlarms([{ axis: 'pitchMin', ...limits }]);
    expect(mergeBackupSettings(DEFAULT_SETTINGS, { alarms }).alarms.axes).toEqual({
      ...DEFAULT_SETTINGS.alarms.axes,
      pitchMin: limits,
    });
  });

  it.each(['vehicleColor', 'textColor', 'splashColor'])('reads a three-digit %s', (key) => {
    expect(mergeBackupSettings(DEFAULT_SETTINGS, { [key]: '#f80' })[key]).toBe('#ff8800');
  });

  it('cuts a custom name to the length that fits the gauge', () => {
    expect(
      mergeBackupSettings(DEFAULT_SETTINGS, { customName: 'x'.repeat(99) }).customName,
    ).toHaveLength(24);
  });

  it('refuses a danger limit under its warning limit', () => {
    const alarms = { axes: { rollDriver: { warningDeg: 40, dangerDeg: 30 } } };
    expect(() => mergeBackupSettings(DEFAULT_SETTINGS, { alarms })).toThrow(
      '“settings.alarms.axes.rollDriver.warningDeg” is 40',
    );
  });
});
