import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import type { LogSession } from '../../lib/logging/logTypes';
import { computeLogTotals } from '../../lib/sessionReview/sessionSummary';
import { formatDuration, formatNumber } from '../../utils/formatters';
import { formatDistance } from '../../utils/positionFormatters';
import { StatTile } from '../common/StatTile';
import { StatRow } from './StatRow';

interface LogTotalsProps {
  sessions: readonly LogSession[];
}

export function LogTotals({ sessions }: LogTotalsProps): ReactElement {
  const distanceUnit = useSettings(({ units }) => units.distance);
  const { durationMs, distanceM } = computeLogTotals(sessions);
  return (
    <StatRow>
      <StatTile label="Sessions" value={formatNumber(sessions.length)} />
      <StatTile label="Time" value={formatDuration(durationMs)} />
      <StatTile label="Distance" {...formatDistance(distanceM, distanceUnit)} />
    </StatRow>
  );
}
