import { createStepCounter } from './stepCounter';

it.each([4, 20, 50, 200])('counts 20 steps a second with a sample every %d ms', (intervalMs) => {
  const countDueSteps = createStepCounter();
  countDueSteps(0);
  let stepCount = 0;
  for (let timeMs = intervalMs; timeMs <= 10_000; timeMs += intervalMs) {
    stepCount += countDueSteps(timeMs / 1000);
  }
  expect(stepCount).toBe(200);
});

it('counts no step for a repeated timestamp', () => {
  expect([86_400, 86_400].map(createStepCounter())).toEqual([1, 0]);
});

it('counts a single step after a long gap', () => {
  expect([10, 3600].map(createStepCounter())).toEqual([1, 1]);
});

it('keeps counting after sensor time jumps backward', () => {
  expect([3600, 10, 10.05].map(createStepCounter())).toEqual([1, 1, 1]);
});
