import { computeBubbleOffset } from './bubbleOffset';

describe('computeBubbleOffset', () => {
  it('moves the bubble right when the left side is low', () => {
    expect(computeBubbleOffset({ noseUpDeg: 0, leftDownDeg: 1.5 }).x).toBe(0.5);
  });

  it('moves the bubble toward the nose when the nose is high', () => {
    expect(computeBubbleOffset({ noseUpDeg: 1.5, leftDownDeg: 0 }).y).toBe(-0.5);
  });

  it('keeps the bubble inside the rim at the steepest slope', () => {
    const { x, y } = computeBubbleOffset({ noseUpDeg: -90, leftDownDeg: 180 });
    expect(Math.hypot(x, y)).toBeLessThan(1);
  });
});
