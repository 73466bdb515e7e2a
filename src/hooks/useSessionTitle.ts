import type { LogSession } from '../lib/logging/logTypes';
import { formatDateAndTime } from '../utils/dateFormatters';
import { useAppRuntime } from './useAppRuntime';

/** Returns the start time by which the user knows a session. */
export function useSessionTitle({ startedAtMs }: LogSession): string {
  const { clock } = useAppRuntime().services;
  return formatDateAndTime(startedAtMs, clock.getEpochMs());
}
