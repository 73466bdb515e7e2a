import type { LocationFix } from '../../services/LocationSource';

export interface PositionState {
  status:
    | 'starting'
    | 'notAsked'
    | 'denied'
    | 'approximate'
    | 'servicesOff'
    | 'searching'
    | 'weakFix'
    | 'goodFix'
    | 'fixLost';
  /** A new object for every fix, and null once it is stale. */
  fix: LocationFix | null;
  elevation: { elevationM: number; source: 'gps' | 'baro' } | null;
  heading: { headingDeg: number; source: 'gps' | 'magnetic'; north: 'true' | 'magnetic' } | null;
}

export const INITIAL_POSITION_STATE: PositionState = {
  status: 'starting',
  fix: null,
  elevation: null,
  heading: null,
};
