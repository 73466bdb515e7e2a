import { BUILT_IN_SOUNDS } from '../../constants/alarmSounds';
import type { BuiltInSoundId } from '../../services/AlarmPlayer';
import type { Notice } from '../notices/notices';

/** Shared by all notices about the sound, so that only the latest one is shown. */
export const SOUND_NOTICE_ID = 'alarmSound';

export const NO_SOUND_NOTICE: Notice = {
  id: SOUND_NOTICE_ID,
  tone: 'error',
  title: 'Alarm could not sound',
  message:
    'Your phone would not play any sound. Colours and vibration still work. End any call, then try Preview in the alarm settings.',
};

export function createFallbackNotice(failedLabel: string, fallbackId: BuiltInSoundId): Notice {
  const fallbackLabel = BUILT_IN_SOUNDS[fallbackId].label;
  return {
    id: SOUND_NOTICE_ID,
    tone: 'warning',
    title: `Using the ${fallbackLabel} sound`,
    message: `“${failedLabel}” could not be played, so the alarm uses ${fallbackLabel} instead.`,
  };
}
