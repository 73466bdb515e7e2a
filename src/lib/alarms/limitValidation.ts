import { alarmConfigSchema, MAX_LIMIT_DEG, MIN_LIMIT_DEG, type AlarmLimits } from './alarmSettings';

export interface LimitError {
  field: keyof AlarmLimits;
  message: string;
}

export const LIMIT_LABELS: Record<keyof AlarmLimits, string> = {
  warningDeg: 'Warning',
  dangerDeg: 'Danger',
};

export function createRangeError(field: keyof AlarmLimits): LimitError {
  return {
    field,
    message: `${LIMIT_LABELS[field]} must be a number from ${MIN_LIMIT_DEG}° to ${MAX_LIMIT_DEG}°.`,
  };
}

/** Returns the first reason why `limits` cannot be saved, or null if they are valid. */
export function findLimitError(limits: AlarmLimits): LimitError | null {
  const issue = alarmConfigSchema.safeParse(limits).error?.issues[0];
  if (issue === undefined) return null;
  const [field] = issue.path;
  if (field === 'warningDeg' || field === 'dangerDeg') return createRangeError(field);
  return {
    field: 'dangerDeg',
    message: `Danger must be higher than warning (${limits.warningDeg}°).`,
  };
}
