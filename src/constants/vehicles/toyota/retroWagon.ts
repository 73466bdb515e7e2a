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
  drawFill,
  drawGlass,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 48, rim: 'blackSteel' };
const SHADING = { shoulderY: 140, sillY: 90 };

export const retroWagon: Vehicle = {
  id: 'retroWagon',
  group: 'makerB',
  label: 'Retro wagon',
  drawSide: () => ({
    frame: drawFrameRail(44, 420, 55),
    spareWheel: drawSpareTread(WHEEL, { x: 15, y: 126 }),
    roofRack: drawStroke(
      'tube',
      5.5,
      createLines(
        '62,198 70,220r12 244,220r18 270,198',
        '68,209 256,209',
        '126,200 126,220',
        '190,200 190,220',
      ),
    ),
    body: drawBody(
      SHADING,
      createPolygons(
        '32,80 28,140r12 44,196r10 290,196r6 308,150r4 412,143r24 434,130r14 435,88 428,78 310,62 168,62 48,76',
      ),
    ),
    roof: drawPanel('ivory', createPolygons('41,188 45,201r12 276,202r20 294,192r3 294,188')),
    windows: drawGlass(
      createPolygons(
        '32,153 41,183 72,183r5 66,153r5',
        '132,152r5 146,183r6 188,183r2 188,152r2',
        '197,152r2 197,183r2 280,183r4 290,152r3',
      ),
    ),
    windscreenPillar: drawFill('trim', createPolygons('286,187 293,187 306,151 297,151')),
    seams: drawSeams(
      createLines(
        '192,187 192,72',
        '138,187 122,148r8 146,112',
        '298,148 298,84r10 290,72',
        '312,145 418,134',
      ),
    ),
    handle: drawPanel('alloy', createRect(201, 125, 23, 8, 4)),
    sill: drawPanel('trim', createRect(164, 59, 150, 14, 3)),
    arches: drawWheelArches(
      'trim',
      14,
      createLines('48,78 66,111r20 148,111r20 168,66', '310,66 330,111r20 412,111r20 428,82'),
    ),
    mirror: drawPanel('alloy', createRect(278, 148, 13, 25, 5)),
    tailLamp: drawPanel('redLamp', createRect(24, 120, 28, 16, 7)),
    indicator: drawPanel('amberLamp', createRect(416, 116, 18, 13, 5)),
    headlamp: drawPanel('clearLamp', createRect(430, 108, 8, 20, 4)),
    bumpers: drawPanel(
      'trim',
      createPolygons('20,98r6 52,98 44,72 24,76r6'),
      createPolygons('424,102 450,102r8 448,80r6 428,70'),
    ),
    bumperCaps: drawPanel('alloy', createRect(18, 86, 22, 13, 5), createRect(434, 89, 18, 14, 5)),
    wheels: drawWheels(WHEEL, 107, 370),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 72),
    tires: drawTirePair(WHEEL, { outerX: 108, width: 39 }),
    roofRack: drawStroke(
      'tube',
      5.5,
      createLines('-64,198 -58,219r12 58,219r12 64,198', '-60,209 60,209'),
    ),
    mirrors: drawMirrors(88, 148, { width: 16, height: 26 }),
    flares: drawPanel('trim', createSymmetricPolygon('104,118r16 109,84r2')),
    body: drawBody(SHADING, createSymmetricPolygon('76,196r8 93,138r18 93,80')),
    roof: drawPanel('ivory', createSymmetricPolygon('74,202r14 79,188')),
    windows: drawGlass(
      createSymmetricPolygon('50,183r5 54,150r6'),
      createPair(createPolygons('61,183r4 78,183 87,153 67,153r4')),
    ),
    door: drawSeams(createLines('-55,187 -62,140 -62,96 62,96 62,140 55,187')),
    tailLamps: drawPanel('redLamp', createPair(createRect(66, 119, 31, 17, 8))),
    reversingLamps: drawFill('clearLamp', createPair(createRect(70, 123, 8, 9, 3))),
    bumper: drawPanel('trim', createSymmetricPolygon('98,98r6 94,70r8 50,64')),
    bumperCaps: drawPanel(
      'alloy',
      createPair(createPolygons('68,99r3 99,99r5 97,82r5 76,82r5')),
      createSymmetricPolygon('30,74r3 24,62r3'),
    ),
    spareWheel: drawSpareWheel(WHEEL, { x: 6, y: 126 }),
  }),
};
