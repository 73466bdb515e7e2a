import { computeMinVisibleTurnDeg } from './dialGeometry';

test.each([
  [200, 0.64],
  [500, 0.25],
])('on a dial of %d points, a turn of %d° moves a pointer by one point', (dialSize, turnDeg) => {
  expect(computeMinVisibleTurnDeg(dialSize)).toBeCloseTo(turnDeg, 2);
});
