import type { ReactElement } from 'react';

import type { GuideTask } from '../../constants/guide/guidePage';
import { ColumnPair } from '../calibration/ColumnPair';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GUIDE_DRAWINGS } from './guideDrawings';
import { GuideMarkdown } from './GuideMarkdown';

interface GuideTaskCardProps {
  task: GuideTask;
}

export function GuideTaskCard({ task }: GuideTaskCardProps): ReactElement {
  return (
    <Card>
      <ColumnPair
        first={
          <>
            <AppText variant="heading" role="heading">
              {task.title}
            </AppText>
            {task.drawingId !== undefined && GUIDE_DRAWINGS[task.drawingId]}
          </>
        }
        second={<GuideMarkdown markdown={task.markdown} />}
      />
    </Card>
  );
}
