import type { FileStorage, FileWriter } from '../../services/FileStorage';
import type { SqlExecutor } from '../../services/SqlDatabase';
import { padTwoDigits } from '../../utils/formatters';
import type { ReportProgress } from '../logging/runJob';

export interface ExportContext {
  database: SqlExecutor;
  writeText: FileWriter['writeText'];
  reportProgress: ReportProgress;
}

export interface ExportDefinition {
  fileName: string;
  mimeType: string;
  writeContents: (context: ExportContext) => Promise<void>;
}

interface ExportedFile {
  uri: string;
  mimeType: string;
}

export function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Formats as `2027-01-09-104200` in the phone's time zone, which the log also shows. */
export function formatFileNameTime(timeMs: number): string {
  const date = new Date(timeMs);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const timeParts = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return `${dateParts.map(padTwoDigits).join('-')}-${timeParts.map(padTwoDigits).join('')}`;
}

/** Formats with a decimal point and no exponent, which JavaScript would use below 1e-6. */
export function formatDecimal(value: number): string {
  return Math.abs(value) < 1e-6 ? '0' : String(value);
}

/** Streams an export into a temporary file. A failed or canceled export leaves no file. */
export async function writeExportFile(
  fileStorage: FileStorage,
  { fileName, mimeType, writeContents }: ExportDefinition,
  context: Omit<ExportContext, 'writeText'>,
): Promise<ExportedFile> {
  await context.reportProgress(0);
  const writer = await fileStorage.createTemporaryFile(fileName);
  try {
    await writeContents({ ...context, writeText: writer.writeText }).finally(writer.close);
    await context.reportProgress(1);
  } catch (error) {
    await fileStorage.deleteTemporaryFile(writer.uri);
    throw error;
  }
  return { uri: writer.uri, mimeType };
}
