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
  drawFill,
  drawGlass,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawCargo, drawMirrors } from '../parts/gear';
import { drawFlatSpare, drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 42, rim: 'whiteSteel' };
const SHADING = { shoulderY: 120, sillY: 70 };

export const canvasTop: Vehicle = {
  id: 'canvasTop',
  group: 'makerC',
  label: 'Canvas top',
  drawSide: () => ({
    frame: drawFrameRail(18, 350, 48),
    spareWheel: drawFlatSpare(WHEEL, { x: 292, y: 135 }),
    bonnet: drawPanel('body', createPolygons('236,118 236,138 326,135r14 340,118')),
    doorTop: drawPanel('body', createPolygons('146,126 146,188 224,188 238,134 238,126')),
    body: drawBody(
      SHADING,
      createPolygons('14,62 14,128 238,128 244,122 354,121r14 356,72 350,66 248,56 134,56 30,62'),
    ),
    canvas: drawPanel(
      'canvas',
      createPolygons('13,126 16,203r14 82,200r30 146,204r30 226,194r5 227,185 146,185 146,126'),
    ),
    canvasSeams: drawStroke(
      'bronze',
      1.8,
      createLines('82,199 82,138', '17,185 146,185'),
      repeatShape(createLines('18,136 28,128 38,136'), 6, { x: 20.5 }),
    ),
    window: drawGlass(createPolygons('154,136r3 154,179r3 217,179r3 228,136r3')),
    galvanizedTrim: drawStroke(
      'alloy',
      3.6,
      createLines('14,125 145,125', '239,132 226,187', '188,137 188,178'),
    ),
    seams: drawSeams(createLines('146,126 146,66r5 238,66r5 238,128')),
    handle: drawDoorHandles(103, 153),
    hinges: drawDoorHinges(86, 239),
    arches: drawWheelArches(
      'bodyShade',
      5,
      createLines('30,62 44,96r22 118,96r22 134,57', '248,57 264,96r22 338,96r22 350,67'),
    ),
    tailLamp: drawPanel('redLamp', createRect(9, 88, 7, 11, 3)),
    headlamp: drawPanel('clearLamp', createRect(353, 93, 8, 19, 4)),
    bumpers: drawPanel('alloy', createRect(6, 52, 18, 12, 2), createRect(350, 56, 26, 12, 2)),
    wheels: drawWheels(WHEEL, 81, 300),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 60),
    tires: drawTirePair(WHEEL, { outerX: 88, width: 30 }),
    mirrors: drawMirrors(82, 136, { width: 14, height: 15 }),
    body: drawBody(SHADING, createSymmetricPolygon('80,128 84,116r6 84,62')),
    canvas: drawPanel('canvas', createSymmetricPolygon('30,206r30 73,202r18 81,126')),
    opening: drawPanel('shadow', createSymmetricPolygon('50,180 53,127')),
    windscreen: drawFill('reflection', createPair(createRect(3, 144, 42, 26, 3))),
    seats: drawPanel('trim', createPair(createRect(12, 127, 34, 24, 7))),
    rolledFlap: drawCargo('canvas', { left: -57, right: 57, bottom: 176, top: 190 }),
    ropes: drawStroke('bronze', 1.8, createPair(createLines('60,172 68,162 60,152 70,142 61,131'))),
    tailgate: drawSeams(createRect(-48, 70, 96, 55), createLines('-16,74 -16,120', '16,74 16,120')),
    galvanizedTrim: drawStroke(
      'alloy',
      3.6,
      createLines('-80,125 80,125'),
      createPair(createLines('34,68 34,84')),
    ),
    tailLamps: drawPanel('redLamp', createPair(createCircle(68, 88, 6))),
    indicators: drawPanel('amberLamp', createPair(createCircle(68, 104, 6))),
    crossMember: drawPanel('steel', createSymmetricPolygon('80,65 80,57 40,51')),
    towBall: drawPanel('alloy', createCircle(0, 57, 5)),
  }),
};
