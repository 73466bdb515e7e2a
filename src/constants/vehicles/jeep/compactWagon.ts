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
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawNumberPlate, drawRoofBasket } from '../parts/gear';
import { drawFlatSpare, drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 45, rim: 'blackSteel' };
const SHADING = { shoulderY: 126, sillY: 88 };

export const compactWagon: Vehicle = {
  id: 'compactWagon',
  group: 'makerA',
  label: 'Compact wagon',
  drawSide: () => ({
    frame: drawFrameRail(50, 400, 56),
    spareWheel: drawFlatSpare(WHEEL, { x: 122, y: 198 }),
    roofBasket: drawRoofBasket({ left: 66, right: 236, roofY: 185, legCount: 3 }),
    body: drawBody(
      SHADING,
      createPolygons(
        '18,76 15,126r6 42,185r8 258,186r10 304,136 420,127r6 423,84 406,80 294,62 158,62 44,74',
      ),
    ),
    windows: drawGlass(
      createPolygons(
        '42,136r4 59,175r5 122,176r3 122,136r3',
        '135,136r3 135,176r3 192,176r3 192,136r3',
        '204,136r3 204,176r3 254,176r5 290,136r2',
      ),
    ),
    windscreen: drawGlass(createPolygons('262,180 266,177 304,136 298,136')),
    seams: drawSeams(
      createLines(
        '128,181 128,108',
        '198,181 198,68',
        '156,68 290,68r6 296,134',
        '46,181 260,181',
        '304,131 420,122',
      ),
    ),
    sideMolding: drawFill('trim', createRect(18, 88, 404, 7)),
    handles: drawDoorHandles(116, 135, 205),
    arches: drawWheelArches(
      'trim',
      10,
      createLines('44,74 66,106r8 134,106r8 158,64', '294,64 320,106r8 388,106r8 406,80'),
    ),
    mirror: drawPanel('trim', createRect(274, 134, 15, 15, 4)),
    tailLamp: drawPanel('redLamp', createRect(14, 96, 11, 30, 2)),
    headlamp: drawPanel('clearLamp', createRect(415, 106, 9, 15, 2)),
    indicator: drawPanel('amberLamp', createRect(410, 96, 14, 8, 2)),
    bumpers: drawPanel(
      'steel',
      createRect(6, 72, 36, 15, 4),
      createPolygons('406,90 438,90r4 436,76r4 410,72'),
    ),
    rockSlider: drawStroke('tube', 6, createLines('170,54 282,54')),
    wheels: drawWheels(WHEEL, 101, 353),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 68),
    tires: drawTirePair(WHEEL, { outerX: 104, width: 38 }),
    spareWheel: drawFlatSpare(WHEEL, { x: 0, y: 198 }),
    roofBasket: drawRoofBasket({ left: -62, right: 62, roofY: 185, legCount: 2 }),
    mirrors: drawMirrors(82, 132, { width: 21, height: 15 }),
    flares: drawPanel('trim', createSymmetricPolygon('96,110r8 102,84r2')),
    body: drawBody(SHADING, createSymmetricPolygon('69,186r10 86,130r6 88,76')),
    window: drawGlass(createSymmetricPolygon('59,176r6 70,136r5')),
    wiper: drawStroke('tube', 2.4, createLines('0,134 38,143')),
    hatch: drawSeams(createLines('-78,130 -65,126 -65,86 65,86 65,126 78,130')),
    tailLamps: drawPanel('redLamp', createPair(createRect(69, 88, 17, 37, 2))),
    indicators: drawFill('amberLamp', createPair(createRect(70, 102, 15, 8))),
    handle: drawPanel('trim', createRect(-26, 113, 52, 6, 2)),
    numberPlate: drawNumberPlate(0, 95),
    bumper: drawPanel('steel', createRect(-93, 68, 186, 16, 4)),
  }),
};
