import { listEpisodes } from '../logging/database/episodeTable';
import { splitIntoChunks } from '../logging/database/insertRows';
import { visitSamplePages } from '../logging/database/sampleTable';
import type { StoredSession } from '../logging/database/sessionTable';
import { UserFacingError } from '../logging/logErrors';
import type { IndexedSample } from '../logging/logTypes';
import { createProgressCounter } from '../logging/runJob';
import { getGapMs, hasPosition, splitRouteSegments } from '../logging/sampleGaps';
import { formatFileNameTime, type ExportContext } from './exportFile';
import { formatMetadata, formatTrackName, formatTrackPoints, formatWaypoints } from './gpxElements';

// The builder cannot stream, so the tags of the elements that span chunks are written as text.
const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sidehill" xmlns="http://www.topografix.com/GPX/1/1" xmlns:sidehill="urn:sidehill:gpx:1">
`;

/** Returns the number of waypoints written. */
async function writeWaypoints(
  { database, writeText, reportProgress }: ExportContext,
  session: StoredSession,
): Promise<number> {
  const episodes = (await listEpisodes(database, session.dataSetId)).filter(hasPosition);
  for (const chunk of splitIntoChunks(episodes)) {
    writeText(formatWaypoints(chunk));
    await reportProgress(0);
  }
  return episodes.length;
}

/** Returns the number of segments written. */
async function writeTrackSegments(
  { database, writeText, reportProgress }: ExportContext,
  session: StoredSession,
): Promise<number> {
  const addProgress = createProgressCounter(session.sampleCount, reportProgress);
  let lastPoint: IndexedSample | undefined;
  let segmentCount = 0;

  /** A segment that ends with one page can go on in the next. */
  function isContinuation([firstPoint]: IndexedSample[]): boolean {
    if (!lastPoint || firstPoint?.index !== lastPoint.index + 1) return false;
    return getGapMs(lastPoint, firstPoint, session.intervalSec) === 0;
  }

  await visitSamplePages(database, session, (samples) => {
    for (const points of splitRouteSegments(samples, session.intervalSec)) {
      if (!isContinuation(points)) {
        writeText(segmentCount === 0 ? '<trkseg>\n' : '</trkseg>\n<trkseg>\n');
        segmentCount += 1;
      }
      writeText(formatTrackPoints(points));
      lastPoint = points.at(-1);
    }
    return addProgress(samples.length);
  });
  if (segmentCount > 0) writeText('</trkseg>\n');
  return segmentCount;
}

export async function writeGpx(context: ExportContext, session: StoredSession): Promise<void> {
  const name = `Sidehill ${formatFileNameTime(session.startedAtMs)}`;
  context.writeText(DOCUMENT_START + formatMetadata(name, session.startedAtMs));
  const waypointCount = await writeWaypoints(context, session);
  context.writeText(`<trk>\n${formatTrackName(name)}`);
  const segmentCount = await writeTrackSegments(context, session);
  context.writeText('</trk>\n</gpx>\n');
  if (waypointCount + segmentCount === 0) {
    throw new UserFacingError(
      'This session has no GPS position, so it has no route to export. Export it as CSV instead.',
    );
  }
}
