import { z } from 'zod';

const COLOR_KEYS = ['vehicleColor', 'textColor', 'splashColor'];
const SHORT_HEX_COLOR_PATTERN = /^#(\w)(\w)(\w)$/;

const alarmListSchema = z.array(z.looseObject({ axis: z.string() }));

type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Turns `[{axis, …}]` into `{[axis]: {…}}`, and returns any other value as it is. */
function indexByAxis(axes: unknown): unknown {
  const { data: alarmList } = alarmListSchema.safeParse(axes);
  return alarmList ? Object.fromEntries(alarmList.map((alarm) => [alarm.axis, alarm])) : axes;
}

function normalizeAlarms(alarms: unknown): unknown {
  if (Array.isArray(alarms)) return { axes: indexByAxis(alarms) };
  return isJsonObject(alarms) ? { ...alarms, axes: indexByAxis(alarms.axes) } : alarms;
}

/** Rewrites the forms that other tools use, alarm limits as a list and `#rgb`, as the app's own. */
export function normalizeSettings(settings: JsonObject): JsonObject {
  const normalizedSettings: JsonObject = { ...settings, alarms: normalizeAlarms(settings.alarms) };
  for (const key of COLOR_KEYS) {
    const color = settings[key];
    if (typeof color !== 'string') continue;
    normalizedSettings[key] = color.replace(SHORT_HEX_COLOR_PATTERN, '#$1$1$2$2$3$3');
  }
  return normalizedSettings;
}
