import type { LogSample } from '../logging/logTypes';
import { computeSampleRowLayout, SAMPLE_COLUMNS } from './sampleColumns';

const SAMPLE: LogSample = {
  id: 1,
  timeMs: Date.parse('2027-01-09T11:12:31'),
  pitchDeg: 16.8,
  rollDeg: -31.2,
  gradePct: 30.2,
  lat: 38.57331,
  lon: -109.5219,
  elevationM: 1431,
  headingDeg: 247,
};

function formatCells(sample: LogSample) {
  return SAMPLE_COLUMNS.map(({ formatCell }) => formatCell(sample, 'ft').replace(/\s/g, ' '));
}

describe('SAMPLE_COLUMNS', () => {
  it('shows every logged field', () => {
    expect(formatCells(SAMPLE).join(' | ')).toBe(
      '11:12:31 | 16.8° | −31.2° | 30% | 4,695 ft | 247° | 38.57331° N | 109.52190° W',
    );
  });

  it('shows a dash for each null field', () => {
    const sample = { ...SAMPLE, lat: null, lon: null, elevationM: null, headingDeg: null };

    expect(formatCells(sample).slice(4)).toEqual(['—', '—', '—', '—']);
  });
});

describe('computeSampleRowLayout', () => {
  it.each([
    { rowWidth: 700, fontScale: 1, columnCount: 8 },
    { rowWidth: 334, fontScale: 1, columnCount: 6 },
    { rowWidth: 334, fontScale: 1.3, columnCount: 4 },
    { rowWidth: 264, fontScale: 1, columnCount: 4 },
    { rowWidth: 264, fontScale: 1.6, columnCount: 3 },
  ])(
    'breaks after $columnCount columns at rowWidth $rowWidth and fontScale $fontScale',
    ({ rowWidth, fontScale, columnCount }) => {
      expect(computeSampleRowLayout(rowWidth, fontScale)).toEqual({
        columns: SAMPLE_COLUMNS.slice(0, columnCount),
        overflowColumns: SAMPLE_COLUMNS.slice(columnCount),
      });
    },
  );
});
