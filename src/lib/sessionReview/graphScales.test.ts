import fc from 'fast-check';

import { createMoment } from '../../../tests/support/createMoment';
import { computeGraphPoint, createGraphScales, findMomentAtX } from './graphScales';

const SIZE = { width: 340, height: 180 };
const HOUR_MS = 3_600_000;
const ONE_HOUR_SESSION = { startedAtMs: 0, endedAtMs: HOUR_MS };

describe('createGraphScales', () => {
  it('keeps every moment inside the plot area, also one after endedAtMs', () => {
    const angles = fc.double({ min: -180, max: 180, noNaN: true });
    fc.assert(
      fc.property(fc.nat(2 * HOUR_MS), angles, (timeMs, rollDeg) => {
        const moment = createMoment(timeMs, { rollDeg });
        const scales = createGraphScales(ONE_HOUR_SESSION, [moment], SIZE);
        const [x, y] = computeGraphPoint(scales, moment, 'roll');
        const { left, right, top, bottom } = scales.plot;

        expect(Math.min(x - left, right - x, y - top, bottom - y)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('spans at least ±10° on level ground', () => {
    const { angleScale } = createGraphScales(
      ONE_HOUR_SESSION,
      [createMoment(0, { rollDeg: 0.1 })],
      SIZE,
    );

    expect(angleScale.domain()).toEqual([-10, 10]);
  });

  it('centers the only sample of a session without duration', () => {
    const { timeScale, plot } = createGraphScales(
      { startedAtMs: 0, endedAtMs: 0 },
      [createMoment(0)],
      SIZE,
    );

    expect(timeScale(0)).toBe((plot.left + plot.right) / 2);
  });
});

describe('findMomentAtX', () => {
  it('selects a one-sample peak from one point beside it', () => {
    const moments = Array.from({ length: 1800 }, (_, index) =>
      createMoment(2000 * index, { rollDeg: index === 900 ? 30 : 1 }),
    );
    const scales = createGraphScales(ONE_HOUR_SESSION, moments, SIZE);

    expect(findMomentAtX(scales, moments, scales.timeScale(HOUR_MS / 2) + 1)).toBe(moments[900]);
  });
});
