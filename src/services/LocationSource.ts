import type { Unsubscribe } from './types';

/** An older fix no longer says where the vehicle is. */
export const MAX_FIX_AGE_MS = 5000;

export type LocationPermission = 'notAsked' | 'denied' | 'approximate' | 'precise';

/** A value that the receiver does not know is null, never 0. */
export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  /** Height above mean sea level. */
  altitudeM: number | null;
  /** Unsigned speed over ground. */
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  bearingDeg: number | null;
}

export interface LocationSource {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  checkServicesEnabled: () => Promise<boolean>;
  /** Opens the system settings as near to the switch for location services as the OS allows. */
  openServicesSettings: () => void;
  /** After `onError` the stream has ended, and the caller subscribes again. */
  subscribe: (onFix: (fix: LocationFix) => void, onError: () => void) => Unsubscribe;
}
