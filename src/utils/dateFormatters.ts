import { padTwoDigits } from './formatters';

// Hermes delegates Intl to the operating system, whose punctuation and abbreviations vary by version.
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Formats the local time as `hh:mm`. */
export function formatTime(epochMs: number): string {
  const date = new Date(epochMs);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Formats the local time as `hh:mm:ss`. */
export function formatTimeWithSeconds(epochMs: number): string {
  return `${formatTime(epochMs)}:${padTwoDigits(new Date(epochMs).getSeconds())}`;
}

/** Formats the local date as "9 Jan". */
export function formatDayAndMonth(epochMs: number): string {
  const date = new Date(epochMs);
  return [date.getDate(), MONTH_NAMES[date.getMonth()]].join(' ');
}

/** Formats as "Sat 9 Jan, 10:42" in the year of `nowEpochMs`, or else as "9 Jan 2027, 10:42". */
export function formatDateAndTime(epochMs: number, nowEpochMs: number): string {
  const date = new Date(epochMs);
  const dateParts =
    date.getFullYear() === new Date(nowEpochMs).getFullYear()
      ? [WEEKDAY_NAMES[date.getDay()], formatDayAndMonth(epochMs)]
      : [formatDayAndMonth(epochMs), date.getFullYear()];
  return `${dateParts.join(' ')}, ${formatTime(epochMs)}`;
}
