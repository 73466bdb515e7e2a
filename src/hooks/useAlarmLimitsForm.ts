import { useState } from 'react';

import { LIMIT_DECIMAL_COUNT } from '../lib/alarms/alarmLevel';
import type { AlarmAxis, AlarmLimits, AlarmSettings } from '../lib/alarms/alarmSettings';
import { updateAlarmConfig } from '../lib/alarms/alarmSettingsUpdates';
import { applyLimitPreset, type LimitPreset } from '../lib/alarms/limitPresets';
import { createRangeError, findLimitError, type LimitError } from '../lib/alarms/limitValidation';
import { roundToDecimals } from '../utils/math';
import { useAlarmSetting } from './useAlarmSetting';
import { useAppRuntime } from './useAppRuntime';

/** Invalid limits stay on screen, so that changing the other limit can make the pair valid. */
interface LimitDraft {
  limits: AlarmLimits;
  error: LimitError;
}

export interface AlarmLimitsForm {
  savedConfigs: AlarmSettings['axes'];
  drafts: Partial<Record<AlarmAxis, LimitDraft>>;
  /** Saves the pair of limits if it is valid. A null `limitDeg` is text that is not a number. */
  changeLimit: (alarmAxis: AlarmAxis, field: keyof AlarmLimits, limitDeg: number | null) => void;
  setIsEnabled: (alarmAxis: AlarmAxis, isEnabled: boolean) => void;
  applyPreset: (preset: LimitPreset) => void;
}

export function useAlarmLimitsForm(): AlarmLimitsForm {
  const { services, stores } = useAppRuntime();
  const [savedConfigs, saveConfigs] = useAlarmSetting('axes');
  const [drafts, setDrafts] = useState<AlarmLimitsForm['drafts']>({});

  function setDraft(alarmAxis: AlarmAxis, draft: LimitDraft | undefined): void {
    setDrafts((currentDrafts) => ({ ...currentDrafts, [alarmAxis]: draft }));
  }

  return {
    savedConfigs,
    drafts,
    changeLimit(alarmAxis, field, limitDeg) {
      const { warningDeg, dangerDeg } = drafts[alarmAxis]?.limits ?? savedConfigs[alarmAxis];
      const limits = { warningDeg, dangerDeg };
      if (limitDeg !== null) limits[field] = roundToDecimals(limitDeg, LIMIT_DECIMAL_COUNT);

      const error = limitDeg === null ? createRangeError(field) : findLimitError(limits);
      if (error === null) {
        setDraft(alarmAxis, undefined);
        updateAlarmConfig(stores.settings, alarmAxis, limits);
      } else {
        setDraft(alarmAxis, { limits, error });
        services.haptics.playFeedback('error');
      }
    },
    setIsEnabled: (alarmAxis, isEnabled) =>
      updateAlarmConfig(stores.settings, alarmAxis, { enabled: isEnabled }),
    applyPreset(preset) {
      setDrafts({});
      saveConfigs(applyLimitPreset(savedConfigs, preset));
    },
  };
}
