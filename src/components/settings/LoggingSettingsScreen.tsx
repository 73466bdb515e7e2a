import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSetting } from '../../hooks/useSettings';
import { LOG_INTERVALS_SEC } from '../../lib/settings/settingsSchema';
import { formatCount } from '../../utils/formatters';
import { SECONDS_PER_HOUR } from '../../utils/units';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NoticeBanner } from '../common/NoticeBanner';
import { RadioRow } from '../common/RadioRow';
import { ScreenContainer } from '../common/ScreenContainer';
import { GuideButton } from '../guide/GuideButton';
import { LoggedFieldsCard } from './LoggedFieldsCard';

const MIN_OPTION_WIDTH = 220;

export function LoggingSettingsScreen(): ReactElement {
  const [intervalSec, setIntervalSec] = useSetting('logIntervalSec');
  const isRecording = useAppStore('logging', ({ recording }) => recording !== null);
  return (
    <ScreenContainer title="Logging" headerAction={<GuideButton pageId="logging" />}>
      <Card heading="Frequency">
        <AppText color={colors.textSecondary}>
          A short interval draws a finer graph and route. A long one makes smaller files.
        </AppText>
        <View role="radiogroup" aria-label="Logging frequency" style={styles.options}>
          {LOG_INTERVALS_SEC.map((optionSec) => (
            <View key={optionSec} style={styles.option}>
              <RadioRow
                label={`Every ${optionSec} s`}
                hint={`${formatCount(SECONDS_PER_HOUR / optionSec, 'sample')} an hour`}
                isSelected={optionSec === intervalSec}
                onSelect={() => setIntervalSec(optionSec)}
              />
            </View>
          ))}
        </View>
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

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: MIN_OPTION_WIDTH },
});
