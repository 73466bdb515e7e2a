import type { AppServices } from '../../services/AppServices';
import type { AppStores } from '../runtime/appStores';
import { startAlarmEvaluator, type AlarmEvaluator } from './alarmEvaluator';
import { createCustomSoundActions, type CustomSoundActions } from './customSound';
import { startLevelAnnouncer } from './levelAnnouncer';
import { startSoundOutput } from './soundOutput';
import { startVibrationOutput } from './vibrationOutput';

export interface AlarmController extends AlarmEvaluator, CustomSoundActions {
  /** Loops the selected sound. A sounding alarm refuses the preview, and a new one ends it. */
  startPreview: () => void;
  /** Never stops an alarm. */
  stopPreview: () => void;
}

export function startAlarmController(
  services: Pick<
    AppServices,
    'alarmPlayer' | 'clock' | 'fileExchange' | 'fileStorage' | 'haptics' | 'lifecycle' | 'system'
  >,
  stores: Pick<AppStores, 'alarms' | 'monitoring' | 'notices' | 'settings' | 'tilt'>,
): AlarmController {
  function startPreview(): void {
    stores.alarms.setState(({ sound }) => ({ isPreviewing: sound !== 'playing' }));
  }

  function stopPreview(): void {
    stores.alarms.setState({ isPreviewing: false });
  }

  const evaluator = startAlarmEvaluator(services, stores);
  const subControllers = [
    evaluator,
    startVibrationOutput(services, stores),
    startSoundOutput(services, stores),
    startLevelAnnouncer(services, stores, 'roll'),
    startLevelAnnouncer(services, stores, 'pitch'),
  ];
  const unsubscribeLifecycle = services.lifecycle.subscribe((state) => {
    if (state === 'background') stopPreview();
  });

  return {
    ...createCustomSoundActions(services, stores),
    muteAlarm: evaluator.muteAlarm,
    startPreview,
    stopPreview,
    dispose() {
      unsubscribeLifecycle();
      for (const controller of subControllers) controller.dispose();
    },
  };
}
