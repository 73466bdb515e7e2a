import { formatNumber } from '../../utils/formatters';
import type { LoggingController } from '../logging/loggingController';
import type { IndexedSample } from '../logging/logTypes';

/** The table never holds more samples than this, whatever the length of the session. */
export const SAMPLE_PAGE_SIZE = 200;
/** The number of rows shown above the selected sample. */
const CONTEXT_ROW_COUNT = 2;

/** A page is addressed by its first row, or by the time of a sample to select. */
export type SamplePageRequest = { startIndex: number } | { selectedTimeMs: number };

export interface SamplePage {
  startIndex: number;
  samples: IndexedSample[];
  selectedIndex: number | null;
}

type SampleQueries = Pick<LoggingController, 'findNearestSample' | 'getSamplePage'>;

export async function loadSamplePage(
  queries: SampleQueries,
  session: { id: string; sampleCount: number },
  request: SamplePageRequest,
): Promise<SamplePage> {
  async function loadRows(startIndex: number, selectedIndex: number | null): Promise<SamplePage> {
    const samples = await queries.getSamplePage(session.id, startIndex, SAMPLE_PAGE_SIZE);
    return { startIndex, samples, selectedIndex };
  }

  if ('startIndex' in request) return loadRows(request.startIndex, null);
  const sample = await queries.findNearestSample(session.id, request.selectedTimeMs);
  if (sample === null) return loadRows(0, null);
  const hasOnePage = session.sampleCount <= SAMPLE_PAGE_SIZE;
  return loadRows(hasOnePage ? 0 : Math.max(0, sample.index - CONTEXT_ROW_COUNT), sample.index);
}

/** The start index of each neighbouring page. Where none exists, the current start index. */
export type PageLinks = Record<'first' | 'previous' | 'next' | 'last', number>;

export function computePageLinks(startIndex: number, sampleCount: number): PageLinks {
  const isLastPage = startIndex + SAMPLE_PAGE_SIZE >= sampleCount;
  return {
    first: 0,
    previous: Math.max(0, startIndex - SAMPLE_PAGE_SIZE),
    next: isLastPage ? startIndex : startIndex + SAMPLE_PAGE_SIZE,
    last: isLastPage ? startIndex : sampleCount - SAMPLE_PAGE_SIZE,
  };
}

/** Formats as "201–400 of 2,890". */
export function describePageRange(startIndex: number, sampleCount: number): string {
  const firstRow = formatNumber(startIndex + 1);
  const lastRow = formatNumber(Math.min(startIndex + SAMPLE_PAGE_SIZE, sampleCount));
  const range = firstRow === lastRow ? firstRow : `${firstRow}–${lastRow}`;
  return `${range} of ${formatNumber(sampleCount)}`;
}
