import { createSvgModel } from './createSvgModel';
import { createLines, createPolygons } from './shapes';

const BODY = [{ shape: createPolygons('0,0 40,0 40,20'), fill: 'body' }] as const;
const RACK = [{ shape: createLines('0,30 40,30'), stroke: 'tube', strokeWidth: 4 }] as const;

describe('createSvgModel', () => {
  it('writes a layer as one path in the body colour, with y pointing down', () => {
    expect(createSvgModel({ body: BODY }, '#356fb5').paths).toEqual([
      { d: 'M0 0L40 0L40 -20Z', fill: '#356fb5', stroke: 'none', strokeWidth: 0 },
    ]);
  });

  it('paints parts in the order of their keys', () => {
    const { paths } = createSvgModel({ rack: RACK, body: BODY }, '#356fb5');

    expect(paths.map((path) => path.fill)).toEqual(['none', '#356fb5']);
  });

  it('includes half of each stroke in the view box', () => {
    expect(createSvgModel({ body: BODY, rack: RACK }, '#356fb5').viewBox).toBe('-2 -32 44 32');
  });

  it('ignores a layer with an empty shape', () => {
    const drawing = { body: BODY, sill: [{ shape: [], fill: 'bodyShade' }] } as const;

    expect(createSvgModel(drawing, '#356fb5')).toEqual(createSvgModel({ body: BODY }, '#356fb5'));
  });
});
