import { randomLcg, randomNormal } from 'd3-random';

import { toRadians } from '../../utils/math';
import { isPhoneStill } from './stillness';

/** Returns 2 s of samples at 50 Hz from a phone that is tilted by `getAngleDeg`. */
function createSamples(getAngleDeg: (timeSec: number) => number) {
  return Array.from({ length: 100 }, (_, index) => {
    const angleRad = toRadians(getAngleDeg(index / 50));
    return [9.81 * Math.sin(angleRad), 9.81 * Math.cos(angleRad), 0] as const;
  });
}

it('accepts the noise of a phone accelerometer', () => {
  const getNoise = randomNormal.source(randomLcg(1))(0, 0.3);
  const measurements = Array.from({ length: 100 }, () =>
    createSamples(() => 0).map((sample) => sample.map((value) => value + getNoise())),
  );
  expect(measurements.filter(isPhoneStill)).toHaveLength(100);
});

it('accepts the few samples of a slow sensor', () => {
  expect(isPhoneStill(createSamples(() => 10).slice(0, 3))).toBe(true);
});

it('rejects a phone that sways by 5°', () => {
  expect(isPhoneStill(createSamples((timeSec) => 5 * Math.sin(2 * Math.PI * timeSec)))).toBe(false);
});

it('rejects a phone that turns at 2° per second', () => {
  expect(isPhoneStill(createSamples((timeSec) => 2 * timeSec))).toBe(false);
});
