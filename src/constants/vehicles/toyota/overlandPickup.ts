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
import {
  drawCargo,
  drawMirrors,
  drawNumberPlate,
  drawRoofRack,
  drawSandLadder,
} from '../parts/gear';
import { drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 47, rim: 'bronze' };
const SHADING = { shoulderY: 134, sillY: 82 };

export const overlandPickup: Vehicle = {
  id: 'overlandPickup',
  group: 'makerB',
  label: 'Overland pickup',
  drawSide: () => ({
    frame: drawFrameRail(36, 470, 54),
    bedRack: drawMolding(
      'trim',
      7,
      createLines('22,142 32,196r4 146,196r4 154,142', '88,142 88,196'),
    ),
    sandLadder: drawSandLadder(38, 157, 102),
    roofTent: drawCargo('canvas', { left: 24, right: 158, bottom: 200, top: 228 }),
    roofRack: drawRoofRack({ left: 190, right: 312, roofY: 192, legCount: 3 }),
    bed: drawBody(SHADING, createPolygons('12,82 10,144r6 164,144 164,62 50,76')),
    cab: drawBody(
      SHADING,
      createPolygons(
        '168,60 168,144 180,194r14 306,195r30 372,147r6 470,138r20 492,128r10 494,92r6 470,78 354,60',
      ),
    ),
    windows: drawGlass(
      createPolygons(
        '196,150r8 198,183r8 254,184r3 252,143r3 208,144r8',
        '264,143r3 266,184r3 304,183r16 354,145r2 350,140r2',
      ),
    ),
    windscreen: drawGlass(createPolygons('318,184r2 326,181 372,147 362,147r2')),
    seams: drawSeams(
      createLines(
        '186,186 182,110r14 198,68r10 350,68r8 360,138',
        '260,190 256,68',
        '376,141 456,132',
      ),
    ),
    handles: drawDoorHandles(123, 194, 266),
    arches: drawWheelArches(
      'trim',
      11,
      createLines('48,76 64,109r22 146,109r22 165,63', '354,63 372,109r24 456,109r22 470,78'),
    ),
    mirror: drawPanel('trim', createRect(332, 141, 19, 17, 6)),
    tailLamp: drawPanel('redLamp', createPolygons('10,104 9,138 28,138r4 22,104r4')),
    headlamp: drawPanel('clearLamp', createPolygons('456,130r2 489,127r4 492,115 470,118r6')),
    bumpers: drawPanel(
      'steel',
      createRect(2, 74, 42, 16, 5),
      createPolygons('474,98 502,98r5 500,84r4 476,68'),
    ),
    rockSlider: drawStroke('tube', 6, createLines('180,52 342,52')),
    wheels: drawWheels(WHEEL, 106, 413),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 106, width: 38 }),
    mirrors: drawMirrors(85, 143, { width: 23, height: 18 }),
    cab: drawPanel('bodyShade', createSymmetricPolygon('68,194r18 84,142')),
    window: drawGlass(createSymmetricPolygon('56,183r9 64,152r4')),
    bedRack: drawMolding('trim', 8, createLines('-84,142 -70,197r6 70,197r6 84,142')),
    roofTent: drawCargo('canvas', { left: -70, right: 70, bottom: 201, top: 228 }),
    flares: drawPanel('trim', createSymmetricPolygon('100,114r12 105,84r2')),
    bed: drawBody(SHADING, createSymmetricPolygon('88,145r7 91,110r10 90,80')),
    tailgate: drawSeams(
      createLines('-69,144 -69,89r5 69,89r5 69,144', '-56,100 -48,108 48,108 56,100'),
    ),
    tailgateTrim: drawPanel(
      'trim',
      createRect(-70, 141, 140, 6, 3),
      createRect(-15, 121, 30, 12, 4),
    ),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createPolygons('72,139r2 89,139r3 91,102r3 76,102r4 72,114')),
    ),
    reversingLamps: drawFill('clearLamp', createPair(createRect(75, 116, 14, 6, 1))),
    bumper: drawPanel('steel', createSymmetricPolygon('28,81 34,88 95,88r5 92,68r6 40,63')),
    numberPlate: drawNumberPlate(0, 65),
  }),
};
