import {
  createLines,
  createPair,
  createRect,
  createSymmetricPolygon,
  repeatShape,
} from '../../lib/vehicles/shapes';
import type { VehicleDrawing } from '../../lib/vehicles/vehicleTypes';
import type { Point } from '../../utils/geometry';
import { drawFill, drawGlass, drawPanel, drawStroke } from './parts/bodywork';
import { drawMirrors } from './parts/gear';
import { drawTirePair } from './parts/treads';
import type { Wheel } from './parts/wheels';

const WHEEL: Wheel = { radius: 46, rim: 'modular' };
const LENGTH = 440;
const WIDTH = 242;
const TIRE = { outerX: 120, width: 38 };
const REAR_AXLE_Y = 100;
const FRONT_AXLE_Y = 350;

/** The top view's width divided by its height. */
export const TOP_VIEW_ASPECT_RATIO = WIDTH / LENGTH;

function locateWheel(side: -1 | 1, axleY: number): Point {
  return { x: 0.5 + (side * (TIRE.outerX - TIRE.width / 2)) / WIDTH, y: 1 - axleY / LENGTH };
}

/** Tyre centres, as fractions of the top view's width and height from its top left corner. */
export const TOP_VIEW_WHEEL_POSITIONS = {
  frontLeft: locateWheel(-1, FRONT_AXLE_Y),
  frontRight: locateWheel(1, FRONT_AXLE_Y),
  rearLeft: locateWheel(-1, REAR_AXLE_Y),
  rearRight: locateWheel(1, REAR_AXLE_Y),
};

/** Draws a generic 4x4 from above, nose up. */
export function drawTopView(): VehicleDrawing {
  return {
    rearTires: drawTirePair(WHEEL, { ...TIRE, bottom: REAR_AXLE_Y - WHEEL.radius }),
    frontTires: drawTirePair(WHEEL, { ...TIRE, bottom: FRONT_AXLE_Y - WHEEL.radius }),
    bumpers: drawPanel(
      'steel',
      createRect(-88, 22, 176, 18, 6),
      createSymmetricPolygon('56,439r6 90,428r6 88,412r4 50,404'),
    ),
    spareWheel: drawPanel('tire', createRect(-42, 1, 84, 30, 10)),
    spareTread: drawStroke(
      'steel',
      2.6,
      repeatShape(createLines('-30,3 -30,10 -25,16 -25,26'), 6, { x: 11 }),
    ),
    mirrors: drawMirrors(86, 262, { width: 24, height: 12 }),
    headlamps: drawPanel('clearLamp', createPair(createRect(40, 406, 24, 14, 5))),
    body: drawPanel('bodyShade', createSymmetricPolygon('80,414r22 88,290r20 88,32r14')),
    bonnet: drawPanel('body', createSymmetricPolygon('60,410r14 76,300r4')),
    bonnetBulge: drawFill('bodyHighlight', createSymmetricPolygon('22,398r8 30,312r4')),
    windscreen: drawGlass(createSymmetricPolygon('40,296r30 78,290r5 70,258r4')),
    roof: drawPanel('body', createRect(-75, 42, 150, 212, 14)),
    roofRibs: drawStroke(
      'bodyHighlight',
      6,
      repeatShape(createLines('-42,64 -42,232'), 4, { x: 28 }),
    ),
    tailLamps: drawPanel('redLamp', createPair(createRect(60, 29, 22, 8, 3))),
  };
}
