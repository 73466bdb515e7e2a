import {
  createCircle,
  createLines,
  createPair,
  createPolygons,
  createRect,
  createSymmetricPolygon,
  repeatShape,
} from '../../../lib/vehicles/shapes';
import type { Vehicle } from '../../../lib/vehicles/vehicleTypes';
import {
  drawBody,
  drawDoorHandles,
  drawDoorHinges,
  drawGlass,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 45, rim: 'whiteSteel' };
const SHADING = { shoulderY: 136, sillY: 78 };

export const classicHardtop: Vehicle = {
  id: 'classicHardtop',
  group: 'makerB',
  label: 'Classic hardtop',
  drawSide: () => ({
    frame: drawPanel('shadow', createPolygons('34,76 44,56 384,62 384,76 366,78 366,104 270,104')),
    spareWheel: drawSpareTread(WHEEL, { x: 15, y: 118 }),
    headlamp: drawPanel('clearLamp', createRect(366, 106, 12, 20, 5)),
    body: drawBody(
      SHADING,
      createPolygons(
        '30,70r4 30,140 35,200 250,200 262,144 350,139r18 371,132r12 371,102 292,102 266,62 154,62 44,70',
      ),
    ),
    roof: drawPanel('ivory', createPolygons('31,197 34,215r18 232,215r26 258,200r3 258,197')),
    windows: drawGlass(
      createPolygons('32,150 35,188 52,188r9 52,150r9', '174,148r6 174,189r6 238,189r6 247,148r5'),
      createRect(64, 149, 92, 40, 8),
    ),
    windowBars: drawStroke('tube', 2, createLines('224,149 224,188')),
    seams: drawSeams(
      createLines(
        '165,196 165,90r22 186,70r14 252,70r8 255,142 244,196',
        '30,141 165,141',
        '274,143 274,122 371,120',
      ),
    ),
    louvers: drawStroke(
      'bodyEdge',
      2.4,
      repeatShape(createLines('288,110 304,110', '288,115 304,115'), 2, { x: 22 }),
    ),
    handle: drawDoorHandles(120, 173),
    hinges: drawDoorHinges(92, 254),
    rearArch: drawWheelArches('bodyShade', 7, createLines('44,70 64,102r12 132,102r12 154,64')),
    frontWing: drawWheelArches('body', 9, createLines('262,62 290,103r12 368,103r14 382,88')),
    indicator: drawPanel('amberLamp', createRect(346, 108, 14, 9, 4)),
    mirror: drawPanel('alloy', createRect(250, 150, 9, 20, 4)),
    tailLamp: drawPanel('redLamp', createRect(28, 78, 9, 12, 3)),
    runningBoard: drawPanel('steel', createRect(160, 54, 104, 7, 3)),
    bumpers: drawPanel('alloy', createRect(20, 58, 22, 13, 4), createRect(376, 62, 28, 15, 3)),
    wheels: drawWheels(WHEEL, 98, 328),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 64),
    tires: drawTirePair(WHEEL, { outerX: 97, width: 35 }),
    mirrors: drawMirrors(82, 148, { width: 15, height: 20 }),
    body: drawBody(SHADING, createSymmetricPolygon('77,200 82,140 82,68r6')),
    roof: drawPanel('ivory', createSymmetricPolygon('40,217r30 78,213r16 81,197')),
    windows: drawGlass(
      createPair(createRect(5, 150, 43, 38, 7), createPolygons('60,150r9 60,188r9 77,188 80,150')),
    ),
    doors: drawSeams(
      createRect(-54, 74, 108, 120, 5),
      createLines('0,194 0,74', '-82,141 -54,141', '54,141 82,141'),
    ),
    numberPlate: drawNumberPlate(-30, 108),
    tailLamps: drawPanel('redLamp', createPair(createRect(58, 76, 21, 10, 3))),
    indicators: drawPanel('amberLamp', createPair(createCircle(71, 95, 5))),
    crossMember: drawPanel('trim', createRect(-74, 58, 148, 11, 2)),
    bumperettes: drawPanel('alloy', createPair(createRect(38, 56, 40, 14, 5))),
    spareWheel: drawSpareWheel(WHEEL, { x: 30, y: 116 }),
  }),
};
