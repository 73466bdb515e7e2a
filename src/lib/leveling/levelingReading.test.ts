import { updateLevelingReading } from './levelingReading';

describe('updateLevelingReading', () => {
  it.each([
    [0.5, 0, true],
    [0, -0.6, false],
    [-0.3, 0.4, true],
    [0.4, 0.4, false],
  ])('maps %s° nose up and %s° left down to isLevel %s', (noseUpDeg, leftDownDeg, isLevel) => {
    expect(updateLevelingReading(null, { noseUpDeg, leftDownDeg }).isLevel).toBe(isLevel);
  });

  it('holds its value when the slope just crosses a rounding boundary', () => {
    const reading = updateLevelingReading(null, { noseUpDeg: 0.54, leftDownDeg: 0 });
    expect(updateLevelingReading(reading, { noseUpDeg: 0.56, leftDownDeg: 0 })).toBe(reading);
  });

  it('follows a change of 0.1°', () => {
    const reading = updateLevelingReading(null, { noseUpDeg: 0.5, leftDownDeg: 0 });
    expect(updateLevelingReading(reading, { noseUpDeg: 0.6, leftDownDeg: 0 }).noseUpDeg).toBe(0.6);
  });
});
