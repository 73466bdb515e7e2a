import fc from 'fast-check';

import { createMoment } from '../../../tests/support/createMoment';
import { createGraphScales } from './graphScales';
import { computeAngleTicks, computeTimeTicks, type GraphTick } from './graphTicks';

const MINUTE_MS = 60_000;
const START_EPOCH_MS = Date.parse('2027-01-09T10:42:00.300');

function createScales({ durationMs = MINUTE_MS, rollDeg = 0, width = 340 }) {
  const session = { startedAtMs: START_EPOCH_MS, endedAtMs: START_EPOCH_MS + durationMs };
  return createGraphScales(session, [createMoment(START_EPOCH_MS, { rollDeg })], {
    width,
    height: 180,
  });
}

function joinLabels(ticks: GraphTick[]) {
  return ticks.map(({ label }) => label).join(' | ');
}

describe('computeAngleTicks', () => {
  it('labels round angles on both sides of zero', () => {
    expect(joinLabels(computeAngleTicks(createScales({ rollDeg: 38 }), 'deg'))).toBe(
      '−40° | −20° | 0° | 20° | 40°',
    );
  });

  it('labels grades when the angle unit is percent', () => {
    expect(joinLabels(computeAngleTicks(createScales({ rollDeg: 38 }), 'percent'))).toBe(
      '−84% | −36% | 0% | 36% | 84%',
    );
  });
});

describe('computeTimeTicks', () => {
  it('shows seconds in a short session', () => {
    expect(joinLabels(computeTimeTicks(createScales({ durationMs: 12_000 })))).toBe(
      '10:42:05 | 10:42:10',
    );
  });

  it('omits seconds in a long session', () => {
    expect(joinLabels(computeTimeTicks(createScales({ durationMs: 55 * MINUTE_MS })))).toBe(
      '10:45 | 11:00 | 11:15 | 11:30',
    );
  });

  it('labels midnight with the new date', () => {
    expect(joinLabels(computeTimeTicks(createScales({ durationMs: 24 * 60 * MINUTE_MS })))).toBe(
      '12:00 | 18:00 | 10 Jan | 06:00',
    );
  });

  it('gives at least one tick and no overlapping labels for any duration and width', () => {
    const durationExponents = fc.integer({ min: 0, max: 900 });
    fc.assert(
      fc.property(durationExponents, fc.integer({ min: 260, max: 1060 }), (exponent, width) => {
        const ticks = computeTimeTicks(createScales({ durationMs: 10 ** (exponent / 100), width }));
        const spacings = ticks
          .slice(1)
          .map((tick, index) => tick.coordinate - ticks[index].coordinate);

        expect(ticks).not.toHaveLength(0);
        expect(Math.min(...spacings)).toBeGreaterThanOrEqual(50);
      }),
    );
  });
});
