import {
  formatDateAndTime,
  formatDayAndMonth,
  formatTime,
  formatTimeWithSeconds,
} from './dateFormatters';

// Without a zone suffix, these timestamps are parsed as local time.
const MORNING_EPOCH_MS = Date.parse('2027-01-09T08:04:05');

describe('date formatters', () => {
  it('pads hours and minutes to two digits', () => {
    expect(formatTime(MORNING_EPOCH_MS)).toBe('08:04');
  });

  it('formats the first second of a day with hour 00', () => {
    expect(formatTimeWithSeconds(Date.parse('2027-01-09T00:00:01'))).toBe('00:00:01');
  });

  it('puts the day before the month', () => {
    expect(formatDayAndMonth(Date.parse('2026-12-31T23:59:59'))).toBe('31 Dec');
  });

  it('omits the current year', () => {
    expect(formatDateAndTime(MORNING_EPOCH_MS, MORNING_EPOCH_MS)).toBe('Sat 9 Jan, 08:04');
  });

  it('shows any other year instead of the weekday', () => {
    const nowEpochMs = Date.parse('2028-01-01T00:00:00');

    expect(formatDateAndTime(MORNING_EPOCH_MS, nowEpochMs)).toBe('9 Jan 2027, 08:04');
  });
});
