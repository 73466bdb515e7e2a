import { useSettings } from './useSettings';

/** Returns the unit for lengths on the vehicle. It follows the unit of elevation. */
export function useShortLengthUnit(): 'cm' | 'in' {
  return useSettings(({ units }) => (units.elevation === 'm' ? 'cm' : 'in'));
}
