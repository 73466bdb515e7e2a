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
import { drawCargo, drawLadder, drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 46, rim: 'blackSteel' };
const SHADING = { shoulderY: 138, sillY: 82 };

export const troopCarrier: Vehicle = {
  id: 'troopCarrier',
  group: 'makerB',
  label: 'Troop carrier',
  drawSide: () => ({
    frame: drawFrameRail(40, 456, 56),
    spareWheel: drawSpareTread(WHEEL, { x: 14, y: 122 }),
    highRoof: drawPanel('body', createPolygons('34,202 40,232r16 262,232r26 306,202')),
    body: drawBody(
      SHADING,
      createPolygons(
        '30,78 28,140 34,204 306,204r5 338,146 448,136r10 456,126r4 456,88 452,80 340,62 184,62 68,72',
      ),
    ),
    awning: drawCargo('canvas', { left: 58, right: 250, bottom: 208, top: 221 }),
    windows: drawGlass(
      createRect(46, 150, 86, 42, 6),
      createRect(140, 150, 86, 42, 6),
      createPolygons('246,148r5 246,193r5 300,193r5 324,146r4'),
    ),
    windowBars: drawStroke('tube', 2, createLines('89,151 89,191', '183,151 183,191')),
    stripes: drawFill(
      'decal',
      createPolygons('30,118 30,124 330,124 326,118', '30,111 30,114 250,114 247,111'),
    ),
    seams: drawSeams(createLines('237,203 237,70r8 331,70r8 331,144 303,200', '342,140 452,128')),
    handle: drawDoorHandles(129, 245),
    arches: drawWheelArches(
      'bodyShade',
      9,
      createLines('68,72 88,105r16 162,105r16 184,64', '340,64 362,106r16 436,106r16 452,80'),
    ),
    snorkel: drawMolding('trim', 9, createLines('372,126 346,128r12 312,212r5 328,213')),
    mirror: drawPanel('trim', createRect(312, 146, 12, 25, 4)),
    tailLamp: drawPanel('redLamp', createRect(27, 86, 9, 24, 2)),
    indicator: drawPanel('amberLamp', createPolygons('442,122r2 457,122 457,110 447,110r2')),
    bullBar: drawMolding('steel', 6, createLines('479,90 478,138r10 463,140r4 464,90')),
    bumpers: drawPanel(
      'steel',
      createRect(16, 66, 46, 15, 4),
      createPolygons('452,94 484,94r5 482,78r4 456,68'),
    ),
    sideStep: drawStroke('tube', 6, createLines('232,54 330,54')),
    wheels: drawWheels(WHEEL, 125, 398),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 64),
    tires: drawTirePair(WHEEL, { outerX: 98, width: 36 }),
    mirrors: drawMirrors(85, 146, { width: 17, height: 28 }),
    awning: drawPanel('canvas', createRect(73, 207, 17, 16, 6)),
    highRoof: drawPanel('body', createSymmetricPolygon('69,233r22 77,202')),
    body: drawBody(SHADING, createSymmetricPolygon('77,204 86,140r8 86,74')),
    windows: drawGlass(
      createPolygons(
        '-64,193r6 -20,193r5 -20,150r5 -69,150r6',
        '-8,193r5 64,193r6 69,150r6 -8,150r5',
      ),
    ),
    doors: drawSeams(
      createSymmetricPolygon('69,199r6 74,144 70,82r4'),
      createLines('-14,199 -14,82'),
    ),
    tailLamps: drawPanel('redLamp', createPair(createRect(74, 86, 11, 32, 2))),
    indicators: drawFill('amberLamp', createPair(createRect(75, 108, 9, 9))),
    numberPlate: drawNumberPlate(-44, 87),
    ladder: drawLadder({ left: -58, right: -30, bottom: 110, top: 230 }),
    bumper: drawPanel('steel', createRect(-91, 64, 182, 15, 4)),
    spareWheel: drawSpareWheel(WHEEL, { x: 29, y: 122 }),
  }),
};
