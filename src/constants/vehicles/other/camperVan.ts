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
import { drawCargo, drawMirrors, drawNumberPlate, drawRoofRack } from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 45, rim: 'blackSteel' };
const SHADING = { shoulderY: 146, sillY: 92 };

export const camperVan: Vehicle = {
  id: 'camperVan',
  group: 'other',
  label: 'Camper van',
  drawSide: () => ({
    frame: drawFrameRail(50, 470, 46),
    storageBox: drawPanel('alloy', createRect(6, 106, 26, 84, 5)),
    spareWheel: drawSpareTread(WHEEL, { x: 14, y: 128 }),
    roofRack: drawRoofRack({ left: 56, right: 330, roofY: 262, legCount: 5 }),
    body: drawBody(
      SHADING,
      createPolygons(
        '30,66 28,150 36,263r16 340,263r40 378,226r20 436,156r8 490,136r20 504,112r10 504,72 484,64 374,54 186,54 76,60',
      ),
    ),
    awning: drawCargo('canvas', { left: 84, right: 312, bottom: 245, top: 258 }),
    windows: drawGlass(
      createRect(62, 180, 100, 32, 12),
      createRect(200, 160, 108, 56, 7),
      createPolygons('328,158r5 328,216r6 370,216r12 416,158r4 404,148r8'),
    ),
    windscreen: drawGlass(createPolygons('377,224r2 382,221 435,157 427,157r2')),
    seams: drawSeams(
      createRect(190, 76, 127, 160, 6),
      createLines('317,223 370,223r8 422,157r6 418,112', '440,150 470,130'),
    ),
    doorRail: drawStroke('trim', 3.4, createLines('72,152 190,152')),
    handles: drawDoorHandles(128, 292, 326),
    cladding: drawPanel('trim', createPolygons('30,66 30,84 480,84 484,64 374,54 186,54 76,60')),
    arches: drawWheelArches(
      'trim',
      10,
      createLines('76,62 86,103r34 174,103r36 186,56', '374,56 386,103r36 474,103r34 484,66'),
    ),
    mirror: drawPanel('trim', createRect(398, 154, 14, 30, 5)),
    tailLamp: drawPanel('redLamp', createRect(27, 94, 11, 52, 3)),
    headlamp: drawPanel('clearLamp', createPolygons('464,134r2 493,130r5 502,114 482,118r8')),
    bumpers: drawPanel(
      'trim',
      createRect(18, 60, 30, 18, 4),
      createPolygons('486,102 512,102r8 512,70r8 488,60'),
    ),
    sideStep: drawStroke('tube', 6, createLines('200,47 362,47')),
    wheels: drawWheels(WHEEL, 130, 430),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 104, width: 35 }),
    roofRack: drawRoofRack({ left: -72, right: 72, roofY: 262, legCount: 2 }),
    awning: drawPanel('canvas', createRect(78, 244, 18, 16, 6)),
    mirrors: drawMirrors(96, 154, { width: 18, height: 32 }),
    body: drawBody(SHADING, createSymmetricPolygon('80,264r26 97,150r30 97,64')),
    windows: drawGlass(createPair(createPolygons('7,164r5 7,220r5 68,220r9 75,164r6'))),
    doors: drawSeams(
      createSymmetricPolygon('71,246r14 83,150r20 82,76'),
      createLines('0,246 0,76'),
    ),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createRect(84, 92, 12, 56, 4)),
      createRect(-16, 251, 32, 6, 3),
    ),
    reversingLamps: drawFill('clearLamp', createPair(createRect(85, 114, 10, 11))),
    storageBox: drawCargo('alloy', { left: -76, right: -10, bottom: 106, top: 190 }),
    numberPlate: drawNumberPlate(-46, 85),
    bumper: drawPanel('trim', createSymmetricPolygon('100,78r5 98,56r6')),
    spareWheel: drawSpareWheel(WHEEL, { x: 41, y: 124 }),
  }),
};
