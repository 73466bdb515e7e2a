import type { StoreApi } from 'zustand/vanilla';

export interface LoggingState {
  /** Null unless a run is being recorded. `elapsedMs` is updated every second. */
  recording: { sessionId: string; elapsedMs: number } | null;
  /** Increases whenever the stored sessions change, so that screens know when to query again. */
  revision: number;
}

export const INITIAL_LOGGING_STATE: LoggingState = {
  recording: null,
  revision: 0,
};

export function incrementRevision(store: StoreApi<LoggingState>): void {
  store.setState(({ revision }) => ({ revision: revision + 1 }));
}
