import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import type { LogSession } from '../../lib/logging/logTypes';
import { computeDurationMs, computeMaxMagnitudeDeg } from '../../lib/sessionReview/sessionSummary';
import { formatDuration, formatNumber, formatTilt } from '../../utils/formatters';
import { formatDistance } from '../../utils/positionFormatters';
import { Card } from '../common/Card';
import { StatTile } from '../common/StatTile';
import { StatRow } from '../log/StatRow';

interface SummaryCardProps {
  session: LogSession;
  isWide: boolean;
}

export function SummaryCard({ session, isWide }: SummaryCardProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  // The inner rows make the tiles wrap in pairs.
  return (
    <Card>
      <StatRow>
        <StatRow>
          <StatTile label="Duration" value={formatDuration(computeDurationMs(session))} />
          <StatTile label="Distance" {...formatDistance(session.distanceM, units.distance)} />
        </StatRow>
        <StatRow>
          <StatTile
            label="Max roll"
            value={formatTilt(computeMaxMagnitudeDeg(session, 'roll'), units.angle)}
          />
          <StatTile
            label="Max pitch"
            value={formatTilt(computeMaxMagnitudeDeg(session, 'pitch'), units.angle)}
          />
        </StatRow>
        {isWide && (
          <StatRow>
            <StatTile label="Samples" value={formatNumber(session.sampleCount)} />
            <StatTile label="Interval" value={String(session.intervalSec)} unit="s" />
          </StatRow>
        )}
      </StatRow>
    </Card>
  );
}
