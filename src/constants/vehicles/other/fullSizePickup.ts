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
  drawDoorHandles,
  drawFill,
  drawGlass,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 51, rim: 'beadlock' };
const SHADING = { shoulderY: 146, sillY: 88 };

export const fullSizePickup: Vehicle = {
  id: 'fullSizePickup',
  group: 'other',
  label: 'Full-size pickup',
  drawSide: () => ({
    frame: drawFrameRail(36, 510, 58),
    bed: drawBody(SHADING, createPolygons('12,86 10,156r5 180,156 180,66 174,66 48,80')),
    cab: drawBody(
      SHADING,
      createPolygons(
        '184,64 184,156 192,212r12 346,213r22 402,162r4 516,157r16 532,146r8 532,92 518,82 392,64',
      ),
    ),
    roofLamp: drawPanel('amberLamp', createRect(322, 212, 15, 5, 2)),
    windows: drawGlass(
      createPolygons(
        '208,158r5 211,201r6 274,201r2 274,158r2',
        '286,158r2 286,201r2 340,201r12 386,158r3 384,146r3 352,146r5 340,158r5',
      ),
    ),
    windscreen: drawGlass(createPolygons('352,204r2 358,202 401,163 392,163r2')),
    seams: drawSeams(
      createLines('200,206 197,72r10 388,72r8 393,156', '280,207 280,72', '404,156 506,149'),
    ),
    wingVent: drawPanel('trim', createRect(402, 128, 24, 9, 3)),
    handles: drawDoorHandles(130, 206, 288),
    arches: drawWheelArches(
      'trim',
      12,
      createLines('48,80 60,118r26 160,118r26 174,68', '392,67 406,118r26 506,118r26 518,84'),
    ),
    mirror: drawPanel('trim', createRect(364, 152, 16, 29, 4)),
    tailLamp: drawPanel('redLamp', createPolygons('10,110 9,150 28,150r3 22,130 28,110r3')),
    headlamp: drawPanel(
      'clearLamp',
      createPolygons('508,146r3 532,146r3 533,118 516,118r2 516,126 525,126 525,138 508,138r2'),
    ),
    bumpers: drawPanel(
      'alloy',
      createRect(0, 78, 42, 19, 5),
      createPolygons('520,106 542,106r6 541,82r6 524,76'),
    ),
    runningBoard: drawPanel('steel', createRect(196, 52, 184, 8, 4)),
    wheels: drawWheels(WHEEL, 110, 456),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 76),
    tires: drawTirePair(WHEEL, { outerX: 117, width: 44 }),
    mirrors: drawMirrors(93, 158, { width: 22, height: 29 }),
    cab: drawPanel('body', createSymmetricPolygon('77,213r16 92,154')),
    window: drawGlass(createSymmetricPolygon('67,200r8 76,164r4')),
    slidingPane: drawStroke('steel', 2, createRect(-20, 166, 40, 32, 2)),
    flares: drawPanel('trim', createSymmetricPolygon('111,124r12 117,90r2')),
    bed: drawBody(SHADING, createSymmetricPolygon('99,157r6 100,86')),
    tailgate: drawSeams(createLines('-77,156 -77,97 77,97 77,156')),
    tailgateTrim: drawPanel(
      'trim',
      createRect(-78, 153, 156, 6, 3),
      createRect(-68, 110, 136, 22, 5),
      createRect(-16, 138, 32, 9, 3),
    ),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createRect(80, 108, 20, 43, 4)),
      createRect(-18, 204, 36, 6, 2),
    ),
    reversingLamps: drawFill('clearLamp', createPair(createRect(81, 123, 11, 13, 2))),
    exhausts: drawStroke('tube', 3, createPair(createCircle(40, 67, 5.5))),
    bumper: drawPanel('alloy', createSymmetricPolygon('104,95r5 101,73r7')),
    step: drawPanel('trim', createSymmetricPolygon('38,96 32,72'), createRect(-8, 60, 16, 12, 2)),
    numberPlate: drawNumberPlate(0, 77),
  }),
};
