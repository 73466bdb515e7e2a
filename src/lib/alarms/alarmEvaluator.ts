import type { AppServices } from '../../services/AppServices';
import type { Unsubscribe } from '../../services/types';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { AppStores } from '../runtime/appStores';
import type { Controller } from '../runtime/Controller';
import type { TiltAngles } from '../tilt/tiltState';
import {
  findDelayEndMs,
  getSoundState,
  IDLE_EPISODES,
  muteEpisode,
  updateEpisode,
} from './alarmEpisode';
import { computeAlarmLevels } from './alarmLevel';
import { INITIAL_ALARM_STATE } from './alarmState';

export interface AlarmEvaluator extends Controller {
  /** Silences each sounding episode until its angle falls below the warning limit. */
  muteAlarm: () => void;
}

/** Turns tilt readings into the levels and the sound state of the alarms store. */
export function startAlarmEvaluator(
  { clock, lifecycle }: Pick<AppServices, 'clock' | 'lifecycle'>,
  stores: Pick<AppStores, 'alarms' | 'monitoring' | 'settings' | 'tilt'>,
): AlarmEvaluator {
  let episodes = IDLE_EPISODES;
  // Still evaluated while the sensor is stalled: a missing reading is no evidence of recovery.
  let lastReading: TiltAngles | null = null;
  let scheduledDelayEndMs: number | null = null;
  let cancelDelayTimer: Unsubscribe | undefined;

  function publishState(levels = stores.alarms.getState().levels): void {
    const sound = getSoundState(episodes);
    const state = stores.alarms.getState();
    const hasSameLevels = levels.roll === state.levels.roll && levels.pitch === state.levels.pitch;
    if (sound === state.sound && hasSameLevels) return;
    stores.alarms.setState({
      levels,
      sound,
      isPreviewing: state.isPreviewing && sound !== 'playing',
    });
  }

  function evaluateAlarms(): void {
    const reading = stores.tilt.getState().reading ?? lastReading;
    if (reading === null || lifecycle.getState() === 'background') return;
    lastReading = reading;
    const { alarms: settings } = stores.settings.getState();
    const levels = computeAlarmLevels(settings, reading);
    const conditions = {
      isMonitoring: stores.monitoring.getState().isMonitoring,
      nowMs: clock.getMonotonicMs(),
      delayMs: Math.round(settings.delaySec * 1000),
    };
    episodes = {
      roll: updateEpisode(episodes.roll, levels.roll, reading.rollDeg, conditions),
      pitch: updateEpisode(episodes.pitch, levels.pitch, reading.pitchDeg, conditions),
    };
    scheduleDelayEnd(findDelayEndMs(episodes, conditions.delayMs));
    publishState(levels);
  }

  /** A timer ends the delay when no further reading arrives. A null `delayEndMs` cancels it. */
  function scheduleDelayEnd(delayEndMs: number | null): void {
    if (delayEndMs === scheduledDelayEndMs) return;
    cancelDelayTimer?.();
    scheduledDelayEndMs = delayEndMs;
    if (delayEndMs === null) return;
    cancelDelayTimer = clock.startTimeout(() => {
      // A timer can fire just before `delayEndMs`. The evaluation must then schedule another.
      scheduledDelayEndMs = null;
      evaluateAlarms();
    }, delayEndMs - clock.getMonotonicMs());
  }

  /** The vehicle moves unobserved in the background, so no reading or Mute is carried across it. */
  function resetEpisodes(): void {
    lastReading = null;
    episodes = IDLE_EPISODES;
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
      episodes = { roll: muteEpisode(episodes.roll), pitch: muteEpisode(episodes.pitch) };
      publishState();
    },
    dispose() {
      cancelDelayTimer?.();
      unsubscribe();
    },
  };
}
