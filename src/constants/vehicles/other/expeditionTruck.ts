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
  drawDoorHandles,
  drawFill,
  drawGlass,
  drawMolding,
  drawPanel,
  drawSeams,
  drawWheelArches,
} from '../parts/bodywork';
import { drawSolidAxle } from '../parts/chassis';
import {
  drawCargo,
  drawJerryCan,
  drawMirrors,
  drawNumberPlate,
  drawRoofBasket,
  drawSandLadder,
  drawSpotlight,
} from '../parts/gear';
import { drawSpareTread, drawTirePair } from '../parts/treads';
import { drawSpareWheel, drawWheels, type Wheel } from '../parts/wheels';

const WHEEL: Wheel = { radius: 54, rim: 'blackSteel' };
const SHADING = { shoulderY: 172, sillY: 138 };

export const expeditionTruck: Vehicle = {
  id: 'expeditionTruck',
  group: 'other',
  label: 'Expedition truck',
  drawSide: () => ({
    frame: drawPanel('shadow', createRect(44, 72, 440, 52, 6)),
    spareWheel: drawSpareTread(WHEEL, { x: 16, y: 220 }),
    livingBox: drawBody(
      SHADING,
      createPolygons('62,120r3 32,148r4 32,272r5 46,286r5 332,286r5 346,272r5 346,120'),
    ),
    mountainGraphic: drawFill(
      'decal',
      createPolygons('34,164 34,172 66,190 80,180 108,201 136,178 152,188 186,172 344,172 344,164'),
    ),
    boxWindowFrames: drawPanel(
      'trim',
      createRect(62, 208, 82, 46, 10),
      createRect(166, 208, 70, 46, 10),
    ),
    edgeGuard: drawMolding('steel', 6, createLines('33,270 46,285r4 332,285r4 345,270')),
    cabRack: drawRoofBasket({ left: 362, right: 452, roofY: 246, legCount: 2 }),
    spotlight: drawSpotlight(467, 262),
    cab: drawBody(
      SHADING,
      createPolygons('356,112 356,247r10 470,247r16 490,180r8 492,104 470,104'),
    ),
    windows: drawGlass(
      createRect(67, 213, 72, 36, 6),
      createRect(171, 213, 60, 36, 6),
      createPolygons('394,188r5 394,233r5 460,233r8 474,180r4 440,180r8'),
    ),
    doors: drawSeams(
      createRect(264, 130, 58, 132, 9),
      createLines('384,128 384,240r6 464,240r10 482,178r6 482,124'),
    ),
    handles: drawDoorHandles(156, 392, 271),
    frontArch: drawWheelArches('trim', 11, createLines('352,84 372,124r16 456,124r16 478,88')),
    rearMudguard: drawWheelArches('trim', 9, createLines('72,82 92,120r12 176,120r12 196,82')),
    fuelTank: drawCargo('alloy', { left: 262, right: 340, bottom: 66, top: 108 }),
    locker: drawPanel('trim', createRect(208, 72, 46, 42, 4)),
    mirror: drawPanel('trim', createRect(468, 190, 12, 36, 4)),
    tailLamp: drawPanel('redLamp', createRect(38, 96, 12, 18, 3)),
    bumper: drawPanel('steel', createPolygons('478,114 506,114r5 506,88r5 482,80')),
    headlamp: drawPanel('clearLamp', createRect(487, 122, 8, 18, 3)),
    wheels: drawWheels(WHEEL, 134, 414),
  }),
  drawRear: () => ({
    axle: drawSolidAxle(WHEEL, 70),
    tires: drawTirePair(WHEEL, { outerX: 110, width: 44 }),
    mirrors: drawMirrors(106, 188, { width: 15, height: 38 }),
    frame: drawPanel('shadow', createRect(-66, 90, 132, 34)),
    mudguards: drawPanel('trim', createPair(createRect(62, 84, 50, 38, 5))),
    livingBox: drawBody(SHADING, createSymmetricPolygon('92,286r5 106,272r5 106,120r3')),
    stripe: drawFill('decal', createRect(-105, 164, 210, 8)),
    edgeGuard: drawMolding('steel', 6, createLines('-105,270 -92,285r4 92,285r4 105,270')),
    markerLamps: drawPanel('redLamp', createPair(createRect(92, 256, 8, 12, 3))),
    bumper: drawPanel('steel', createRect(-104, 88, 208, 20, 4)),
    tailLamps: drawPanel(
      'redLamp',
      createPair(createCircle(76, 98, 6.5), createCircle(60, 98, 6.5)),
    ),
    indicators: drawPanel('amberLamp', createPair(createCircle(92, 98, 6.5))),
    sandLadder: drawSandLadder(-84, 131, 168),
    cradle: drawMolding('steel', 6, createLines('18,208 18,182r4 94,182r4 94,208')),
    jerryCans: [...drawJerryCan(22, 185), ...drawJerryCan(58, 185)],
    spareWheel: drawSpareWheel(WHEEL, { x: -42, y: 226 }),
    numberPlate: drawNumberPlate(0, 91),
  }),
};
