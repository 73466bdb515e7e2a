import { blendColors } from './blendColors';

describe('blendColors', () => {
  it.each([
    [0, '#204060'],
    [0.25, '#483848'],
    [1, '#c02000'],
  ])('interpolates each sRGB channel at opacity %d', (opacity, expectedColor) => {
    expect(blendColors('#204060', '#C02000', opacity)).toBe(expectedColor);
  });
});
