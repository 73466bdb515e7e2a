import type { Notice } from '../notices/notices';

/** A shorter pause, such as a dismissed system dialog, is not worth interrupting the driver for. */
const MIN_REPORTED_PAUSE_MS = 2000;

interface BackgroundPause {
  durationMs: number;
  wasRecording: boolean;
}

/** Formats as "45 s", "2 min 5 s" or "1 h 12 min". */
function formatPauseDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [
    { count: hours, unit: 'h' },
    { count: Math.floor(totalSeconds / 60) % 60, unit: 'min' },
    { count: hours > 0 ? 0 : totalSeconds % 60, unit: 's' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}

/** Returns the notice for time spent in the background, or null if it was too short to report. */
export function createPauseNotice({ durationMs, wasRecording }: BackgroundPause): Notice | null {
  if (durationMs < MIN_REPORTED_PAUSE_MS) return null;
  const durationText = formatPauseDuration(durationMs);
  const subject = wasRecording ? 'Alarms and logging' : 'Alarms';
  return {
    id: 'backgroundPause',
    tone: 'warning',
    title: `Alarms paused for ${durationText}`,
    message: `${subject} were paused for ${durationText} while Sidehill was off screen. Keep it open while you drive.`,
  };
}
