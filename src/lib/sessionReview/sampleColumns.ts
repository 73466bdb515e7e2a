import { formatTimeWithSeconds } from '../../utils/dateFormatters';
import { formatDegrees, formatGrade } from '../../utils/formatters';
import { joinQuantity } from '../../utils/joinQuantity';
import {
  formatElevation,
  formatHeading,
  formatLatitude,
  formatLongitude,
} from '../../utils/positionFormatters';
import type { ElevationUnit } from '../../utils/units';
import type { LogSample } from '../logging/logTypes';

export interface SampleColumn {
  label: string;
  /** Replaces `label` in the header, where space is short. */
  abbreviation?: string;
  /** In points at the default text size. Spare width is shared in proportion to it. */
  minWidth: number;
  formatCell: (sample: LogSample, elevationUnit: ElevationUnit) => string;
}

export const SAMPLE_COLUMNS: readonly SampleColumn[] = [
  { label: 'Time', minWidth: 54, formatCell: ({ timeMs }) => formatTimeWithSeconds(timeMs) },
  { label: 'Pitch', minWidth: 47, formatCell: ({ pitchDeg }) => formatDegrees(pitchDeg) },
  { label: 'Roll', minWidth: 47, formatCell: ({ rollDeg }) => formatDegrees(rollDeg) },
  { label: 'Grade', minWidth: 44, formatCell: ({ pitchDeg }) => formatGrade(pitchDeg) },
  {
    label: 'Elevation',
    abbreviation: 'Elev.',
    minWidth: 59,
    formatCell: ({ elevationM }, unit) => joinQuantity(formatElevation(elevationM, unit)),
  },
  {
    label: 'Heading',
    abbreviation: 'Hdg',
    minWidth: 35,
    formatCell: ({ headingDeg }) =>
      formatHeading(headingDeg === null ? null : { headingDeg, north: 'true' }).value,
  },
  { label: 'Latitude', minWidth: 78, formatCell: ({ lat }) => joinQuantity(formatLatitude(lat)) },
  {
    label: 'Longitude',
    minWidth: 86,
    formatCell: ({ lon }) => joinQuantity(formatLongitude(lon)),
  },
];

/** A row may break only after these counts, which keeps related fields together. */
const COLUMN_COUNTS = [8, 6, 4];
const MIN_COLUMN_COUNT = 3;

export interface SampleRowLayout {
  columns: readonly SampleColumn[];
  /** The fields that do not fit as columns. They follow on a second line. */
  overflowColumns: readonly SampleColumn[];
}

export function computeSampleRowLayout(rowWidth: number, fontScale: number): SampleRowLayout {
  const computeWidth = (count: number): number =>
    SAMPLE_COLUMNS.slice(0, count).reduce((sum, { minWidth }) => sum + minWidth * fontScale, 0);
  const columnCount =
    COLUMN_COUNTS.find((count) => computeWidth(count) <= rowWidth) ?? MIN_COLUMN_COUNT;
  return {
    columns: SAMPLE_COLUMNS.slice(0, columnCount),
    overflowColumns: SAMPLE_COLUMNS.slice(columnCount),
  };
}
