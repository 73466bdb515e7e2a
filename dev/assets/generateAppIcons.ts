import { colors } from '../../src/constants/theme';
import { MARK_RADIUS, MARK_SVG } from './appMark';
import { writePngFiles, type PngSource } from './writePngFiles';

const ICON_SIZE_PX = 1024;
/** Android shows the middle 72 dp of a 108 dp layer, and every mask keeps a 66 dp circle. */
const ADAPTIVE_MARK_RATIO = 58 / 108;

interface IconOptions {
  /** The mark's diameter as a fraction of the image's width. */
  markRatio: number;
  style?: string;
}

function createIcon(name: string, { markRatio, style = '' }: IconOptions): PngSource {
  const halfSize = MARK_RADIUS / markRatio;
  const viewBox = [-halfSize, -halfSize, 2 * halfSize, 2 * halfSize].join(' ');
  return {
    filePath: `assets/images/${name}.png`,
    html: `<svg width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" viewBox="${viewBox}" style="${style}">${MARK_SVG}</svg>`,
  };
}

void writePngFiles([
  createIcon('icon', { markRatio: 0.8, style: `background: ${colors.canvas}` }),
  createIcon('adaptive-icon', { markRatio: ADAPTIVE_MARK_RATIO }),
  createIcon('monochrome-icon', {
    markRatio: ADAPTIVE_MARK_RATIO,
    style: 'filter: brightness(0) invert(1)',
  }),
  createIcon('splash-icon', { markRatio: 0.9 }),
]);
