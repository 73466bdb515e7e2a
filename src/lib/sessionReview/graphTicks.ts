import { formatDayAndMonth, formatTime, formatTimeWithSeconds } from '../../utils/dateFormatters';
import { formatGrade, formatNumber } from '../../utils/formatters';
import type { AngleUnit } from '../../utils/units';
import type { GraphScales } from './graphScales';

/** As fractions of the largest angle on the axis. */
const ANGLE_TICK_FRACTIONS = [-1, -0.5, 0, 0.5, 1];
/** The width of the widest time label, `hh:mm:ss`, with a margin. */
const TIME_LABEL_WIDTH = 56;
/** A centred label nearer than this to the plot's right edge would be clipped. */
const TIME_LABEL_END_MARGIN = 14;

export interface GraphTick {
  /** The y coordinate of an angle tick, or the x coordinate of a time tick. */
  coordinate: number;
  label: string;
}

export function computeAngleTicks({ angleScale }: GraphScales, unit: AngleUnit): GraphTick[] {
  const limitDeg = Math.max(...angleScale.domain());
  return ANGLE_TICK_FRACTIONS.map((fraction) => fraction * limitDeg).map((angleDeg) => ({
    coordinate: angleScale(angleDeg),
    label: unit === 'deg' ? `${formatNumber(angleDeg)}°` : formatGrade(angleDeg),
  }));
}

export function computeTimeTicks({ plot, timeScale }: GraphScales): GraphTick[] {
  const dates = timeScale
    .ticks((plot.right - plot.left) / TIME_LABEL_WIDTH)
    .filter(
      (date) =>
        date.getMilliseconds() === 0 && timeScale(date) <= plot.right - TIME_LABEL_END_MARGIN,
    );
  const hasSeconds = dates.some((date) => date.getSeconds() !== 0);

  // The count given to d3 is only a hint, so ticks whose labels would overlap are dropped here.
  const ticks: GraphTick[] = [];
  for (const date of dates) {
    const coordinate = timeScale(date);
    if (coordinate - (ticks.at(-1)?.coordinate ?? -Infinity) >= TIME_LABEL_WIDTH) {
      ticks.push({ coordinate, label: formatTimeTick(date, hasSeconds) });
    }
  }
  return ticks;
}

function formatTimeTick(date: Date, hasSeconds: boolean): string {
  const epochMs = date.getTime();
  if (hasSeconds) return formatTimeWithSeconds(epochMs);
  const isMidnight = date.getHours() === 0 && date.getMinutes() === 0;
  return isMidnight ? formatDayAndMonth(epochMs) : formatTime(epochMs);
}
