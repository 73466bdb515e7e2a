import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSetting } from '../../hooks/useSettings';
import { LOG_INTERVALS_SEC } from '../../lib/settings/settingsSchema';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NoticeBanner } from '../common/NoticeBanner';
import { ScreenContainer } from '../common/ScreenContainer';
import { SegmentedControl } from '../common/SegmentedControl';
import { GuideButton } from '../guide/GuideButton';
import { LoggedFieldsCard } from './LoggedFieldsCard';

const SECONDS_PER_HOUR = 3600;
const INTERVAL_OPTIONS = LOG_INTERVALS_SEC.map((value) => ({ value, label: `${value} s` }));

export function LoggingSettingsScreen(): ReactElement {
  const [intervalSec, setIntervalSec] = useSetting('logIntervalSec');
  const isRecording = useAppStore('logging', ({ recording }) => recording !== null);
  return (
    <ScreenContainer title="Logging" headerAction={<GuideButton pageId="logging" />}>
      <Card heading="Frequency">
        <SegmentedControl
          label="Log a sample every"
          options={INTERVAL_OPTIONS}
          value={intervalSec}
          onChange={setIntervalSec}
        />
        <AppText variant="hint" color={colors.textSecondary}>
          {`${formatCount(SECONDS_PER_HOUR / intervalSec, 'sample')} an hour. A short interval draws a finer graph and route. A long one makes smaller files.`}
        </AppText>
        {isRecording && (
          <NoticeBanner
            tone="info"
            title="A session is being recorded"
            message="A change applies from the next recording."
          />
        )}
      </Card>
      <LoggedFieldsCard />
    </ScreenContainer>
  );
}
