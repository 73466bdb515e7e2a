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
  drawDoorHinges,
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
  drawLadder,
  drawMirrors,
  drawRoofBasket,
  drawSandLadder,
  drawSpotlight,
} from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 46, rim: 'blackSteel' };
const SHADING = { shoulderY: 134, sillY: 76 };

export const safariWagon: Vehicle = {
  id: 'safariWagon',
  group: 'makerC',
  label: 'Safari wagon',
  drawSide: () => ({
    frame: drawFrameRail(36, 440, 54),
    spareWheel: drawSpareTread(WHEEL, { x: 14, y: 124 }),
    storageCase: drawCargo('alloy', { left: 62, right: 132, bottom: 228, top: 252 }),
    bedroll: drawCargo('canvas', { left: 144, right: 236, bottom: 228, top: 248 }),
    roofBasket: drawRoofBasket({ left: 42, right: 296, roofY: 215, legCount: 5 }),
    spotlight: drawSpotlight(311, 232),
    bonnet: drawPanel('body', createPolygons('322,130 322,149 416,145r16 432,130')),
    body: drawBody(
      SHADING,
      createPolygons(
        '30,72 30,138 34,200 306,200 324,146 328,135 440,134r6 441,78 330,62 176,62 60,72',
      ),
    ),
    roof: drawPanel('ivory', createPolygons('32,198 37,218r14 270,218r20 308,203r4 309,198')),
    alpineWindow: drawFill('glass', createRect(70, 204, 88, 8, 4)),
    windows: drawGlass(
      createRect(46, 148, 88, 42, 7),
      createRect(156, 146, 66, 45, 4),
      createPolygons('238,146r4 238,191r4 298,191r4 312,146r3'),
    ),
    sandLadder: drawSandLadder(42, 157, 96),
    seams: drawSeams(
      createLines(
        '146,198 146,108',
        '230,198 230,70',
        '174,70 318,70 318,142 302,198',
        '30,138 322,138',
      ),
    ),
    handles: drawDoorHandles(116, 153, 237),
    hinges: drawDoorHinges(92, 230, 318),
    arches: drawWheelArches(
      'trim',
      10,
      createLines('60,72 80,106r12 154,106r12 176,64', '330,64 352,106r12 424,106r12 441,78'),
    ),
    snorkel: drawMolding('trim', 7, createLines('346,122 334,124r6 331,148r6 312,208')),
    snorkelCap: drawPanel('trim', createRect(304, 206, 17, 8, 3)),
    mirror: drawPanel('trim', createRect(302, 146, 11, 22, 4)),
    tailLamp: drawPanel('redLamp', createRect(27, 88, 8, 11, 3)),
    headlamp: drawPanel('clearLamp', createRect(438, 108, 8, 20, 4)),
    bullBar: drawStroke('tube', 5, createLines('456,80 456,136r8 446,142')),
    bumpers: drawPanel('steel', createRect(22, 62, 22, 13, 2), createRect(438, 68, 26, 14, 2)),
    sideStep: drawStroke('tube', 6, createLines('188,54 318,54')),
    wheels: drawWheels(WHEEL, 117, 387),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 66),
    tires: drawTirePair(WHEEL, { outerX: 101, width: 37 }),
    storageCase: drawCargo('alloy', { left: -16, right: 54, bottom: 228, top: 250 }),
    roofBasket: drawRoofBasket({ left: -72, right: 72, roofY: 215, legCount: 2 }),
    mirrors: drawMirrors(84, 146, { width: 16, height: 25 }),
    flares: drawPanel('trim', createSymmetricPolygon('96,110r8 102,84r2')),
    body: drawBody(SHADING, createSymmetricPolygon('76,200 81,140 87,132r6 87,70')),
    roof: drawPanel('ivory', createSymmetricPolygon('72,219r18 78,198')),
    windows: drawGlass(createRect(-37, 146, 74, 44, 5), createPair(createRect(53, 150, 17, 38, 7))),
    door: drawSeams(createRect(-45, 75, 90, 121, 5), createPair(createLines('45,138 82,138'))),
    tailLamps: drawPanel('redLamp', createPair(createCircle(76, 106, 6.5))),
    indicators: drawPanel('amberLamp', createPair(createCircle(76, 88, 6.5))),
    ladder: drawLadder({ left: -66, right: -44, bottom: 82, top: 226 }),
    crossMember: drawPanel('steel', createSymmetricPolygon('86,73 86,63 40,57')),
    mudFlaps: drawPanel('trim', createPair(createRect(63, 32, 39, 31, 3))),
    spareWheel: drawSpareWheel(WHEEL, { x: 10, y: 122 }),
  }),
};
