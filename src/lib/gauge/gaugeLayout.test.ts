import fc from 'fast-check';

import { computeGaugeLayout } from './gaugeLayout';
import { NUMBER_WIDTH_EM } from './tiltCardLayout';

const PHONE_AREA = { width: 366, height: 700 };
const TABLET_AREA = { width: 1000, height: 1230 };
const anyArea = fc.record({
  width: fc.integer({ min: 296, max: 1400 }),
  height: fc.integer({ min: 240, max: 1400 }),
});

test('stacks the cards in portrait', () => {
  expect(computeGaugeLayout(PHONE_AREA).cardDirection).toBe('column');
});

test('puts the cards side by side in landscape', () => {
  expect(computeGaugeLayout({ width: 747, height: 316 }).cardDirection).toBe('row');
});

test.each(['dialSize', 'numberFontSize'] as const)('more than doubles %s on a tablet', (key) => {
  expect(computeGaugeLayout(TABLET_AREA).card[key]).toBeGreaterThan(
    2 * computeGaugeLayout(PHONE_AREA).card[key],
  );
});

test('fits the dial and the number into the card in any area', () => {
  fc.assert(
    fc.property(anyArea, (area) => {
      const { form, dialSize, numberFontSize, contentWidth } = computeGaugeLayout(area).card;
      const numberWidth = numberFontSize * NUMBER_WIDTH_EM;
      const usedWidth = form === 'tall' ? Math.max(dialSize, numberWidth) : dialSize + numberWidth;
      expect(usedWidth).toBeLessThanOrEqual(contentWidth + 1e-6);
    }),
  );
});

test('keeps the numbers the largest text in any area', () => {
  fc.assert(
    fc.property(anyArea, (area) => {
      const { card, strip } = computeGaugeLayout(area);
      expect(card.numberFontSize).toBeGreaterThan(1.5 * strip.valueFontSize);
    }),
  );
});
