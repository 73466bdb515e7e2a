import type { IndexedSample } from '../logging/logTypes';
import {
  computePageLinks,
  describePageRange,
  loadSamplePage,
  type SamplePageRequest,
} from './samplePage';

/** Loads a page of a session that has one sample a second from time 0. */
function loadPage(sampleCount: number, request: SamplePageRequest) {
  const createSample = (index: number) => ({ index }) as IndexedSample;
  const queries = {
    findNearestSample: async (_sessionId: string, timeMs: number) =>
      sampleCount > 0 ? createSample(Math.round(timeMs / 1000)) : null,
    getSamplePage: async (_sessionId: string, startIndex: number, count: number) =>
      Array.from({ length: Math.min(count, sampleCount - startIndex) }, (_, offset) =>
        createSample(startIndex + offset),
      ),
  };
  return loadSamplePage(queries, { id: 'session', sampleCount }, request);
}

describe('loadSamplePage', () => {
  it('holds 200 samples of a session of 288,000', async () => {
    expect((await loadPage(288_000, { startIndex: 100_000 })).samples).toHaveLength(200);
  });

  it('starts two rows above the selected sample', async () => {
    expect(await loadPage(288_000, { selectedTimeMs: 5_000_000 })).toMatchObject({
      startIndex: 4998,
      selectedIndex: 5000,
    });
  });

  it('hides no rows of a session that fits on one page', async () => {
    expect(await loadPage(200, { selectedTimeMs: 150_000 })).toMatchObject({
      startIndex: 0,
      selectedIndex: 150,
    });
  });

  it('selects nothing in a session without samples', async () => {
    expect(await loadPage(0, { selectedTimeMs: 0 })).toEqual({
      startIndex: 0,
      samples: [],
      selectedIndex: null,
    });
  });
});

describe('computePageLinks', () => {
  it('links to the adjacent pages and to both ends', () => {
    expect(computePageLinks(450, 1000)).toEqual({ first: 0, previous: 250, next: 650, last: 800 });
  });

  it('never links to a negative index', () => {
    expect(computePageLinks(50, 1000).previous).toBe(0);
  });

  it('has no later page once the last sample is shown', () => {
    expect(computePageLinks(900, 1000)).toMatchObject({ next: 900, last: 900 });
  });
});

describe('describePageRange', () => {
  it.each([
    [0, 1, '1 of 1'],
    [0, 11, '1–11 of 11'],
    [1000, 288_000, '1,001–1,200 of 288,000'],
  ])('describes startIndex %d of %d samples as "%s"', (startIndex, sampleCount, expectedText) => {
    expect(describePageRange(startIndex, sampleCount)).toBe(expectedText);
  });
});
