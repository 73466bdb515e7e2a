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
import { drawBody, drawMolding, drawPanel, drawStroke } from '../parts/bodywork';
import { drawCoilSprings, drawIndependentAxle } from '../parts/chassis';
import { drawCargo, drawNumberPlate } from '../parts/gear';
import { drawTirePair } from '../parts/treads';
import { drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 50, rim: 'modular' };
const SHADING = { shoulderY: 134, sillY: 104 };

export const quadBike: Vehicle = {
  id: 'quadBike',
  group: 'other',
  label: 'Quad bike',
  drawSide: () => ({
    frame: drawPanel('shadow', createPolygons('30,116 60,56 110,42 210,42 290,62 300,116')),
    springs: drawCoilSprings(createLines('66,64 88,118', '250,64 236,118')),
    exhaust: drawPanel('alloy', createPolygons('6,102r4 6,116r4 60,110 60,98')),
    engine: drawPanel('steel', createRect(146, 78, 38, 28, 4), createRect(130, 54, 62, 30, 13)),
    coolingFins: drawStroke('alloy', 2.2, repeatShape(createLines('143,88 187,88'), 3, { y: 6 })),
    clutchCover: drawPanel('trim', createCircle(147, 69, 10), createCircle(175, 69, 7)),
    racks: drawStroke(
      'tube',
      5,
      createLines(
        '14,164 18,153r4 86,153',
        '32,153 34,140',
        '72,153 72,140',
        '238,153 298,149r5 303,158',
        '250,152 250,140',
        '286,149 284,136',
      ),
    ),
    cargo: drawCargo('olive', { left: 24, right: 80, bottom: 156, top: 184 }),
    handlebar: drawStroke('tube', 6, createLines('216,150 204,188r8 186,193')),
    grip: drawPanel('trim', createRect(170, 188, 26, 10, 5)),
    body: drawBody(
      SHADING,
      createPolygons(
        '8,122r3 18,142r8 96,142 150,132 176,160r12 216,162r10 234,142r8 292,138r16 314,116r5 306,106 286,116r10 228,116r16 202,92r8 178,104r10 140,104r10 118,92r8 94,118r16 30,118r8',
      ),
    ),
    seat: drawPanel(
      'trim',
      createPolygons('86,140r3 90,160r10 140,153r20 176,163r6 178,152r4 154,130r12'),
    ),
    fenderFlares: drawMolding(
      'trim',
      8,
      createLines('10,118 26,117r6 96,117r22 122,48r8 198,48r8 224,116r24 290,116r10 306,106'),
    ),
    headlamps: drawPanel(
      'clearLamp',
      createPolygons('286,133r2 300,129r4 310,119 290,122r3'),
      createRect(219, 169, 8, 14, 3),
    ),
    instrumentPod: drawPanel('body', createPolygons('202,168r4 204,186r6 221,184 221,167')),
    tailLamp: drawPanel('redLamp', createPolygons('10,126 15,137 28,136r2 26,126r2')),
    bumper: drawStroke('tube', 6, createLines('308,108 322,102r8 318,72r8 298,64')),
    wheels: drawWheels(WHEEL, 58, 260),
  }),
  drawRear: () => ({
    axle: drawIndependentAxle(WHEEL, 52),
    springs: drawCoilSprings(createPair(createLines('42,50 36,108'))),
    tires: drawTirePair(WHEEL, { outerX: 96, width: 46 }),
    handlebar: drawStroke(
      'tube',
      6,
      createLines('-60,196 -30,194r8 -18,180r6 18,180r6 30,194r8 60,196', '0,180 0,150'),
    ),
    grips: drawPanel('trim', createPair(createRect(44, 190, 28, 11, 5))),
    instrumentPod: drawPanel('body', createSymmetricPolygon('17,192r7 21,170r4')),
    fuelTank: drawPanel('bodyShade', createSymmetricPolygon('28,170r14 42,136')),
    frame: drawPanel('shadow', createSymmetricPolygon('30,120 24,74r5')),
    fenderFlares: drawPanel('trim', createPair(createPolygons('44,124 92,128r8 97,106r3 52,110'))),
    body: drawBody(
      SHADING,
      createSymmetricPolygon('30,138 44,143r6 84,141r12 94,116r3 50,118r8 32,100r6'),
    ),
    seat: drawPanel('trim', createSymmetricPolygon('22,162r12 29,134r4')),
    rack: drawStroke(
      'tube',
      5,
      createLines('-72,142 -72,154r6 72,154r6 72,142', '-38,154 -38,142', '38,154 38,142'),
    ),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createPolygons('48,135r2 80,134r4 83,125r2 54,125r3')),
    ),
    numberPlate: drawNumberPlate(0, 110),
    exhaust: drawStroke('alloy', 4, createCircle(14, 89, 7)),
  }),
};
