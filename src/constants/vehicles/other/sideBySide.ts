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
  drawFill,
  drawMolding,
  drawPanel,
  drawSeams,
  drawStroke,
} from '../parts/bodywork';
import { drawSeatBacks, drawSeatProfile, drawSteeringWheel } from '../parts/cabin';
import { drawCoilSprings, drawIndependentAxle } from '../parts/chassis';
import { drawMirrors } from '../parts/gear';
import { drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 44, rim: 'beadlock' };
const SHADING = { shoulderY: 118, sillY: 78 };

export const sideBySide: Vehicle = {
  id: 'sideBySide',
  group: 'other',
  label: 'Side-by-side',
  drawSide: () => ({
    engine: drawPanel('shadow', createPolygons('30,112 56,62 110,46 250,46 318,66 326,100')),
    springs: drawCoilSprings(createLines('56,60 78,112', '288,60 274,108')),
    seat: drawSeatProfile(136, 78),
    steeringWheel: drawSteeringWheel(204, 128),
    rollCage: drawMolding(
      'steel',
      7,
      createLines('34,128 100,182r12 192,182r16 252,120', '104,120 112,182'),
    ),
    roof: drawPanel('trim', createPolygons('88,183 96,192r5 186,192r14 212,180 186,184')),
    lightBar: drawPanel('clearLamp', createRect(201, 172, 10, 8, 3)),
    tub: drawPanel('trim', createPolygons('88,110 108,42r8 232,42r8 256,104 236,118')),
    body: drawBody(
      SHADING,
      createPolygons(
        '10,124r2 22,136r4 104,132r6 138,112r6 206,108r6 236,128r6 296,120r20 334,102r4 328,92 270,102r10 244,90 222,62r6 138,60r8 112,80 90,108r8 36,110',
      ),
    ),
    door: drawSeams(createLines('116,122 124,88r8 142,68r6 214,69r6 232,104 226,120')),
    graphic: drawFill('decal', createPolygons('136,98 214,98 208,90 156,86')),
    intake: drawFill('trim', createPolygons('66,126 102,124 108,108 94,116')),
    tailLamp: drawPanel('redLamp', createPolygons('11,123 17,130 38,124 34,118')),
    headlamp: drawPanel('clearLamp', createPolygons('298,114 326,106 331,99 306,104')),
    bumper: drawStroke('tube', 5, createLines('322,92 340,88r6 336,66r6 318,60')),
    wheels: drawWheels(WHEEL, 48, 296),
  }),
  drawRear: () => ({
    axle: drawIndependentAxle(WHEEL, 72),
    springs: drawCoilSprings(createPair(createLines('62,44 46,108'))),
    tires: drawTirePair(WHEEL, { outerX: 104, width: 35 }),
    mirrors: drawMirrors(65, 150, { width: 20, height: 12 }),
    seats: drawSeatBacks(30, 84),
    rollCage: drawMolding(
      'steel',
      7,
      createLines('-70,126 -56,184r12 56,184r12 70,126', '-54,180 0,134 54,180'),
    ),
    roof: drawPanel('trim', createSymmetricPolygon('54,194r8 63,184')),
    engine: drawPanel('trim', createSymmetricPolygon('46,112 28,64r6')),
    body: drawBody(
      SHADING,
      createSymmetricPolygon('36,126 50,135r4 80,133r6 90,110r3 66,108 46,96r4'),
    ),
    grille: drawPanel('shadow', createSymmetricPolygon('26,118r3 32,102r3')),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createPolygons('42,118 52,127 79,126 82,118 56,119 48,112')),
    ),
    exhausts: drawStroke('alloy', 3, createPair(createCircle(11, 84, 6))),
  }),
};
