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
  drawGlass,
  drawMolding,
  drawPanel,
  drawSeams,
  drawStroke,
  drawWheelArches,
} from '../parts/bodywork';
import { drawFrameRail, drawIndependentAxle } from '../parts/chassis';
import { drawMirrors } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 47, rim: 'fiveSpoke' };
const SHADING = { shoulderY: 141, sillY: 88 };

export const modernShortWheelbase: Vehicle = {
  id: 'modernShortWheelbase',
  group: 'makerC',
  label: 'Modern three-door',
  drawSide: () => ({
    frame: drawFrameRail(44, 400, 52),
    spareWheel: drawSpareTread(WHEEL, { x: 15, y: 124 }),
    roofRail: drawMolding('trim', 5, createLines('62,204 68,213r5 226,212r8 238,203')),
    pillars: drawPanel('trim', createPolygons('32,144 40,196 266,194 304,146')),
    body: drawBody(
      SHADING,
      createPolygons(
        '32,78 28,132r10 32,147 300,147 310,151r6 396,145r24 420,134r14 422,84 410,74 294,58 158,58 42,74',
      ),
    ),
    roof: drawPanel('ivory', createPolygons('38,191 41,206r10 236,205r34 270,194r3 271,190')),
    windows: drawGlass(
      createPolygons(
        '48,152r3 52,186r3 112,186 112,152',
        '176,152r2 176,186r2 260,185r6 286,152r2',
      ),
    ),
    signaturePanel: drawPanel('body', createRect(116, 147, 48, 40, 4)),
    seams: drawSeams(createLines('170,146 170,80r10 288,80r8 294,146', '308,143 412,132')),
    wingVent: drawPanel('trim', createRect(299, 112, 13, 22, 3)),
    handle: drawDoorHandles(123, 179),
    sill: drawPanel('trim', createRect(154, 55, 144, 17, 3)),
    arches: drawWheelArches(
      'trim',
      8,
      createLines('42,74 56,107r22 142,107r22 158,59', '294,59 312,107r22 398,107r22 410,74'),
    ),
    mirror: drawPanel('trim', createRect(268, 148, 18, 18, 5)),
    tailLamps: drawPanel('redLamp', repeatShape(createRect(26, 104, 9, 12, 3), 2, { y: 18 })),
    headlamp: drawPanel('clearLamp', createPolygons('402,128r3 420,128r3 422,112 404,112r3')),
    bumpers: drawPanel(
      'trim',
      createPolygons('22,92r5 46,92 40,68 26,72r5'),
      createPolygons('408,96 430,96r6 428,74r6 412,64'),
    ),
    wheels: drawWheels(WHEEL, 99, 354),
  }),
  drawRear: () => ({
    axle: drawIndependentAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 104, width: 37 }),
    roofRails: drawPanel('trim', createPair(createRect(54, 203, 8, 10, 3))),
    mirrors: drawMirrors(85, 147, { width: 21, height: 18 }),
    haunches: drawPanel('bodyShade', createSymmetricPolygon('101,122r20 103,76')),
    body: drawBody(SHADING, createSymmetricPolygon('75,196 83,148 93,138r10 93,76')),
    glassSurround: drawPanel(
      'tire',
      createSymmetricPolygon('75,194 83,147'),
      createPair(createRect(60, 90, 20, 57, 2)),
    ),
    roof: drawPanel('ivory', createSymmetricPolygon('72,207r14 77,191')),
    window: drawGlass(createSymmetricPolygon('54,186r4 57,152r4')),
    tailLamps: drawStroke(
      'redLamp',
      4,
      createPair(repeatShape(createRect(65, 103, 10, 11, 3), 2, { y: 21 })),
    ),
    markerLamps: drawPanel(
      'redLamp',
      createPair(repeatShape(createRect(83, 105, 7, 8, 2), 2, { y: 20 })),
    ),
    bumper: drawPanel('trim', createSymmetricPolygon('99,89r5 96,64r8 50,60')),
    skidPlate: drawPanel('alloy', createSymmetricPolygon('50,74r3 42,59r4')),
    spareWheel: drawSpareWheel(WHEEL, { x: 0, y: 126 }),
  }),
};
