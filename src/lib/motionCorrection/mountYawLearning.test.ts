import { createEstimate } from './estimate';
import { NOMINAL_STATE } from './filterState';
import {
  advanceMountYawLearning,
  blendMountYawDeg,
  isEstimatingMountYaw,
  type MountYaw,
} from './mountYawLearning';

const LEARNING: MountYaw = { assumedDeg: 0, status: 'learning' };
const DRIVING_SPEED_MPS = 10;

function createYawEstimate(mountYawDeg: number, sigmaDeg: number) {
  return createEstimate({ ...NOMINAL_STATE, mountYawDeg }, { mountYawDeg: sigmaDeg });
}

describe('advanceMountYawLearning', () => {
  it('keeps the angle constant while parked', () => {
    const estimate = createYawEstimate(0, 0);
    advanceMountYawLearning(LEARNING, estimate, 0.3);
    expect(isEstimatingMountYaw(estimate)).toBe(false);
  });

  it('keeps the angle constant while the direction of travel is unknown', () => {
    const estimate = createEstimate({ ...NOMINAL_STATE, forwardMps: 0.5 }, { forwardMps: 1 });
    advanceMountYawLearning(LEARNING, estimate, 1.5);
    expect(isEstimatingMountYaw(estimate)).toBe(false);
  });

  it('starts estimating once the vehicle crawls', () => {
    const estimate = createYawEstimate(0, 0);
    advanceMountYawLearning(LEARNING, estimate, 0.7);
    expect(isEstimatingMountYaw(estimate)).toBe(true);
  });

  it('takes a lever arm far to the left as a sign of a mount turned to the right', () => {
    const estimate = createEstimate(
      { ...NOMINAL_STATE, leverArmForwardM: 1.7, leverArmLeftwardM: 1 },
      {},
    );
    advanceMountYawLearning(LEARNING, estimate, DRIVING_SPEED_MPS);
    expect(estimate.state.mountYawDeg).toBeLessThan(-15);
  });

  it('changes nothing while the estimate is imprecise', () => {
    const estimate = createYawEstimate(20, 2);
    const mountYaw = advanceMountYawLearning(LEARNING, estimate, DRIVING_SPEED_MPS);
    expect([mountYaw, estimate]).toEqual([LEARNING, createYawEstimate(20, 2)]);
  });

  it('learns a precise estimate that confirms the assumed angle', () => {
    const mountYaw = advanceMountYawLearning(LEARNING, createYawEstimate(2, 1), DRIVING_SPEED_MPS);
    expect(mountYaw).toEqual({ assumedDeg: 2, status: 'learned' });
  });

  it('needs another pass after a large change', () => {
    const estimate = createYawEstimate(20, 1);
    const firstPass = advanceMountYawLearning(LEARNING, estimate, DRIVING_SPEED_MPS);
    const mountYaw = advanceMountYawLearning(firstPass, estimate, DRIVING_SPEED_MPS);
    expect(mountYaw).toEqual({ assumedDeg: 20, status: 'learning' });
  });
});

describe('blendMountYawDeg', () => {
  it('stays near the assumed angle while the estimate is vague', () => {
    expect(blendMountYawDeg(createYawEstimate(18, 8), 10)).toBeCloseTo(10, 0);
  });

  it('uses an estimate that rules the assumed angle out', () => {
    expect(blendMountYawDeg(createYawEstimate(30, 2), 10)).toBeCloseTo(30);
  });
});
