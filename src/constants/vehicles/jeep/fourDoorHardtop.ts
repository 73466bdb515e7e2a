import {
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
  drawFill,
  drawGlass,
  drawMolding,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawRoofRack } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 49, rim: 'modular' };
const SHADING = { shoulderY: 141, sillY: 84 };

export const fourDoorHardtop: Vehicle = {
  id: 'fourDoorHardtop',
  group: 'makerA',
  label: 'Four-door hardtop',
  drawSide: () => ({
    frame: drawFrameRail(40, 420, 60),
    spareWheel: drawSpareTread(WHEEL, { x: 15, y: 130 }),
    roofRack: drawRoofRack({ left: 46, right: 252, roofY: 212, legCount: 4 }),
    body: drawBody(
      SHADING,
      createPolygons(
        '32,78 32,146 37,212r10 270,212r8 294,150 398,143r10 412,136r8 414,110 330,110 304,64 164,64 136,110 62,110 40,78',
      ),
    ),
    roof: drawPanel('ivory', createPolygons('36,201 37,212r10 270,212r8 274,201')),
    windows: drawGlass(
      createPolygons(
        '46,152r6 49,194r6 108,194r6 108,152r6',
        '124,152r6 124,194r6 182,194r6 182,152r6',
        '197,152r6 197,194r6 262,194r5 277,152r4',
      ),
    ),
    seams: drawSeams(
      createLines(
        '116,201 116,118',
        '189,201 189,72',
        '160,72 284,72r14 284,148 266,201',
        '32,146 116,146',
        '304,149 304,128 412,126',
      ),
    ),
    handles: drawDoorHandles(124, 123, 197),
    hinges: drawDoorHinges(88, 189, 284),
    headlamp: drawPanel('clearLamp', createRect(409, 116, 8, 20, 4)),
    arches: drawWheelArches(
      'trim',
      11,
      createLines('38,80 62,114r8 136,114r8 165,66', '303,66 334,114r8 412,113r8 422,98'),
    ),
    snorkel: drawMolding('trim', 8, createLines('322,137 302,140r8 278,206r6 291,207')),
    mirror: drawPanel('trim', createRect(266, 148, 12, 21, 4)),
    tailLamp: drawPanel('redLamp', createRect(28, 108, 10, 24, 3)),
    bumpers: drawPanel(
      'steel',
      createRect(18, 66, 32, 15, 4),
      createPolygons('408,90 446,90r5 446,76r4 434,70 408,72'),
    ),
    rockSlider: drawStroke('tube', 6, createLines('176,56 292,56')),
    wheels: drawWheels(WHEEL, 100, 370),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 108, width: 41 }),
    roofRack: drawRoofRack({ left: -72, right: 72, roofY: 212, legCount: 2 }),
    mirrors: drawMirrors(85, 148),
    flares: drawPanel('trim', createSymmetricPolygon('102,118r8 110,92r2')),
    body: drawBody(SHADING, createSymmetricPolygon('75,212r12 85,146 85,76')),
    roof: drawPanel('ivory', createSymmetricPolygon('75,212r11 76.7,201')),
    window: drawGlass(createSymmetricPolygon('63,194r7 69,152r5')),
    seams: drawSeams(createLines('-85,146 85,146', '-58,146 -58,86r6 58,86r6 58,146')),
    hinges: drawFill('trim', repeatShape(createRect(36, 98, 27, 7, 2), 2, { y: 26 })),
    tailLamps: drawPanel('redLamp', createPair(createRect(65, 104, 18, 27, 4))),
    reversingLamps: drawFill('clearLamp', createPair(createRect(70, 114, 8, 7, 2))),
    bumper: drawPanel('steel', createSymmetricPolygon('94,80r5 92,66r5 60,62')),
    brakeLamp: drawPanel('redLamp', createRect(-12, 168, 24, 8, 3)),
    spareWheel: drawSpareWheel(WHEEL, { x: 0, y: 126 }),
  }),
};
