import { compareEpisodeSeverity, computeLogTotals, computeMaxMagnitudeDeg } from './sessionSummary';

describe('computeMaxMagnitudeDeg', () => {
  const extremes = { maxRollDeg: 12, minRollDeg: -31, maxPitchDeg: null, minPitchDeg: null };

  it('returns a negative extreme as a magnitude', () => {
    expect(computeMaxMagnitudeDeg(extremes, 'roll')).toBe(31);
  });

  it('returns null for an axis without readings', () => {
    expect(computeMaxMagnitudeDeg(extremes, 'pitch')).toBeNull();
  });
});

describe('computeLogTotals', () => {
  const createSession = (distanceM: number | null) => ({
    startedAtMs: 1000,
    endedAtMs: 3000,
    distanceM,
  });

  it('adds every duration and every known distance', () => {
    expect(computeLogTotals([100, null, 50].map(createSession))).toEqual({
      durationMs: 6000,
      distanceM: 150,
    });
  });

  it('has no distance if no session has one', () => {
    expect(computeLogTotals([createSession(null)]).distanceM).toBeNull();
  });
});

describe('compareEpisodeSeverity', () => {
  it('orders by level, then by the magnitude of the peak on its own axis', () => {
    const danger = { level: 'danger', axis: 'roll', rollDeg: 26, pitchDeg: 0 } as const;
    const largeWarning = { level: 'warning', axis: 'pitch', rollDeg: 0, pitchDeg: -28 } as const;
    const smallWarning = { level: 'warning', axis: 'roll', rollDeg: 21, pitchDeg: 29 } as const;

    expect([smallWarning, largeWarning, danger].sort(compareEpisodeSeverity)).toEqual([
      danger,
      largeWarning,
      smallWarning,
    ]);
  });
});
