import { computeAlarmLevel } from '../alarms/alarmLevel';
import { ALARM_AXES, type AlarmSettings } from '../alarms/alarmSettings';
import type { AlarmLevel } from '../alarms/alarmState';
import type { TiltAngles } from '../tilt/tiltState';

/** Consecutive route points of one colour. Adjacent sections share their boundary point. */
export interface RouteSection<Point> {
  level: AlarmLevel;
  points: Point[];
}

function enableAllAlarms(settings: AlarmSettings): AlarmSettings {
  const axes = { ...settings.axes };
  for (const axis of ALARM_AXES) axes[axis] = { ...axes[axis], enabled: true };
  return { ...settings, rollEnabled: true, pitchEnabled: true, axes };
}

function computeHighestLevel(settings: AlarmSettings, points: readonly TiltAngles[]): AlarmLevel {
  const levels = points.flatMap(({ rollDeg, pitchDeg }) => [
    computeAlarmLevel(settings, 'roll', rollDeg),
    computeAlarmLevel(settings, 'pitch', pitchDeg),
  ]);
  if (levels.includes('danger')) return 'danger';
  return levels.includes('warning') ? 'warning' : 'ok';
}

/**
 * Splits `segment` wherever its level changes. The line between two points takes the higher of
 * their levels. Limits apply even if their alarm is off, so that the route always shows tilt.
 */
export function splitSegmentByLevel<Point extends TiltAngles>(
  segment: readonly Point[],
  alarmSettings: AlarmSettings,
): RouteSection<Point>[] {
  const settings = enableAllAlarms(alarmSettings);
  const sections: RouteSection<Point>[] = [];
  for (const [index, point] of segment.entries()) {
    // The first point starts the first line, unless it is the only point.
    if (index === 0 && segment.length > 1) continue;
    const points = segment.slice(Math.max(0, index - 1), index + 1);
    const level = computeHighestLevel(settings, points);
    const section = sections.at(-1);
    if (section?.level === level) section.points.push(point);
    else sections.push({ level, points });
  }
  return sections;
}

/** Returns, for each gap between segments, the last point before it and the first point after it. */
export function listSegmentGaps<Point>(segments: readonly Point[][]): Point[][] {
  return segments
    .slice(1)
    .map((segment, index) => [...(segments[index] ?? []).slice(-1), ...segment.slice(0, 1)]);
}
