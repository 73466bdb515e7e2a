import type { AppServices } from '../../services/AppServices';
import type { PickedDocument } from '../../services/FileExchange';
import { showNotice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import { DEFAULT_SOUND_ID, type AlarmSettings } from './alarmSettings';
import { updateAlarmSettings } from './alarmSettingsUpdates';
import { createFallbackNotice } from './soundNotices';

export const MAX_SOUND_SIZE_MB = 50;

/** Both platforms' file managers count decimal megabytes. */
const BYTES_PER_MB = 1_000_000;
/** The picker offers every audio format, and iOS selects the decoder by the file's extension. */
const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|aac|wav|aiff?|caf|flac|ogg|opus)$/;

export type SoundImportOutcome =
  'imported' | 'canceled' | 'pickFailed' | 'tooLarge' | 'copyFailed' | 'unplayable';

type CustomSoundServices = Pick<
  AppServices,
  'alarmPlayer' | 'fileExchange' | 'fileStorage' | 'system'
>;
type CustomSoundStores = Pick<AppStores, 'notices' | 'settings'>;
type SoundSettings = Pick<AlarmSettings, 'soundId' | 'customSoundUri' | 'customSoundName'>;

export interface CustomSoundActions {
  /** Lets the user pick a file, copies it into app storage and selects it if it can be played. */
  importCustomSound: () => Promise<SoundImportOutcome>;
  removeCustomSound: () => void;
}

export function createCustomSoundActions(
  { alarmPlayer, fileExchange, fileStorage, system }: CustomSoundServices,
  stores: CustomSoundStores,
): CustomSoundActions {
  function replaceCustomSound(soundSettings: SoundSettings): void {
    const previousFileName = stores.settings.getState().alarms.customSoundUri;
    updateAlarmSettings(stores.settings, soundSettings);
    if (previousFileName !== null) fileStorage.deleteStoredFile(previousFileName);
  }

  async function canLoadStoredFile(fileName: string): Promise<boolean> {
    const uri = fileStorage.getStoredFileUri(fileName);
    const sound = uri === null ? null : await alarmPlayer.loadSound({ uri }).catch(() => null);
    sound?.dispose();
    return sound !== null;
  }

  async function importDocument({
    uri,
    name,
    sizeBytes,
  }: PickedDocument): Promise<SoundImportOutcome> {
    if (sizeBytes > MAX_SOUND_SIZE_MB * BYTES_PER_MB) return 'tooLarge';
    const extension = AUDIO_EXTENSION_PATTERN.exec(name.toLowerCase())?.[0] ?? '.mp3';
    const fileName = `alarm-sound-${system.createUuid()}${extension}`;
    try {
      await fileStorage.storeFile(uri, fileName);
    } catch {
      return 'copyFailed';
    }

    if (await canLoadStoredFile(fileName)) {
      replaceCustomSound({ soundId: 'custom', customSoundUri: fileName, customSoundName: name });
      return 'imported';
    }
    fileStorage.deleteStoredFile(fileName);
    updateAlarmSettings(stores.settings, { soundId: DEFAULT_SOUND_ID });
    showNotice(stores.notices, createFallbackNotice(name, DEFAULT_SOUND_ID));
    return 'unplayable';
  }

  return {
    async importCustomSound() {
      const picked = await fileExchange.pickDocument('audio').catch(() => 'pickFailed' as const);
      if (picked === 'pickFailed') return picked;
      if (picked === null) return 'canceled';
      return importDocument(picked).finally(() => fileStorage.deleteTemporaryFile(picked.uri));
    },
    removeCustomSound() {
      const { soundId } = stores.settings.getState().alarms;
      replaceCustomSound({
        soundId: soundId === 'custom' ? DEFAULT_SOUND_ID : soundId,
        customSoundUri: null,
        customSoundName: null,
      });
    },
  };
}
