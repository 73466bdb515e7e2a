import { computeBackdropColors, PHOTO_COLORS } from './backdropColors';

describe('computeBackdropColors', () => {
  it('orders colours by luminance, not by channel values', () => {
    expect(computeBackdropColors(['#606060', '#0000FF', '#00A000'], null)).toEqual({
      lightest: '#00A000',
      darkest: '#0000FF',
    });
  });

  it('distinguishes colours that are nearly black', () => {
    expect(computeBackdropColors(['#080808', '#000000'], null)).toEqual({
      lightest: '#080808',
      darkest: '#000000',
    });
  });

  it('tints both extremes with the splash', () => {
    expect(computeBackdropColors(PHOTO_COLORS, '#0000FF')).toEqual({
      lightest: '#a6a6ff',
      darkest: '#000059',
    });
  });
});
