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
import { drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 49, rim: 'fiveSpoke' };
const SHADING = { shoulderY: 141, sillY: 84 };

export const convertiblePickup: Vehicle = {
  id: 'convertiblePickup',
  group: 'makerA',
  label: 'Convertible pickup',
  drawSide: () => ({
    frame: drawFrameRail(36, 476, 60),
    sportBar: drawMolding(
      'trim',
      9,
      createLines('84,146 134,200r12 166,200r6 166,146', '116,146 150,198'),
    ),
    bed: drawBody(SHADING, createPolygons('14,84r4 14,148r5 174,148 174,66 144,110 70,110 46,80')),
    headlamp: drawPanel('clearLamp', createRect(465, 116, 10, 20, 4)),
    cab: drawBody(
      SHADING,
      createPolygons(
        '178,64 178,148 182,210r8 336,210r8 358,150 456,143r10 469,136r8 470,110 392,110 366,64',
      ),
    ),
    softTop: drawPanel(
      'trim',
      createPolygons('178,148 181,212r10 336,212r8 340,199 193,199r4 192,148'),
      createRect(13, 145, 161, 6, 3),
    ),
    windows: drawGlass(
      createPolygons(
        '200,152r6 200,192r6 253,192r6 253,152r6',
        '268,152r6 268,192r6 328,192r5 342,152r4',
      ),
    ),
    seams: drawSeams(
      createLines(
        '260,198 260,72',
        '192,148 192,104r10 212,72r10 349,72r14 349,148 332,198',
        '368,148 368,128 468,126',
      ),
    ),
    handles: drawDoorHandles(124, 199, 268),
    hinges: drawDoorHinges(88, 260, 349),
    arches: drawWheelArches(
      'trim',
      11,
      createLines('44,80 68,114r8 144,114r8 172,68', '364,66 394,114r8 468,113r8 478,98'),
    ),
    mirror: drawPanel('trim', createRect(331, 148, 12, 21, 4)),
    tailLamp: drawPanel('redLamp', createRect(10, 110, 13, 27, 3)),
    bumpers: drawPanel(
      'steel',
      createRect(4, 72, 36, 16, 4),
      createPolygons('466,90 502,90r5 502,76r4 490,70 466,72'),
    ),
    rockSlider: drawStroke('tube', 6, createLines('188,56 354,56')),
    wheels: drawWheels(WHEEL, 107, 429),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 107, width: 40 }),
    mirrors: drawMirrors(84, 150),
    softTop: drawPanel('trim', createSymmetricPolygon('73,212r12 82,146')),
    window: drawGlass(createSymmetricPolygon('60,199r7 65,158r5')),
    slidingPane: drawStroke('tube', 2.4, createRect(-19, 162, 38, 33, 4)),
    flares: drawPanel('trim', createSymmetricPolygon('102,118r8 109,92r2')),
    bed: drawBody(SHADING, createSymmetricPolygon('86,149r5 86,80')),
    tailgate: drawSeams(
      createLines('-65,149 -65,88r5 65,88r5 65,149'),
      createRect(-52, 97, 104, 20, 5),
    ),
    handle: drawPanel('trim', createRect(-16, 126, 32, 13, 4)),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createRect(69, 108, 20, 30, 4)),
      createRect(-12, 141, 24, 5, 2),
    ),
    reversingLamps: drawFill('clearLamp', createPair(createRect(75, 117, 8, 12, 2))),
    bumper: drawPanel('steel', createSymmetricPolygon('92,86r5 90,68r5 50,63')),
    numberPlate: drawNumberPlate(0, 68),
  }),
};
