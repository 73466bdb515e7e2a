import {
  createBodyState,
  measurePeakErrorDeg,
  recordMotion,
  replaceSpeeds,
} from '../../../tests/support/phoneMotion';

describe('a vehicle parked on a slope', () => {
  it('drifts under 0.2° in an hour, half of it without GPS', () => {
    const parkedBody = createBodyState({ pitchDeg: 8, rollDeg: -12 });
    const samples = replaceSpeeds(
      recordMotion(() => parkedBody, 3600),
      null,
      1800,
    );
    expect(measurePeakErrorDeg(samples, 60)).toBeLessThan(0.2);
  });
});
