import type { BackgroundLayer } from './Background';
import { BACKGROUNDS, getBackground } from './backgroundCatalog';

/** Users have these ids in their settings and backups. Never rename or remove one. */
const RELEASED_IDS = [
  'aurora',
  'contours',
  'desert',
  'dunes',
  'duskRidges',
  'forest',
  'fullSun',
  'lake',
  'night',
  'saltFlat',
  'snow',
  'tireTracks',
];

function getLayerColors({ fill, stroke }: BackgroundLayer) {
  const fillColors = typeof fill === 'object' ? fill.map(([, color]) => color) : [fill];
  return [...fillColors, stroke].filter((color) => color !== undefined);
}

describe('getBackground', () => {
  it('finds every released id', () => {
    expect(RELEASED_IDS.map((id) => getBackground(id).id)).toEqual(RELEASED_IDS);
  });

  it.each([null, 'volcano'])('falls back to contours for the id %j', (id) => {
    expect(getBackground(id).id).toBe('contours');
  });
});

describe.each(BACKGROUNDS)('the $id background', ({ createLayers, palette }) => {
  const layers = createLayers();

  it('uses exactly the colours of its palette, from which the gauge derives contrast', () => {
    expect(new Set(layers.flatMap(getLayerColors))).toEqual(new Set(Object.values(palette)));
  });

  it('has only finite path data, because the native parser throws on anything else', () => {
    for (const { path } of layers) expect(path).toMatch(/^M[MLHVCSQAZmlhvcsqa\d .,-]+$/);
  });

  it('has gradient stops in increasing order', () => {
    for (const gradient of layers
      .map(({ fill }) => fill)
      .filter((fill) => typeof fill === 'object')) {
      const positions = gradient.map(([y]) => y);
      expect(positions).toEqual([...new Set(positions)].sort((first, second) => first - second));
    }
  });
});
