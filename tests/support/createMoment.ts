import type { Moment } from '../../src/lib/sessionReview/moments';

/** Creates a level moment without a position, unless `fields` says otherwise. */
export function createMoment(timeMs: number, fields: Partial<Moment> = {}): Moment {
  return { timeMs, rollDeg: 0, pitchDeg: 0, lat: null, lon: null, ...fields };
}
