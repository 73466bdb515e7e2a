import { clipToBand } from './clipToBand';
import { computeBounds, createPolygons, createRect } from './shapes';

const TRIANGLE = createPolygons('0,0 40,0 20,40');

describe('clipToBand', () => {
  it('cuts sloping edges where they cross a level band', () => {
    const strip = clipToBand(TRIANGLE, { bottom: 20, top: 30 });

    expect(computeBounds(strip)).toEqual({ left: 10, right: 30, bottom: 20, top: 30 });
  });

  it('cuts a diagonal strip for a band with a slope', () => {
    const strip = clipToBand(createRect(0, 0, 64, 16), { bottom: -32, top: -16, slope: 2 });

    expect(computeBounds(strip)).toEqual({ left: 8, right: 24, bottom: 0, top: 16 });
  });

  it('drops a polygon that lies outside the band', () => {
    expect(clipToBand(TRIANGLE, { bottom: 50, top: 60 })).toEqual([]);
  });
});
