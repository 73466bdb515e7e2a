import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { TiltAxis } from '../tilt/tiltState';
import type { AlarmLevel } from './alarmState';

/** A lower level must last this long, so that an angle jittering at a limit is announced once. */
const RECOVERY_DEBOUNCE_MS = 1500;

const LEVEL_SEVERITIES: Record<AlarmLevel, number> = { ok: 0, warning: 1, danger: 2 };

const LEVEL_MESSAGES: Record<TiltAxis, Record<AlarmLevel, string>> = {
  roll: { ok: 'Roll back within limits', warning: 'Roll warning', danger: 'Roll danger' },
  pitch: { ok: 'Pitch back within limits', warning: 'Pitch warning', danger: 'Pitch danger' },
};

/** Tells a screen reader about changes in the level of `axis` while tilt is monitored. */
export function startLevelAnnouncer(
  { clock, system }: Pick<AppServices, 'clock' | 'system'>,
  stores: Pick<AppStores, 'alarms' | 'monitoring'>,
  axis: TiltAxis,
): Controller {
  let announcedLevel: AlarmLevel = 'ok';
  let cancelRecoveryTimer: Unsubscribe | undefined;

  function announceLevel(level: AlarmLevel): void {
    announcedLevel = level;
    system.announceMessage(LEVEL_MESSAGES[axis][level]);
  }

  function scheduleAnnouncement(): void {
    cancelRecoveryTimer?.();
    const level = stores.alarms.getState().levels[axis];
    if (!stores.monitoring.getState().isMonitoring) {
      announcedLevel = 'ok';
    } else if (LEVEL_SEVERITIES[level] > LEVEL_SEVERITIES[announcedLevel]) {
      announceLevel(level);
    } else if (level !== announcedLevel) {
      cancelRecoveryTimer = clock.startTimeout(() => announceLevel(level), RECOVERY_DEBOUNCE_MS);
    }
  }

  const unsubscribe = combineSubscriptions([
    stores.monitoring.subscribe(scheduleAnnouncement),
    stores.alarms.subscribe(({ levels }, previous) => {
      if (levels[axis] !== previous.levels[axis]) scheduleAnnouncement();
    }),
  ]);
  return {
    dispose() {
      unsubscribe();
      cancelRecoveryTimer?.();
    },
  };
}
