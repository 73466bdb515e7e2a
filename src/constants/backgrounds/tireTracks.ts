import { createCirclePath } from '../../utils/createCirclePath';
import type { PathPoint } from '../../utils/geometry';
import { CANVAS_SIZE, type Background, type BackgroundLayer } from './Background';
import { getRandomUnit } from './noise';
import { CANVAS_PATH, createLinePath, createPolygonPath, createSequence } from './shapes';

const palette = {
  dryMud: '#4A3929',
  wetMud: '#33271D',
  rut: '#2F241B',
  imprint: '#140F0C',
  highlight: '#665038',
};

/** Both tracks are arcs about this point, which is outside the canvas. */
const TURN_CENTER: PathPoint = [1880, 1100];
const TRACK_RADII = [1370, 1640];
const TRACK_LENGTH = 1500;
const TRACK_WIDTH = 176;
const LUG_PITCH = 60;

/** The lugs of half a tread, as [distance from the centre line, distance along the track]. */
const CENTER_LUG: PathPoint[] = [
  [-8, 6],
  [14, -6],
  [36, 8],
  [32, 38],
  [16, 28],
  [2, 32],
];
const SHOULDER_LUG: PathPoint[] = [
  [46, 14],
  [62, 24],
  [80, 24],
  [80, 62],
  [58, 60],
  [42, 46],
];

function toCanvasPoint(radius: number, [across, along]: PathPoint): PathPoint {
  const angleRad = along / radius;
  return [
    TURN_CENTER[0] - (radius + across) * Math.cos(angleRad),
    TURN_CENTER[1] - (radius + across) * Math.sin(angleRad),
  ];
}

/** Each half row mirrors the previous one, half a pitch further along the track. */
function createTreadPath(radius: number): string {
  return createSequence((2 * TRACK_LENGTH) / LUG_PITCH, (rowIndex) => {
    const toRowPoint = ([across, along]: PathPoint): PathPoint =>
      toCanvasPoint(radius, [across * (-1) ** rowIndex, along + (rowIndex * LUG_PITCH) / 2]);
    return [CENTER_LUG, SHOULDER_LUG].map((lug) => createPolygonPath(lug.map(toRowPoint))).join('');
  }).join('');
}

function createTrackLayers(radius: number): BackgroundLayer[] {
  const centerLine = createSequence(TRACK_LENGTH / LUG_PITCH, (index) =>
    toCanvasPoint(radius, [0, index * LUG_PITCH]),
  );
  const treadPath = createTreadPath(radius);
  return [
    { path: createLinePath(centerLine), stroke: palette.rut, strokeWidth: TRACK_WIDTH },
    { path: treadPath, fill: palette.highlight, transform: 'translate(2 3)' },
    { path: treadPath, fill: palette.imprint },
  ];
}

function createGravelPath(seed: number): string {
  return createSequence(160, (index) => {
    const x = Math.round(getRandomUnit(seed, index) * CANVAS_SIZE);
    const y = Math.round(getRandomUnit(seed + 1, index) * CANVAS_SIZE);
    return createCirclePath([x, y], 1 + (index % 4));
  }).join('');
}

export const TIRE_TRACKS: Background = {
  id: 'tireTracks',
  label: 'Tyre tracks',
  isLight: false,
  palette,
  createLayers: () => [
    {
      path: CANVAS_PATH,
      fill: [
        [0, palette.dryMud],
        [CANVAS_SIZE, palette.wetMud],
      ],
    },
    { path: createGravelPath(7), fill: palette.highlight, fillOpacity: 0.7 },
    { path: createGravelPath(11), fill: palette.imprint, fillOpacity: 0.5 },
    ...TRACK_RADII.flatMap(createTrackLayers),
  ],
};
