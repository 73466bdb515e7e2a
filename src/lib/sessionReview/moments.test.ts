import { createMoment } from '../../../tests/support/createMoment';
import type { LogEpisode } from '../logging/logTypes';
import { findAdjacentMoment, findSteepestMoment, listMoments, snapToMoment } from './moments';

describe('listMoments', () => {
  it('places the peak of an episode between the samples around it', () => {
    const graphSegments = [
      [{ ...createMoment(0), index: 0 }],
      [{ ...createMoment(60_000), index: 1 }],
    ];
    const episode: LogEpisode = {
      ...createMoment(0, { rollDeg: 31 }),
      id: 7,
      axis: 'roll',
      level: 'danger',
      startedAtMs: 19_000,
      peakAtMs: 20_000,
      endedAtMs: 21_000,
      elevationM: null,
    };

    expect(listMoments({ graphSegments, episodes: [episode] })).toMatchObject([
      { timeMs: 0 },
      { timeMs: 20_000, rollDeg: 31, episodeId: 7 },
      { timeMs: 60_000 },
    ]);
  });
});

describe('findSteepestMoment', () => {
  it('compares magnitudes across both axes', () => {
    const moments = [createMoment(0, { rollDeg: 20 }), createMoment(1, { pitchDeg: -21 })];

    expect(findSteepestMoment(moments)).toBe(moments[1]);
  });

  it('returns undefined for no moments', () => {
    expect(findSteepestMoment([])).toBeUndefined();
  });
});

describe('snapToMoment', () => {
  const moments = [createMoment(0), createMoment(1000, { rollDeg: 30 }), createMoment(9000)];

  it('prefers a peak within toleranceMs to a nearer moment', () => {
    expect(snapToMoment(moments, 0, 1000)).toBe(moments[1]);
  });

  it('returns the nearest moment inside a gap', () => {
    expect(snapToMoment(moments, 6000, 1000)).toBe(moments[2]);
  });

  it('returns the first moment for a time before the session', () => {
    expect(snapToMoment(moments, -5000, 1000)).toBe(moments[0]);
  });
});

describe('findAdjacentMoment', () => {
  const createMoments = (length: number) =>
    Array.from({ length }, (_, timeMs) => createMoment(timeMs));

  it.each([
    ['earlier', 4],
    ['later', 6],
  ] as const)('steps one moment %s in a short session', (direction, expectedTimeMs) => {
    expect(findAdjacentMoment(createMoments(10), 5, direction)?.timeMs).toBe(expectedTimeMs);
  });

  it('steps over a fiftieth of a long session', () => {
    expect(findAdjacentMoment(createMoments(2000), 0, 'later')?.timeMs).toBe(40);
  });

  it('stops at the last moment', () => {
    expect(findAdjacentMoment(createMoments(2000), 1990, 'later')?.timeMs).toBe(1999);
  });
});
