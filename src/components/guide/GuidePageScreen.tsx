import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GUIDE_PAGES } from '../../constants/guide/guideCatalog';
import { GUIDE_PAGE_IDS } from '../../constants/guide/guidePage';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Card } from '../common/Card';
import { ScreenContainer } from '../common/ScreenContainer';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { GuidePageRow } from './GuidePageRow';
import { GuideTaskCard } from './GuideTaskCard';

export function GuidePageScreen(): ReactElement {
  const params = useLocalSearchParams<{ pageId: string }>();
  const isLandscape = useIsLandscape();
  const pageId = GUIDE_PAGE_IDS.find((id) => id === params.pageId);
  if (pageId === undefined) return <NotFoundScreen />;

  const { title, tasks } = GUIDE_PAGES[pageId];
  const nextPageId = GUIDE_PAGE_IDS[GUIDE_PAGE_IDS.indexOf(pageId) + 1];
  return (
    <ScreenContainer title={title} isWide={isLandscape}>
      {tasks.map((task) => (
        <GuideTaskCard key={task.title} task={task} />
      ))}
      {nextPageId !== undefined && (
        <Card heading="Read next">
          <GuidePageRow
            pageId={nextPageId}
            onPress={() => router.replace(`/guide/${nextPageId}`)}
          />
        </Card>
      )}
    </ScreenContainer>
  );
}
