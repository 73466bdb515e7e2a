import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { GUIDE_PAGE_IDS } from '../../constants/guide/guidePage';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Card } from '../common/Card';
import { ColumnPair } from '../common/ColumnPair';
import { Divider } from '../common/Divider';
import { RowLabel } from '../common/RowLabel';
import { ScreenContainer } from '../common/ScreenContainer';
import { DashboardDrawing } from './drawings/DashboardDrawing';
import { GuidePageRow } from './GuidePageRow';

export function GuideIndexScreen(): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <ScreenContainer title="User guide" isWide={isLandscape}>
      <ColumnPair
        first={
          <Card>
            <DashboardDrawing />
            <RowLabel
              label="Ready for the trail"
              labelVariant="heading"
              hint="Mount the phone, set level and choose your limits. Every page here works without a signal."
            />
          </Card>
        }
        second={
          <Card>
            {GUIDE_PAGE_IDS.map((pageId, index) => (
              <Fragment key={pageId}>
                {index > 0 && <Divider />}
                <GuidePageRow pageId={pageId} onPress={() => router.navigate(`/guide/${pageId}`)} />
              </Fragment>
            ))}
          </Card>
        }
      />
    </ScreenContainer>
  );
}
