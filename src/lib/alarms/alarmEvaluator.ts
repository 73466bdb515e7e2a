import { shallow } from 'zustand/vanilla/shallow';

import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import { getAxisAngleDeg, type TiltAngles, type TiltAxis } from '../tilt/tiltState';
import {
  findDelayEndMs,
  getSoundState,
  IDLE_EPISODE,
  muteEpisode,
  updateEpisode,
  type AlarmEpisode,
} from './alarmEpisode';
import { computeAlarmLevel } from './alarmLevel';
import { INITIAL_ALARM_STATE } from './alarmState';

export interface AlarmEvaluator extends Controller {
  /** Silences each sounding episode until its angle falls below the warning limit. */
  muteAlarm: () => void;
}

function mapAxes<Value>(getValue: (axis: TiltAxis) => Value): Record<TiltAxis, Value> {
  return { roll: getValue('roll'), pitch: getValue('pitch') };
}

/** Turns tilt readings into the levels and the sound state of the alarms store. */
export function startAlarmEvaluator(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  stores: Pick<AppStores, 'alarms' | 'monitoring' | 'settings' | 'tilt'>,
): AlarmEvaluator {
  let episodes = mapAxes<AlarmEpisode>(() => IDLE_EPISODE);
  // Still evaluated while the sensor is stalled: a missing reading is no evidence of recovery.
  let lastReading: TiltAngles | null = null;
  let cancelDelayTimer: Unsubscribe | undefined;

  function publishState(levels = stores.alarms.getState().levels): void {
    const sound = getSoundState(Object.values(episodes));
    const state = stores.alarms.getState();
    if (sound === state.sound && shallow(levels, state.levels)) return;
    stores.alarms.setState({
      levels,
      sound,
      isPreviewing: state.isPreviewing && sound !== 'playing',
    });
  }

  function evaluateAlarms(): void {
    cancelDelayTimer?.();
    const reading = stores.tilt.getState().reading ?? lastReading;
    if (reading === null || lifecycle.getState() === 'background') return;
    lastReading = reading;
    const { alarms: settings } = stores.settings.getState();
    const { isMonitoring } = stores.monitoring.getState();
    const nowMs = clock.getMonotonicMs();
    const delayMs = Math.round(settings.delaySec * 1000);

    const inputs = mapAxes((axis) => {
      const angleDeg = getAxisAngleDeg(reading, axis);
      const level = computeAlarmLevel(settings, axis, angleDeg);
      return { level, angleDeg, isMonitoring, nowMs, delayMs };
    });
    episodes = mapAxes((axis) => updateEpisode(episodes[axis], inputs[axis]));

    // The delay must also end when no further reading arrives.
    const delayEndMs = findDelayEndMs(Object.values(episodes), delayMs);
    if (delayEndMs !== null)
      cancelDelayTimer = clock.startTimeout(evaluateAlarms, delayEndMs - nowMs);
    publishState(mapAxes((axis) => inputs[axis].level));
  }

  /** The vehicle moves unobserved in the background, so no reading or Mute is carried across it. */
  function resetEpisodes(): void {
    lastReading = null;
    episodes = mapAxes(() => IDLE_EPISODE);
    publishState(INITIAL_ALARM_STATE.levels);
  }

  const unsubscribe = combineSubscriptions([
    stores.tilt.subscribe(evaluateAlarms),
    stores.settings.subscribe(evaluateAlarms),
    stores.monitoring.subscribe(evaluateAlarms),
    lifecycle.subscribe((state) => {
      if (state === 'background') resetEpisodes();
    }),
  ]);

  return {
    muteAlarm() {
      episodes = mapAxes((axis) => muteEpisode(episodes[axis]));
      publishState();
    },
    dispose() {
      cancelDelayTimer?.();
      unsubscribe();
    },
  };
}
