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
  drawWheelArches,
} from '../parts/bodywork';
import { drawSeatBacks, drawSeatProfile, drawSteeringWheel } from '../parts/cabin';
import { drawFrameRail, drawSolidAxle } from '../parts/chassis';
import { drawMirrors, drawNumberPlate } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 50, rim: 'beadlock' };
const SHADING = { shoulderY: 136, sillY: 82 };

export const twoDoorOpenTop: Vehicle = {
  id: 'twoDoorOpenTop',
  group: 'makerA',
  label: 'Two-door open top',
  drawSide: () => ({
    frame: drawFrameRail(40, 384, 62),
    spareWheel: drawSpareTread(WHEEL, { x: 15, y: 132 }),
    interior: drawPanel('shadow', createRect(150, 84, 100, 20)),
    seat: drawSeatProfile(168, 98),
    steeringWheel: drawSteeringWheel(228, 150),
    rollCage: drawMolding('trim', 9, createLines('44,138 66,208r22 240,208', '138,138 142,206')),
    windscreen: drawMolding('body', 9, createLines('260,146 242,210')),
    headlamp: drawPanel('clearLamp', createRect(364, 118, 10, 19, 4)),
    body: drawBody(
      SHADING,
      createPolygons(
        '32,80 32,142r6 152,142r5 164,90r26 244,90r16 248,149r3 356,144r10 368,138r6 368,112 296,112 270,68 156,68 130,112 58,112 38,80',
      ),
    ),
    seams: drawSeams(createLines('272,147 272,125 368,124')),
    bonnetLatch: drawFill('trim', createRect(342, 120, 6, 14, 2)),
    arches: drawWheelArches(
      'trim',
      11,
      createLines('36,84 58,116r8 130,116r8 158,70', '268,70 298,116r8 376,114r6 383,102'),
    ),
    mirror: drawPanel('trim', createRect(250, 156, 11, 21, 4)),
    tailLamp: drawPanel('redLamp', createRect(27, 110, 10, 20, 3)),
    bumperHoop: drawStroke('tube', 5, createLines('404,84 420,126r8 398,92')),
    winch: drawPanel('trim', createRect(380, 90, 22, 15, 6)),
    bumpers: drawPanel('steel', createRect(20, 68, 28, 15, 4), createRect(372, 74, 36, 16, 4)),
    rockSlider: drawStroke('tube', 6, createLines('170,59 258,59')),
    wheels: drawWheels(WHEEL, 95, 334),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 110, width: 44 }),
    mirrors: drawMirrors(78, 152),
    windscreen: drawMolding('body', 7, createLines('-68,140 -62,197r8 62,197r8 68,140')),
    seats: drawSeatBacks(38, 98),
    rollCage: drawMolding('trim', 10, createLines('-76,140 -68,209r20 68,209r20 76,140')),
    flares: drawPanel('trim', createSymmetricPolygon('98,120r8 105,98r2')),
    body: drawBody(SHADING, createSymmetricPolygon('82,142r7 82,78')),
    tailgate: drawSeams(createLines('-52,142 -52,88r6 52,88r6 52,142')),
    tailLamps: drawPanel('redLamp', createPair(createRect(61, 108, 17, 21, 2))),
    reversingLamps: drawFill('clearLamp', createPair(createRect(63, 110, 13, 5))),
    numberPlate: drawNumberPlate(-60, 87),
    bumper: drawPanel('steel', createRect(-80, 66, 160, 15, 4)),
    shackles: drawStroke('redLamp', 3.4, createPair(createCircle(46, 65, 6))),
    spareWheel: drawSpareWheel(WHEEL, { x: 8, y: 124 }),
  }),
};
