import type { StoreApi } from 'zustand/vanilla';

export interface LoggingState {
  /** After `failed`, every operation on the log tries to open the database again. */
  databaseStatus: 'opening' | 'ready' | 'failed';
  /** Null unless a run is being recorded. `elapsedMs` is updated every second. */
  recording: { sessionId: string; elapsedMs: number } | null;
  /** Increases whenever the stored sessions change, so that screens know when to query again. */
  revision: number;
}

export const INITIAL_LOGGING_STATE: LoggingState = {
  databaseStatus: 'opening',
  recording: null,
  revision: 0,
};

export function incrementRevision(store: StoreApi<LoggingState>): void {
  store.setState(({ revision }) => ({ revision: revision + 1 }));
}
