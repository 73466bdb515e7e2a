export interface LoggingState {
  /** Null unless a run is being recorded. `elapsedMs` is updated every second. */
  recording: { sessionId: string; elapsedMs: number } | null;
}

export const INITIAL_LOGGING_STATE: LoggingState = { recording: null };
