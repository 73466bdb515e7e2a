import { readFileSync } from 'node:fs';

import { VEHICLE_SWATCHES } from '../../src/constants/colorSwatches';
import { colors } from '../../src/constants/theme';
import {
  getGroupVehicles,
  VEHICLE_GROUPS,
  VEHICLES,
} from '../../src/constants/vehicles/vehicleCatalog';
import { createSvgModel } from '../../src/lib/vehicles/createSvgModel';
import type { Vehicle, VehicleDrawing } from '../../src/lib/vehicles/vehicleTypes';
import { writePngFiles } from './writePngFiles';

const FONT_PATH = require.resolve('@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf');

const STYLES = `
  @font-face { font-family: Barlow; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
  * { margin: 0; }
  main { display: flex; gap: 16px; width: max-content; padding: 32px; background: ${colors.canvas}; }
  section { display: grid; gap: 16px; }
  h2 { font: 20px Barlow; letter-spacing: 2px; text-transform: uppercase; color: ${colors.accent}; }
  figure { padding: 20px; border: 1px solid ${colors.border}; border-radius: 16px; background: ${colors.card}; }
  figcaption { margin-top: 12px; font: 20px Barlow; color: ${colors.textMain}; }
  svg { width: 280px; height: 154px; stroke-linecap: round; stroke-linejoin: round; }
  svg + svg { width: 140px; height: 138px; margin-left: 16px; }
`;

function renderDrawing(drawing: VehicleDrawing, bodyColor: string): string {
  const { viewBox, paths } = createSvgModel(drawing, bodyColor);
  const elements = paths.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg viewBox="${viewBox}" preserveAspectRatio="xMidYMax meet">${elements.join('')}</svg>`;
}

function renderVehicle(vehicle: Vehicle): string {
  const swatch = VEHICLE_SWATCHES[VEHICLES.indexOf(vehicle) % VEHICLE_SWATCHES.length];
  const bodyColor = swatch?.color ?? colors.defaultVehicle;
  const views = [vehicle.drawSide(), vehicle.drawRear()].map((drawing) =>
    renderDrawing(drawing, bodyColor),
  );
  return `<figure>${views.join('')}<figcaption>${vehicle.label}</figcaption></figure>`;
}

const sections = VEHICLE_GROUPS.map(
  ({ id, label }) =>
    `<section><h2>${label}</h2>${getGroupVehicles(id).map(renderVehicle).join('')}</section>`,
);

void writePngFiles([
  {
    filePath: 'docs/vehicles.png',
    html: `<style>${STYLES}</style><main>${sections.join('')}</main>`,
  },
]);
