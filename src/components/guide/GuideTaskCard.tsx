import type { ReactElement } from 'react';

import type { GuideTask } from '../../constants/guide/guidePage';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ColumnPair } from '../common/ColumnPair';
import { GUIDE_DRAWINGS } from './guideDrawings';
import { GuideMarkdown } from './GuideMarkdown';

interface GuideTaskCardProps {
  task: GuideTask;
}

export function GuideTaskCard({ task }: GuideTaskCardProps): ReactElement {
  const steps = <GuideMarkdown markdown={task.markdown} />;
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {task.title}
      </AppText>
      {task.drawingId === undefined ? (
        steps
      ) : (
        <ColumnPair first={GUIDE_DRAWINGS[task.drawingId]} second={steps} />
      )}
    </Card>
  );
}
