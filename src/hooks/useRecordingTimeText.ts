import { formatDuration } from '../utils/formatters';
import { useAppStore } from './useAppStore';

/** Returns the elapsed time of the recording, or null when nothing is being recorded. */
export function useRecordingTimeText(): string | null {
  return useAppStore(
    'logging',
    ({ recording }) => recording && formatDuration(recording.elapsedMs),
  );
}
