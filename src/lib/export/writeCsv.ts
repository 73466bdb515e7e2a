import Papa from 'papaparse';

import { visitSamplePages } from '../logging/database/sampleTable';
import type { StoredSession } from '../logging/database/sessionTable';
import type { LogSample } from '../logging/logTypes';
import { createProgressCounter } from '../logging/runJob';
import { formatDecimal, formatIsoTime, type ExportContext } from './exportFile';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const HEADER = [
  'timestamp',
  'pitch_deg',
  'roll_deg',
  'grade_pct',
  'lat',
  'lon',
  'elevation_m',
  'heading_deg',
];

function toCells(sample: LogSample): string[] {
  const { timeMs, pitchDeg, rollDeg, gradePct, lat, lon, elevationM, headingDeg } = sample;
  const values = [pitchDeg, rollDeg, gradePct, lat, lon, elevationM, headingDeg];
  return [
    formatIsoTime(timeMs),
    ...values.map((value) => (value === null ? '' : formatDecimal(value))),
  ];
}

function formatRows(rows: string[][]): string {
  return Papa.unparse(rows, { newline: LINE_BREAK }) + LINE_BREAK;
}

export async function writeCsv(
  { database, writeText, reportProgress }: ExportContext,
  session: StoredSession,
): Promise<void> {
  const addProgress = createProgressCounter(session.sampleCount, reportProgress);
  writeText(BYTE_ORDER_MARK + formatRows([HEADER]));
  await visitSamplePages(database, session, (samples) => {
    writeText(formatRows(samples.map(toCells)));
    return addProgress(samples.length);
  });
}
