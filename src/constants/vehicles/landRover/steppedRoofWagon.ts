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
  drawMolding,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 45, rim: 'fiveSpoke' };
const SHADING = { shoulderY: 128, sillY: 86 };

export const steppedRoofWagon: Vehicle = {
  id: 'steppedRoofWagon',
  group: 'makerC',
  label: 'Stepped-roof wagon',
  drawSide: () => ({
    frame: drawFrameRail(50, 440, 52),
    spareWheel: drawSpareTread(WHEEL, { x: 15, y: 120 }),
    roofRails: drawMolding('trim', 6, createLines('186,210 278,208r10 292,194', '236,208 236,196')),
    body: drawBody(
      SHADING,
      createPolygons(
        '32,78 28,132r6 42,216r14 178,216r14 204,197r8 296,194r14 342,138 448,128r12 454,84 438,74 326,58 188,58 76,68',
      ),
    ),
    alpineWindow: drawGlass(createPolygons('64,200r3 68,209r4 160,209r5 172,200r2')),
    windows: drawGlass(
      createPolygons(
        '50,138r5 58,190r7 136,190r5 136,138r5',
        '156,138r3 156,185r4 226,185 226,138',
        '236,138 236,185 290,184r8 326,138r2',
      ),
    ),
    windscreen: drawGlass(createPolygons('299,187r2 303,185 341,139 334,139r2')),
    centerPillar: drawFill('trim', createRect(226, 137, 10, 49)),
    seams: drawSeams(
      createLines(
        '148,104 148,191r5 294,190',
        '231,137 231,66',
        '186,66 324,66r6 332,134',
        '30,119 450,119',
      ),
    ),
    sideMolding: drawFill('trim', createRect(32, 86, 420, 8)),
    handles: drawDoorHandles(108, 158, 239),
    arches: drawWheelArches(
      'trim',
      9,
      createLines('76,68 88,103r30 174,103r32 188,60', '326,60 340,103r32 426,103r30 438,74'),
    ),
    mirror: drawPanel('trim', createRect(308, 136, 16, 18, 5)),
    tailLamp: drawPanel('redLamp', createPolygons('29,100 28,132 31,146 39,146r3 39,100r3')),
    headlamp: drawPanel('clearLamp', createRect(444, 104, 10, 18, 3)),
    indicator: drawPanel('amberLamp', createRect(434, 106, 10, 14, 2)),
    bumpers: drawPanel(
      'trim',
      createPolygons('20,88r4 74,88 70,66 26,72r5'),
      createPolygons('438,92 466,92r5 464,72r6 442,64'),
    ),
    sideStep: drawStroke('tube', 6, createLines('200,51 314,51')),
    wheels: drawWheels(WHEEL, 131, 383),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 66),
    tires: drawTirePair(WHEEL, { outerX: 101, width: 36 }),
    mirrors: drawMirrors(86, 136, { width: 20, height: 18 }),
    flares: drawPanel('trim', createSymmetricPolygon('96,106r10 100,80r2')),
    body: drawBody(SHADING, createSymmetricPolygon('62,217r14 76,196r10 89,130r10 89,76')),
    window: drawGlass(createPolygons('-58,196r8 58,196r8 66,150r6 -4,150r8 -22,134r8 -68,134r6')),
    door: drawSeams(createSymmetricPolygon('62,203r10 73,134r8 71,88r4')),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createPolygons('76,100r2 76,146r2 86,146r2 89,128 89,100r2')),
      createRect(-14, 206, 28, 5, 2),
    ),
    indicators: drawFill('amberLamp', createPair(createRect(77, 118, 11, 10))),
    handle: drawPanel('trim', createRect(-64, 117, 42, 7, 3)),
    numberPlate: drawNumberPlate(-43, 99),
    bumper: drawPanel('trim', createSymmetricPolygon('95,86r5 92,64r6')),
    bumperLamps: drawPanel('redLamp', createPair(createRect(56, 72, 30, 8, 2))),
    spareWheel: drawSpareWheel(WHEEL, { x: 27, y: 120 }),
  }),
};
