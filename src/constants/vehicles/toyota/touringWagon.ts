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
import { drawCargo, drawJerryCan, drawMirrors, drawRoofRack } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 47, rim: 'modular' };
const SHADING = { shoulderY: 134, sillY: 90 };

export const touringWagon: Vehicle = {
  id: 'touringWagon',
  group: 'makerB',
  label: 'Touring wagon',
  drawSide: () => ({
    frame: drawFrameRail(44, 456, 55),
    spareWheel: drawSpareTread(WHEEL, { x: 14, y: 124 }),
    storageCase: drawCargo('olive', { left: 84, right: 160, bottom: 210, top: 233 }),
    bedroll: drawCargo('canvas', { left: 168, right: 250, bottom: 210, top: 226 }),
    roofRack: drawRoofRack({ left: 70, right: 282, roofY: 197, legCount: 4 }),
    body: drawBody(
      SHADING,
      createPolygons(
        '32,76 28,134r14 54,198r22 292,198r24 344,144r6 446,134r20 464,124r10 464,84 452,78 336,60 186,60 66,72',
      ),
    ),
    windows: drawGlass(
      createPolygons(
        '48,144r8 66,186r14 128,186r4 138,144r4',
        '154,144r4 144,186r4 216,186r4 216,144r4',
        '229,144r4 229,186r4 286,186r12 326,144r3',
      ),
    ),
    windscreen: drawGlass(createPolygons('299,187r2 304,185 343,145 335,145r2')),
    seams: drawSeams(
      createLines(
        '135,192 147,140 147,112',
        '222,192 222,68',
        '184,68 330,68r8 335,140',
        '346,138 458,125',
      ),
    ),
    pillarVent: drawFill('trim', createPolygons('36,140r2 46,166r2 50,166r2 41,140r2')),
    sideMolding: drawFill('trim', createRect(180, 88, 160, 8)),
    handles: drawDoorHandles(122, 156, 230),
    arches: drawWheelArches(
      'bodyHighlight',
      12,
      createLines('66,74 78,109r36 172,109r38 186,64', '336,64 348,109r38 442,109r34 452,80'),
    ),
    mirror: drawPanel('trim', createRect(308, 142, 17, 17, 6)),
    tailLamp: drawPanel('redLamp', createPolygons('29,102 28,124 46,124r3 50,102r3')),
    headlamp: drawPanel('clearLamp', createPolygons('450,120r2 465,120r3 465,105 455,105r2')),
    bullBar: drawMolding('steel', 6, createLines('483,92 482,134r10 468,136r4 470,92')),
    bumpers: drawPanel(
      'steel',
      createPolygons('18,90r4 62,90 60,70 22,74r4'),
      createPolygons('456,96 488,96r5 486,80r4 458,68'),
    ),
    sideStep: drawStroke('tube', 6, createLines('198,53 324,53')),
    wheels: drawWheels(WHEEL, 125, 395),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 106, width: 39 }),
    storageCase: drawCargo('olive', { left: -56, right: 4, bottom: 210, top: 231 }),
    bedroll: drawPanel('canvas', createRect(12, 210, 40, 17, 9)),
    roofRack: drawRoofRack({ left: -68, right: 68, roofY: 197, legCount: 2 }),
    mirrors: drawMirrors(86, 141, { width: 22, height: 17 }),
    flares: drawPanel('bodyShade', createSymmetricPolygon('100,116r18 104,80r2')),
    body: drawBody(SHADING, createSymmetricPolygon('74,198r22 91,136r16 92,78')),
    window: drawGlass(createSymmetricPolygon('64,186r14 76,144r8')),
    tailgate: drawSeams(createLines('-88,137 88,137', '-62,137 -62,90 62,90 62,137')),
    tailLamps: drawPanel('redLamp', createPair(createRect(64, 102, 27, 22, 4))),
    indicators: drawFill('amberLamp', createPair(createRect(65, 116, 25, 7, 2))),
    carriers: drawMolding('trim', 7, createPair(createLines('82,84 82,95r4 8,95'))),
    bumper: drawPanel('steel', createSymmetricPolygon('100,88r5 96,70r6 56,64')),
    jerryCan: drawJerryCan(-54, 99),
    spareWheel: drawSpareWheel(WHEEL, { x: 28, y: 126 }),
  }),
};
