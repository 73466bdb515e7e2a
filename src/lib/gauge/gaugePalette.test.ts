import { colord } from 'colord';
import fc from 'fast-check';

import { blendColors } from '../../utils/blendColors';
import { computeBackdropColors } from '../display/backdropColors';
import { computeGaugePalette } from './gaugePalette';

const anyColor = fc
  .noBias(fc.nat(0xffffff))
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const anyBackground = fc.oneof(
  fc.array(anyColor, { minLength: 1, maxLength: 3 }),
  fc.constant(['#ffffff', '#000000']),
);
const DARK_BACKDROP = { lightest: '#202826', darkest: '#0b0d0d' };

function computeVisibleFill(fill: string, backgroundColor: string) {
  return blendColors(backgroundColor, colord(fill).alpha(1).toHex(), colord(fill).alpha());
}

describe.each(['ok', 'warning', 'danger'] as const)('a card at the level %s', (level) => {
  test.each(['number', 'text', 'secondaryText'] as const)(
    'keeps its %s at 4.5:1 for any text colour and background',
    (role) => {
      fc.assert(
        fc.property(anyColor, anyBackground, (textColor, backgroundColors) => {
          const palette = computeGaugePalette(
            textColor,
            computeBackdropColors(backgroundColors, null),
          )[level];
          const contrasts = backgroundColors.map((color) =>
            colord(palette[role]).contrast(computeVisibleFill(palette.fill, color)),
          );
          expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
        }),
      );
    },
  );
});

test('keeps a readable text colour exactly as chosen', () => {
  expect(computeGaugePalette('#7fe0ff', DARK_BACKDROP).ok.number).toBe('#7fe0ff');
});

test('turns the cards light for dark text', () => {
  expect(colord(computeGaugePalette('#101010', DARK_BACKDROP).ok.fill).isLight()).toBe(true);
});

test('lets a dark background show through the cards', () => {
  expect(colord(computeGaugePalette('#f6f4ee', DARK_BACKDROP).ok.fill).alpha()).toBeLessThan(0.6);
});

test('keeps the number light in danger, even when the text is red', () => {
  expect(computeGaugePalette('#ff0000', DARK_BACKDROP).danger.number).toBe('#F6F4EE');
});

test('never puts bare text on a photo', () => {
  fc.assert(
    fc.property(anyColor, (textColor) => {
      expect(
        computeGaugePalette(textColor, { lightest: '#ffffff', darkest: '#000000' })
          .isTextReadableOnBackdrop,
      ).toBe(false);
    }),
  );
});
