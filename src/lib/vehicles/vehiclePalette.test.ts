import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import fc from 'fast-check';

import { createVehiclePalette } from './vehiclePalette';

extend([a11yPlugin]);

/** WCAG's minimum contrast for graphics. */
const MIN_CONTRAST = 3;

const anyChannel = fc.integer({ min: 0, max: 255 });
const anyColor = fc
  .record({ r: anyChannel, g: anyChannel, b: anyChannel })
  .map((rgb) => colord({ ...rgb }).toHex());

describe('createVehiclePalette', () => {
  it('paints the body in the chosen colour', () => {
    expect(createVehiclePalette('#D9824A').body).toBe('#d9824a');
  });

  it('lifts a pure black body to charcoal', () => {
    expect(createVehiclePalette('#000000').body).toBe('#2b2b2b');
  });

  it.each(['#0B0D0D', '#F6F4EE'])(
    'makes any body or its outline contrast with a %s dial',
    (dialColor) => {
      const property = fc.property(anyColor, (bodyColor) => {
        const { body, bodyEdge } = createVehiclePalette(bodyColor);
        const dial = colord(dialColor);

        expect(Math.max(dial.contrast(body), dial.contrast(bodyEdge))).toBeGreaterThanOrEqual(
          MIN_CONTRAST,
        );
      });

      fc.assert(property, { numRuns: 1000, examples: [['#000000'], ['#ffffff']] });
    },
  );

  it('gives a black body windows that are lighter than the body', () => {
    const { body, glass } = createVehiclePalette('#000000');

    expect(colord(glass).brightness()).toBeGreaterThan(colord(body).brightness());
  });

  it('gives a white body a decal that contrasts with it', () => {
    const { body, decal } = createVehiclePalette('#ffffff');

    expect(colord(decal).contrast(body)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
