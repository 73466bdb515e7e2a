import type { LocationFix, LocationPermission } from '../../services/LocationSource';
import { isGoodFix } from './fixAccuracy';

const SIGNAL_STATUSES = ['searching', 'weakFix', 'goodFix', 'fixLost'] as const;
const ACCESS_RESTRICTIONS = ['notAsked', 'denied', 'approximate', 'servicesOff'] as const;

/** The state of the receiver while the app is allowed to use it. */
export type SignalStatus = (typeof SIGNAL_STATUSES)[number];

/** A reason, which only the user can remove, why the app may not use the receiver. */
export type AccessRestriction = (typeof ACCESS_RESTRICTIONS)[number];

export type LocationAccess = 'starting' | AccessRestriction | 'granted';

export type PositionStatus = 'starting' | AccessRestriction | SignalStatus;

export function computeLocationAccess(
  permission: LocationPermission,
  areServicesEnabled: boolean,
): LocationAccess {
  if (permission === 'notAsked') return permission;
  // Checked before `denied`, which iOS reports for every app while location services are off.
  if (!areServicesEnabled) return 'servicesOff';
  return permission === 'precise' ? 'granted' : permission;
}

export function computeSignalStatus(fix: LocationFix | null, hadFix: boolean): SignalStatus {
  if (fix === null) return hadFix ? 'fixLost' : 'searching';
  return isGoodFix(fix) ? 'goodFix' : 'weakFix';
}

export function isSignalStatus(status: PositionStatus): status is SignalStatus {
  return SIGNAL_STATUSES.some((signalStatus) => signalStatus === status);
}

export function isAccessRestriction(status: PositionStatus): status is AccessRestriction {
  return ACCESS_RESTRICTIONS.some((restriction) => restriction === status);
}

export function isPermissionMissing(status: PositionStatus): boolean {
  return status === 'notAsked' || status === 'denied';
}
