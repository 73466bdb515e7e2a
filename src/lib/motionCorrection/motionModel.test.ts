import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import { DYNAMIC_STATE_NAMES, NOMINAL_STATE, STATE_NAMES } from './filterState';
import { integrateAcceleration, integrateRotation } from './motionModel';

describe('integrateRotation', () => {
  it('tips up toward the nose when the nose rises', () => {
    const state = { ...NOMINAL_STATE };
    integrateRotation(state, [0, -Math.PI / 6, 0], 1);
    expect(state.upX).toBeCloseTo(0.5);
  });

  it('turns forward velocity into rightward velocity in a left turn without grip', () => {
    const state = { ...NOMINAL_STATE, forwardMps: 10 };
    integrateRotation(state, [0, 0, Math.PI / 2], 1);
    expect(state.leftwardMps).toBeCloseTo(-10);
  });

  it('does not turn for a reading that equals the gyroscope bias', () => {
    const state = { ...NOMINAL_STATE, gyroscopeBiasX: 0.1 };
    integrateRotation(state, [0.1, 0, 0], 1);
    expect(state.upY).toBeCloseTo(0);
  });
});

describe('integrateAcceleration', () => {
  it('gains no speed from gravity', () => {
    const state = { ...NOMINAL_STATE };
    integrateAcceleration(state, [0, 0, STANDARD_GRAVITY_MPS2], 1);
    expect(state).toEqual(NOMINAL_STATE);
  });

  it('takes force along a mount that is turned left as leftward acceleration', () => {
    const state = { ...NOMINAL_STATE, mountYawDeg: 30 };
    integrateAcceleration(state, [2, 0, STANDARD_GRAVITY_MPS2], 1);
    expect(state.leftwardMps).toBeCloseTo(1);
  });

  it.each([0.5, -0.5])('closes 63% of the speed lag in one latency of %d s', (speedLatencySec) => {
    const state = { ...NOMINAL_STATE, forwardMps: 10, speedLatencySec };
    integrateAcceleration(state, [0, 0, STANDARD_GRAVITY_MPS2], 0.5);
    expect(state.laggedSpeedMps).toBeCloseTo(6.32);
  });
});

describe('DYNAMIC_STATE_NAMES', () => {
  it('lists exactly the fields that the model changes', () => {
    const state = { ...NOMINAL_STATE };
    integrateRotation(state, [0.1, 0.2, 0.3], 1);
    integrateAcceleration(state, [1, 2, 3], 1);
    const changedNames = STATE_NAMES.filter((name) => state[name] !== NOMINAL_STATE[name]);
    expect(changedNames).toEqual(DYNAMIC_STATE_NAMES);
  });
});
