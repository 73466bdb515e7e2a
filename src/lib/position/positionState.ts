import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LocationFix } from '../../services/LocationSource';
import type { PositionStatus } from './positionStatus';

export interface Elevation {
  /** Height above mean sea level. */
  elevationM: number;
  source: 'gps' | 'baro';
}

export interface Heading {
  /** Clockwise from `north`, in [0, 360). */
  headingDeg: number;
  source: 'gps' | 'magnetic';
  north: 'true' | 'magnetic';
}

export interface PositionState {
  status: PositionStatus;
  /** A new object for every fix, and null once it is stale. */
  fix: LocationFix | null;
  elevation: Elevation | null;
  heading: Heading | null;
  /** Null until the phone has answered. */
  hasBarometer: boolean | null;
  /** Null until the phone has answered. */
  hasMagnetometer: boolean | null;
  /** The magnetometer reads a field far from the Earth's strength, so it gives no heading. */
  hasMagneticInterference: boolean;
}

export const INITIAL_POSITION_STATE: PositionState = {
  status: 'starting',
  fix: null,
  elevation: null,
  heading: null,
  hasBarometer: null,
  hasMagnetometer: null,
  hasMagneticInterference: false,
};

/** Writes `value` unless it equals the stored one by shallow comparison. */
export function setPositionField<Key extends keyof PositionState>(
  store: StoreApi<PositionState>,
  key: Key,
  value: PositionState[Key],
): void {
  if (!shallow(store.getState()[key], value)) store.setState({ [key]: value });
}
