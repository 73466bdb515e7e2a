import { createSvgModel } from '../../lib/vehicles/createSvgModel';
import { computeBounds } from '../../lib/vehicles/shapes';
import { colors } from '../theme';
import { drawTopView, TOP_VIEW_ASPECT_RATIO, TOP_VIEW_WHEEL_POSITIONS } from './topView';

describe('the top view', () => {
  const drawing = drawTopView();
  const { viewBox } = createSvgModel(drawing, colors.defaultVehicle);
  const [minX, minY, width, height] = viewBox.split(' ').map(Number);

  it('fills a box of the exported aspect ratio', () => {
    expect(width / height).toBeCloseTo(TOP_VIEW_ASPECT_RATIO);
  });

  it.each([
    ['frontRight', drawing.frontTires[0].shape[0]],
    ['frontLeft', drawing.frontTires[0].shape[1]],
    ['rearRight', drawing.rearTires[0].shape[0]],
    ['rearLeft', drawing.rearTires[0].shape[1]],
  ] as const)('draws the %s tyre at its exported position', (wheel, tireOutline) => {
    const { left, right, bottom, top } = computeBounds([tireOutline]);

    expect(TOP_VIEW_WHEEL_POSITIONS[wheel]).toEqual({
      x: expect.closeTo(((left + right) / 2 - minX) / width),
      y: expect.closeTo((-(bottom + top) / 2 - minY) / height),
    });
  });
});
