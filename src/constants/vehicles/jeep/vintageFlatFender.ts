import {
  createCircle,
  createLines,
  createPair,
  createPolygons,
  createRect,
  createSymmetricPolygon,
} from '../../../lib/vehicles/shapes';
import type { Vehicle } from '../../../lib/vehicles/vehicleTypes';
import {
  drawBody,
  drawFill,
  drawGlass,
  drawMolding,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawSteeringWheel } from '../parts/cabin';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawJerryCan } from '../parts/gear';
import {
  drawRearTires,
  drawSpareTread,
  drawSpareWheel,
  drawWheels,
  type Wheel,
} from '../parts/wheels';

const WHEEL: Wheel = { radius: 39, rim: 'paintedSteel' };
const SHADING = { shoulderY: 102, sillY: 60 };

export const vintageFlatFender: Vehicle = {
  id: 'vintageFlatFender',
  group: 'makerA',
  label: 'Vintage flat-fender',
  drawSide: () => ({
    frame: drawFrameRail(30, 312, 44),
    spareWheel: drawSpareTread(WHEEL, { x: 13, y: 98 }),
    seats: drawPanel(
      'canvas',
      createPolygons('142,76r4 128,130r6 141,133r6 153,92r4 186,94r6 186,76'),
      createRect(36, 98, 13, 28, 6),
    ),
    steeringWheel: drawSteeringWheel(190, 126),
    hoodBows: drawStroke('tube', 3.4, createLines('118,104 116,111r4 28,113')),
    windscreen: drawMolding('body', 7, createLines('221,112 210,176')),
    headlamp: drawPanel('clearLamp', createRect(303, 94, 9, 16, 4)),
    body: drawBody(
      SHADING,
      createPolygons(
        '26,56 26,106r4 126,106r6 138,76r18 196,76r16 210,117r4 300,115r6 307,110r3 307,88 250,88 226,50 122,50 112,56',
      ),
    ),
    seams: drawSeams(createLines('232,116 232,92 306,92')),
    bonnetLatch: drawFill('trim', createRect(286, 90, 5, 13, 2)),
    arches: drawWheelArches(
      'body',
      6,
      createLines('32,56 44,90r24 106,90r24 122,52', '224,52 248,88r6 314,88r6 324,82'),
    ),
    shovelHandle: drawStroke('canvas', 4, createLines('136,63 198,63', '136,58 136,68')),
    shovelBlade: drawPanel('steel', createPolygons('194,55r2 194,72r2 212,72r8 222,63r3 212,55r8')),
    reflector: drawPanel('redLamp', createCircle(35, 92, 4.5)),
    bumpers: drawPanel(
      'steel',
      createRect(16, 46, 16, 12, 4),
      createRect(300, 52, 38, 9, 2),
      createRect(332, 49, 9, 15, 2),
    ),
    wheels: drawWheels(WHEEL, 76, 280),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 58),
    tires: drawRearTires(WHEEL, { outerX: 82, width: 26 }),
    mirrorArm: drawStroke('tube', 3, createLines('-68,112 -84,132')),
    mirror: drawPanel('trim', createCircle(-84, 137, 8)),
    windscreenFrame: drawPanel('bodyShade', createRect(-68, 102, 136, 74, 7)),
    windscreen: drawGlass(createPair(createRect(3, 134, 58, 35, 4))),
    steeringWheel: drawStroke('tube', 4, createCircle(-34, 124, 19)),
    seats: drawPanel('canvas', createPair(createRect(12, 98, 44, 30, 9))),
    body: drawBody(SHADING, createSymmetricPolygon('72,106r5 72,54')),
    tailLamps: drawPanel('redLamp', createPair(createCircle(61, 68, 5.5))),
    crossMember: drawPanel('trim', createRect(-60, 46, 120, 10, 2)),
    bumperettes: drawPanel('steel', createPair(createRect(28, 43, 28, 14, 5))),
    jerryCan: drawJerryCan(-54, 64),
    spareWheel: drawSpareWheel(WHEEL, { x: 18, y: 94 }),
  }),
};
