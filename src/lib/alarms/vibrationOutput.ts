import type { AppServices } from '../../services/AppServices';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';

/** Vibrates while an alarm is sounding, whether or not the phone manages to play the sound. */
export function startVibrationOutput(
  { haptics }: Pick<AppServices, 'haptics'>,
  stores: Pick<AppStores, 'alarms'>,
): Controller {
  const unsubscribe = stores.alarms.subscribe(({ sound }, previous) => {
    if (sound === previous.sound) return;
    if (sound === 'playing') haptics.startAlarmVibration();
    else haptics.stopAlarmVibration();
  });
  return {
    dispose() {
      unsubscribe();
      haptics.stopAlarmVibration();
    },
  };
}
