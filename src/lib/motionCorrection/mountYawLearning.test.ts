import { NOMINAL_STATE } from './filterState';
import { createEstimate } from './kalmanFilter';
import {
  blendMountYawDeg,
  getConvergedMountYawDeg,
  isEstimatingMountYaw,
  releaseMountYaw,
} from './mountYawLearning';

function createYawEstimate(mountYawDeg: number, sigmaDeg: number) {
  return createEstimate({ ...NOMINAL_STATE, mountYawDeg }, { mountYawDeg: sigmaDeg });
}

describe('releaseMountYaw', () => {
  it('keeps the angle constant while parked', () => {
    expect(isEstimatingMountYaw(releaseMountYaw(createYawEstimate(0, 0), 0.3))).toBe(false);
  });

  it('starts estimating once the vehicle moves', () => {
    expect(isEstimatingMountYaw(releaseMountYaw(createYawEstimate(0, 0), 2))).toBe(true);
  });

  it('keeps the progress of a running estimate', () => {
    const estimate = createYawEstimate(10, 3);
    expect(releaseMountYaw(estimate, 2)).toBe(estimate);
  });
});

describe('getConvergedMountYawDeg', () => {
  it('returns a precise estimate', () => {
    expect(getConvergedMountYawDeg(createYawEstimate(20, 1))).toBe(20);
  });

  it('returns null for an imprecise estimate', () => {
    expect(getConvergedMountYawDeg(createYawEstimate(20, 2))).toBeNull();
  });

  it('returns null for an angle that was never estimated', () => {
    expect(getConvergedMountYawDeg(createYawEstimate(20, 0))).toBeNull();
  });
});

describe('blendMountYawDeg', () => {
  it('stays near the stored angle while the estimate is vague', () => {
    expect(blendMountYawDeg(createYawEstimate(18, 8), 10)).toBeCloseTo(10, 0);
  });

  it('uses an estimate that rules the stored angle out', () => {
    expect(blendMountYawDeg(createYawEstimate(30, 2), 10)).toBeCloseTo(30);
  });
});
