import type { HeadlessApp } from '../../dev/simulator/startHeadlessApp';

/** Rolls the simulated vehicle to `rollDeg`, and advances time by `durationMs`. */
export async function holdRoll(
  app: Pick<HeadlessApp, 'advanceTime' | 'simulator'>,
  rollDeg: number,
  durationMs: number,
) {
  app.simulator.setPose({ rollDeg });
  await app.advanceTime(durationMs);
}
