import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import { NOMINAL_STATE } from './filterState';
import { integrateAcceleration, integrateRotation } from './motionModel';

describe('integrateRotation', () => {
  it('tips up toward the nose when the nose rises', () => {
    expect(integrateRotation(NOMINAL_STATE, [0, -Math.PI / 6, 0], 1).upX).toBeCloseTo(0.5);
  });

  it('turns forward velocity into rightward velocity in a left turn without grip', () => {
    const state = integrateRotation({ ...NOMINAL_STATE, forwardMps: 10 }, [0, 0, Math.PI / 2], 1);
    expect(state.leftwardMps).toBeCloseTo(-10);
  });

  it('does not turn for a reading that equals the gyroscope bias', () => {
    const state = { ...NOMINAL_STATE, gyroscopeBiasX: 0.1 };
    expect(integrateRotation(state, [0.1, 0, 0], 1).upY).toBeCloseTo(0);
  });
});

describe('integrateAcceleration', () => {
  it('gains no speed from gravity', () => {
    expect(integrateAcceleration(NOMINAL_STATE, [0, 0, STANDARD_GRAVITY_MPS2], 1)).toEqual(
      NOMINAL_STATE,
    );
  });

  it('takes force along a mount that is turned left as leftward acceleration', () => {
    const state = { ...NOMINAL_STATE, mountYawDeg: 30 };
    expect(integrateAcceleration(state, [2, 0, STANDARD_GRAVITY_MPS2], 1).leftwardMps).toBeCloseTo(
      1,
    );
  });

  it.each([0.5, -0.5])('closes 63% of the speed lag in one latency of %d s', (speedLatencySec) => {
    const state = { ...NOMINAL_STATE, forwardMps: 10, speedLatencySec };
    const { laggedSpeedMps } = integrateAcceleration(state, [0, 0, STANDARD_GRAVITY_MPS2], 0.5);
    expect(laggedSpeedMps).toBeCloseTo(6.32);
  });
});
