import type { ReactElement } from 'react';

import { GUIDE_PAGES } from '../../constants/guide/guideCatalog';
import type { GuidePageId } from '../../constants/guide/guidePage';
import type { IconName } from '../common/Icon';
import { SettingRow } from '../common/SettingRow';

const PAGE_ICONS: Record<GuidePageId, IconName> = {
  mounting: 'phone-portrait-outline',
  calibration: 'locate-outline',
  modes: 'options-outline',
  alarms: 'notifications-outline',
  trip: 'compass-outline',
  logging: 'pulse-outline',
  safety: 'shield-checkmark-outline',
};

interface GuidePageRowProps {
  pageId: GuidePageId;
  onPress: () => void;
}

export function GuidePageRow({ pageId, onPress }: GuidePageRowProps): ReactElement {
  const { title, summary } = GUIDE_PAGES[pageId];
  return <SettingRow icon={PAGE_ICONS[pageId]} label={title} hint={summary} onPress={onPress} />;
}
