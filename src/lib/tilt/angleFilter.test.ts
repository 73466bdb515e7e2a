import { advanceAngleFilter, type AngleFilterState } from './angleFilter';

const SETTINGS = { sensitivity: 6, spikeReduction: true, spikeThresholdDeg: 10 };

function filterAngles(anglesDeg: number[], settings = {}) {
  let state: AngleFilterState | null = null;
  return anglesDeg.map((angleDeg) => {
    state = advanceAngleFilter(state, angleDeg, 1, { ...SETTINGS, ...settings });
    return state;
  });
}

function getAcceptedAngles(anglesDeg: number[], settings = {}) {
  return filterAngles(anglesDeg, settings).map(({ acceptedDeg }) => acceptedDeg);
}

describe('smoothing', () => {
  it('starts at the first angle instead of rising from zero', () => {
    expect(filterAngles([28])[0].smoothedDeg).toBe(28);
  });

  it.each([
    [1, 0.05],
    [6, 0.5],
    [10, 0.86],
  ])('at sensitivity %d covers %d of a change in one step', (sensitivity, expectedFraction) => {
    expect(filterAngles([0, 1], { sensitivity })[1].smoothedDeg).toBeCloseTo(expectedFraction);
  });

  it('applies one step for each 50 ms that a slow sample covers', () => {
    const [state] = filterAngles([0]);
    expect(advanceAngleFilter(state, 8, 3, SETTINGS).smoothedDeg).toBe(7);
  });

  it('crosses ±180° without passing through level', () => {
    expect(filterAngles([178, -176])[1].smoothedDeg).toBe(-179);
  });
});

describe('spike reduction', () => {
  it('drops up to two spikes in a row', () => {
    expect(getAcceptedAngles([0, 30, 30, 1])).toEqual([0, 0, 0, 1]);
  });

  it('accepts the third spike in a row', () => {
    expect(getAcceptedAngles([0, 30, 30, 30])).toEqual([0, 0, 0, 30]);
  });

  it('counts spikes from zero again after an ordinary sample', () => {
    expect(getAcceptedAngles([0, 30, 30, 0, 30, 30])).toEqual([0, 0, 0, 0, 0, 0]);
  });

  it('accepts a change of exactly the threshold', () => {
    expect(getAcceptedAngles([0, 10])).toEqual([0, 10]);
  });

  it('delays a fast rollover only once', () => {
    expect(getAcceptedAngles([0, 12, 24, 36, 48, 60])).toEqual([0, 0, 0, 36, 48, 60]);
  });

  it('measures a change across ±180° along the shorter arc', () => {
    expect(getAcceptedAngles([178, -178])).toEqual([178, -178]);
  });

  it('drops nothing when it is switched off', () => {
    expect(getAcceptedAngles([0, 30], { spikeReduction: false })).toEqual([0, 30]);
  });
});
