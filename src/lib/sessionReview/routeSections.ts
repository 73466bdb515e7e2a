import { computeAlarmLevel } from '../alarms/alarmLevel';
import { ALARM_AXES, type AlarmSettings } from '../alarms/alarmSettings';
import type { AlarmLevel } from '../alarms/alarmState';
import type { TiltAngles } from '../tilt/tiltState';

/** Consecutive route points of one colour. Adjacent sections share their boundary point. */
interface RouteSection<Point> {
  level: AlarmLevel;
  points: Point[];
}

function enableAllAlarms(settings: AlarmSettings): AlarmSettings {
  const axes = { ...settings.axes };
  for (const axis of ALARM_AXES) axes[axis] = { ...axes[axis], enabled: true };
  return { ...settings, rollEnabled: true, pitchEnabled: true, axes };
}

function getHigherLevel(first: AlarmLevel, second: AlarmLevel): AlarmLevel {
  return first === 'danger' || second === 'ok' ? first : second;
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
  let previous: { point: Point; level: AlarmLevel } | undefined;
  for (const point of segment) {
    const level = getHigherLevel(
      computeAlarmLevel(settings, 'roll', point.rollDeg),
      computeAlarmLevel(settings, 'pitch', point.pitchDeg),
    );
    if (segment.length === 1) return [{ level, points: [point] }];
    if (previous) {
      const lineLevel = getHigherLevel(previous.level, level);
      const section = sections.at(-1);
      if (section?.level === lineLevel) section.points.push(point);
      else sections.push({ level: lineLevel, points: [previous.point, point] });
    }
    previous = { point, level };
  }
  return sections;
}

/** Returns, for each gap between segments, the last point before it and the first point after it. */
export function listSegmentGaps<Point>(segments: readonly Point[][]): Point[][] {
  return segments
    .slice(1)
    .map((segment, index) => [...(segments[index] ?? []).slice(-1), ...segment.slice(0, 1)]);
}
