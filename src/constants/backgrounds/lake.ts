import { CANVAS_SIZE, type Background, type BackgroundLayer } from './Background';
import { getRandomUnit } from './noise';
import { createPeakLayers, type PeakFills } from './peaks';
import { createSequence } from './shapes';
import { createPineRowPath } from './terrain';

const palette = {
  zenith: '#0C2140',
  horizon: '#5D93B5',
  snow: '#A9C4DA',
  rock: '#2F5580',
  haze: '#46779E',
  trees: '#0E2840',
  deepWater: '#08172C',
};

const SHORE_Y = 580;
const SHORE = { seed: 6, y: SHORE_Y - 4, amplitude: 0, wavelength: 1, roughness: 0 };
const WATER_PATH = `M0 ${SHORE_Y}H${CANVAS_SIZE}V${CANVAS_SIZE}H0Z`;
const REFLECTION_TRANSFORM = `translate(0 ${2 * SHORE_Y}) scale(1 -1)`;

const PEAK: PeakFills = {
  rock: [
    [430, palette.rock],
    [SHORE_Y, palette.haze],
  ],
  snow: palette.snow,
  shadow: palette.zenith,
};

function createSceneryLayers(): BackgroundLayer[] {
  return [
    {
      path: `M0 0H${CANVAS_SIZE}V${SHORE_Y}H0Z`,
      fill: [
        [80, palette.zenith],
        [520, palette.horizon],
      ],
    },
    ...createPeakLayers([110, 410], SHORE_Y, PEAK),
    ...createPeakLayers([930, 390], SHORE_Y, PEAK),
    ...createPeakLayers([740, 430], SHORE_Y, PEAK),
    ...createPeakLayers([330, 385], SHORE_Y, PEAK),
    ...createPeakLayers([545, 330], SHORE_Y, PEAK),
  ];
}

function createRipplesPath(): string {
  return createSequence(44, (index) => {
    const x = Math.round(getRandomUnit(3, index) * CANVAS_SIZE);
    const y = Math.round(SHORE_Y + 30 + index ** 1.55);
    const length = Math.round(24 + getRandomUnit(4, index) * (40 + 2 * index));
    return `M${x} ${y}q${length / 2} -3 ${length} 0q${-length / 2} 3 ${-length} 0Z`;
  }).join('');
}

export const LAKE: Background = {
  id: 'lake',
  label: 'Lake',
  isLight: false,
  palette,
  createLayers() {
    const scenery = createSceneryLayers();
    const trees = { path: createPineRowPath(SHORE, 80, 50), fill: palette.trees };
    return [
      ...scenery,
      ...[...scenery, trees].map((layer) => ({ ...layer, transform: REFLECTION_TRANSFORM })),
      trees,
      { path: WATER_PATH, fill: palette.deepWater, fillOpacity: 0.45 },
      { path: `M0 ${SHORE_Y}H${CANVAS_SIZE}`, stroke: palette.rock, strokeWidth: 2 },
      { path: createRipplesPath(), fill: palette.horizon, fillOpacity: 0.5 },
    ];
  },
};
