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
import { drawSolidAxle } from '../parts/chassis';
import { drawJerryCan } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 39, rim: 'paintedSteel' };
const SHADING = { shoulderY: 102, sillY: 60 };

export const vintageFlatFender: Vehicle = {
  id: 'vintageFlatFender',
  group: 'makerA',
  label: 'Vintage flat-fender',
  drawSide: () => ({
    frame: drawPanel('shadow', createPolygons('24,60 30,46 306,50 306,90 140,66')),
    spareWheel: drawSpareTread(WHEEL, { x: 13, y: 98 }),
    seats: drawPanel(
      'olive',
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
    shovelHandle: drawMolding('canvas', 4, createLines('138,63 198,63', '138,58 138,68')),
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
    tires: drawTirePair(WHEEL, { outerX: 82, width: 26 }),
    mirrorArms: drawStroke('tube', 3, createPair(createLines('68,112 81,132'))),
    mirrors: drawPanel('trim', createPair(createCircle(82, 137, 8))),
    windscreenFrame: drawPanel('bodyShade', createRect(-68, 102, 136, 74, 7)),
    windscreen: drawGlass(createPair(createRect(3, 134, 58, 35, 4))),
    steeringWheel: drawStroke('tube', 4, createCircle(-34, 124, 19)),
    seats: drawPanel('olive', createPair(createRect(12, 98, 44, 30, 9))),
    body: drawBody(SHADING, createSymmetricPolygon('72,106r5 72,54')),
    tailLamps: drawPanel('redLamp', createPair(createCircle(61, 68, 5.5))),
    crossMember: drawPanel('trim', createRect(-60, 46, 120, 10, 2)),
    bumperettes: drawPanel('steel', createPair(createRect(28, 43, 28, 14, 5))),
    jerryCan: drawJerryCan(-53, 59),
    spareWheel: drawSpareWheel(WHEEL, { x: 18, y: 94 }),
  }),
};
