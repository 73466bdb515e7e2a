import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { dismissNotice, showNotice } from '../notices/notices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { AlarmSettings } from './alarmSettings';
import type { AlarmState } from './alarmState';
import { createFallbackNotice, NO_SOUND_NOTICE, SOUND_NOTICE_ID } from './soundNotices';
import {
  findSelectedSource,
  getFallbackSoundId,
  getSelectedSoundLabel,
  hasSameSound,
} from './soundSelection';
import { createSoundSlot } from './soundSlot';

const RELOAD_DELAY_MS = 1000;

function isSoundRequired({ sound, isPreviewing }: AlarmState): boolean {
  return sound === 'playing' || isPreviewing;
}

/** Keeps the selected sound and its fallback loaded, and plays one while the alarms store requires it. */
export function startSoundOutput(
  { alarmPlayer, clock, fileStorage }: Pick<AppServices, 'alarmPlayer' | 'clock' | 'fileStorage'>,
  stores: Pick<AppStores, 'alarms' | 'notices' | 'settings'>,
): Controller {
  const selectedSlot = createSoundSlot(alarmPlayer, handleSlotSettled);
  const fallbackSlot = createSoundSlot(alarmPlayer, handleSlotSettled);
  let cancelReloadTimer: Unsubscribe | undefined;

  const getSettings = (): AlarmSettings => stores.settings.getState().alarms;
  const loadSelectedSound = (): void =>
    selectedSlot.loadSound(findSelectedSource(getSettings(), fileStorage));
  const loadFallbackSound = (): void =>
    fallbackSlot.loadSound({ soundId: getFallbackSoundId(getSettings()) });

  function reloadFailedSounds(): void {
    if (!isSoundRequired(stores.alarms.getState())) return;
    if (fallbackSlot.getStatus() === 'failed') loadFallbackSound();
    if (selectedSlot.getStatus() === 'failed') loadSelectedSound();
  }

  function updatePlayback(): void {
    const state = stores.alarms.getState();
    // A preview waits for the selected sound to load. An alarm uses the fallback in the meantime.
    const needsFallback = state.isPreviewing
      ? selectedSlot.getStatus() === 'failed'
      : selectedSlot.getStatus() !== 'ready';
    selectedSlot.setIsPlaying(isSoundRequired(state));
    fallbackSlot.setIsPlaying(isSoundRequired(state) && needsFallback);
  }

  function handleSlotSettled(): void {
    updatePlayback();
    if (selectedSlot.getStatus() !== 'failed') return;
    if (fallbackSlot.getStatus() === 'failed') {
      showNotice(stores.notices, NO_SOUND_NOTICE);
      cancelReloadTimer?.();
      cancelReloadTimer = clock.startTimeout(reloadFailedSounds, RELOAD_DELAY_MS);
    } else {
      const settings = getSettings();
      showNotice(
        stores.notices,
        createFallbackNotice(getSelectedSoundLabel(settings), getFallbackSoundId(settings)),
      );
    }
  }

  const unsubscribe = combineSubscriptions([
    stores.settings.subscribe(({ alarms }, previous) => {
      if (hasSameSound(alarms, previous.alarms)) return;
      dismissNotice(stores.notices, SOUND_NOTICE_ID);
      if (getFallbackSoundId(alarms) !== getFallbackSoundId(previous.alarms)) loadFallbackSound();
      loadSelectedSound();
      updatePlayback();
    }),
    stores.alarms.subscribe((state, previous) => {
      updatePlayback();
      // A failure can be transient, as during a call, so each alarm or preview gets a new attempt.
      if (!isSoundRequired(previous)) reloadFailedSounds();
    }),
  ]);
  loadSelectedSound();
  loadFallbackSound();

  return {
    dispose() {
      unsubscribe();
      cancelReloadTimer?.();
      selectedSlot.unloadSound();
      fallbackSlot.unloadSound();
    },
  };
}
