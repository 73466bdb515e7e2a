import type { SqlExecutor } from '../../services/SqlDatabase';
import { findSession } from '../logging/database/sessionTable';
import type { ExportFormat } from '../logging/jobTypes';
import { UserFacingError } from '../logging/logErrors';
import { formatFileNameTime, type ExportDefinition } from './exportFile';
import { writeCsv } from './writeCsv';
import { writeGpx } from './writeGpx';

const FORMATS = {
  csv: { mimeType: 'text/csv', writeSession: writeCsv },
  gpx: { mimeType: 'application/gpx+xml', writeSession: writeGpx },
};

export async function defineSessionExport(
  database: SqlExecutor,
  sessionId: string,
  format: ExportFormat,
): Promise<ExportDefinition> {
  const session = await findSession(database, sessionId);
  if (!session) throw new UserFacingError('This session has been erased.');
  const { mimeType, writeSession } = FORMATS[format];
  return {
    fileName: `sidehill-${formatFileNameTime(session.startedAtMs)}.${format}`,
    mimeType,
    writeContents: (context) => writeSession(context, session),
  };
}
