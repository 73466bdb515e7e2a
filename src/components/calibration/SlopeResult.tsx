import type { ReactElement } from 'react';

import { formatDegrees } from '../../utils/formatters';
import { ColumnPair } from '../common/ColumnPair';
import { PillButton } from '../common/PillButton';
import { returnToGauge } from '../navigation/returnToGauge';
import { LiveReadingCard } from './LiveReadingCard';
import { StepCard } from './StepCard';

interface SlopeResultProps {
  slopeDeg: number;
}

export function SlopeResult({ slopeDeg }: SlopeResultProps): ReactElement {
  return (
    <ColumnPair
      first={<LiveReadingCard />}
      second={
        <>
          <StepCard
            heading="Done"
            title="Level is set"
            explanation={`The ground here slopes ${formatDegrees(slopeDeg)}. The gauge shows that slope now, and will read zero on level ground.`}
          />
          <PillButton icon="checkmark" label="Back to gauge" onPress={returnToGauge} />
        </>
      }
    />
  );
}
