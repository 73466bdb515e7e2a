import {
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
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 43, rim: 'threeSpoke' };
const SHADING = { shoulderY: 120, sillY: 82 };

export const classicEstate: Vehicle = {
  id: 'classicEstate',
  group: 'makerC',
  label: 'Classic estate',
  drawSide: () => ({
    frame: drawFrameRail(50, 420, 49),
    pillars: drawPanel('trim', createPolygons('20,126 56,184 280,184 320,128')),
    body: drawBody(
      SHADING,
      createPolygons(
        '20,72 14,112r8 18,129r3 318,129 324,133 432,129r6 436,80 424,70 316,55 170,55 62,64',
      ),
    ),
    roof: drawPanel('body', createPolygons('50,181 58,191r10 264,192r20 284,184r2 284,181')),
    windows: drawGlass(
      createPolygons(
        '54,133r3 80,177r4 140,177r2 140,133r2',
        '149,133r2 149,177r2 208,177r2 208,133r2',
        '218,133r2 218,177r2 275,177r4 306,133r2',
      ),
    ),
    seams: drawSeams(
      createLines(
        '144,128 144,100',
        '213,128 213,62',
        '168,62 312,62r6 316,128',
        '15,111 434,111',
        '318,121 433,120',
      ),
    ),
    bonnetVent: drawFill('trim', createRect(321, 122, 16, 6, 2)),
    sideMolding: drawFill('trim', createRect(19, 82, 416, 6)),
    handles: drawDoorHandles(102, 155, 221),
    arches: drawWheelArches(
      'body',
      7,
      createLines('62,64 74,98r26 156,98r28 170,57', '316,57 330,98r28 412,98r26 424,70'),
    ),
    mirror: drawPanel('trim', createRect(290, 130, 17, 15, 4)),
    tailLamp: drawPanel('redLamp', createPolygons('16,92 13,112 14,118 27,118r2 27,92r2')),
    indicator: drawPanel('amberLamp', createRect(425, 97, 11, 21, 2)),
    bumpers: drawPanel('alloy', createRect(6, 68, 48, 11, 4), createRect(426, 72, 26, 11, 4)),
    wheels: drawWheels(WHEEL, 115, 371),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 64),
    tires: drawTirePair(WHEEL, { outerX: 95, width: 33 }),
    mirrors: drawMirrors(83, 130, { width: 20, height: 15 }),
    pillars: drawPanel('trim', createSymmetricPolygon('72,184 85,128')),
    body: drawBody(SHADING, createSymmetricPolygon('87,129r4 91,110r10 88,70')),
    roof: drawPanel('body', createSymmetricPolygon('70,193r12 75,181')),
    window: drawGlass(createSymmetricPolygon('61,176r5 70,134r4')),
    tailgate: drawSeams(createLines('-66,129 -66,80 66,80 66,129', '-66,111 66,111')),
    handle: drawPanel('alloy', createRect(-11, 123, 22, 5, 2)),
    tailLamps: drawPanel('redLamp', createPair(createRect(69, 88, 20, 31, 3))),
    indicators: drawFill('amberLamp', createPair(createRect(70, 108, 18, 10, 2))),
    reversingLamps: drawFill('clearLamp', createPair(createRect(70, 99, 8, 8))),
    numberPlate: drawNumberPlate(0, 90),
    bumper: drawPanel('alloy', createRect(-92, 65, 184, 12, 3)),
    bumperCaps: drawPanel('trim', createPair(createRect(76, 64, 19, 14, 4))),
  }),
};
