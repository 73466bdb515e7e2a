import { getBackground } from '../../constants/backgrounds/backgroundCatalog';
import { getVehicle } from '../../constants/vehicles/vehicleCatalog';
import { PHOTO_BACKGROUND_ID } from '../display/backgroundSelection';
import { normalizeCustomName } from '../display/customName';
import { settingsSchema, type Settings } from '../settings/settingsSchema';
import { isJsonObject, normalizeSettings } from './normalizeSettings';
import { createInvalidValueError } from './restoreErrors';

/** These describe this phone's mount and files, so a backup never replaces them. */
const PHONE_SPECIFIC_KEYS = new Set([
  'calibration',
  'backgroundUri',
  'customRearUri',
  'customSideUri',
  'customSoundName',
  'customSoundUri',
]);

/** Returns `current` with each value that `restored` gives for one of its keys, at any depth. */
function overlayValues(current: unknown, restored: unknown): unknown {
  if (restored === undefined) return current;
  if (!isJsonObject(current) || !isJsonObject(restored)) return restored;
  return Object.fromEntries(
    Object.entries(current).map(([key, value]) => [
      key,
      PHONE_SPECIFIC_KEYS.has(key) ? value : overlayValues(value, restored[key]),
    ]),
  );
}

/**
 * `settingsSchema` replaces an invalid value with its default, which must not pass for the user's
 * choice. An unknown option name keeps the current value, and any other invalid value throws.
 */
function rejectDefaults(path: string, current: unknown, given: unknown, parsed: unknown): unknown {
  if (isJsonObject(current) && isJsonObject(given) && isJsonObject(parsed)) {
    return Object.fromEntries(
      Object.keys(current).map((key) => [
        key,
        PHONE_SPECIFIC_KEYS.has(key)
          ? current[key]
          : rejectDefaults(`${path}.${key}`, current[key], given[key], parsed[key]),
      ]),
    );
  }
  if (given === parsed) return given;
  if (typeof given === 'string' && typeof parsed === 'string') return current;
  throw createInvalidValueError(path, given);
}

/** A backup holds no drawing, photo or mp3, so it can select only those that this phone has. */
function keepAvailableSelections(current: Settings, restored: Settings): Settings {
  const isVehicleMissing = getVehicle(restored.vehicleIconId).id !== restored.vehicleIconId;
  const isBackgroundMissing =
    restored.backgroundId === PHOTO_BACKGROUND_ID
      ? !current.backgroundUri
      : getBackground(restored.backgroundId).id !== restored.backgroundId;
  const isSoundMissing = restored.alarms.soundId === 'custom' && !current.alarms.customSoundUri;
  return {
    ...restored,
    vehicleIconId: (isVehicleMissing ? current : restored).vehicleIconId,
    backgroundId: (isBackgroundMissing ? current : restored).backgroundId,
    alarms: { ...restored.alarms, soundId: (isSoundMissing ? current : restored).alarms.soundId },
  };
}

/**
 * Returns `current` with the settings of a backup applied. A setting that the backup lacks is kept.
 * Throws InvalidBackupError for an impossible value.
 */
export function mergeBackupSettings(current: Settings, backupSettings: unknown): Settings {
  if (!isJsonObject(backupSettings)) throw createInvalidValueError('settings', backupSettings);
  const given = overlayValues(current, normalizeSettings(backupSettings));
  const merged = rejectDefaults(
    'settings',
    current,
    given,
    settingsSchema.parse(given),
  ) as Settings;
  return {
    ...keepAvailableSelections(current, merged),
    customName: normalizeCustomName(merged.customName),
  };
}
