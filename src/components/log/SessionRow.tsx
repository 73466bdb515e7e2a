import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useIsSessionRecording } from '../../hooks/useIsSessionRecording';
import { useSessionTitle } from '../../hooks/useSessionTitle';
import { useSettings } from '../../hooks/useSettings';
import type { SessionListItem } from '../../lib/logging/logTypes';
import { computeDurationMs } from '../../lib/sessionReview/sessionSummary';
import { formatCount, formatDuration } from '../../utils/formatters';
import { joinQuantity } from '../../utils/joinQuantity';
import { formatDistance } from '../../utils/positionFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { PressableArea } from '../common/PressableArea';
import { LevelChip } from './LevelChip';
import { MaxTiltBar } from './MaxTiltBar';

interface SessionRowProps {
  session: SessionListItem;
}

export function SessionRow({ session }: SessionRowProps): ReactElement {
  const title = useSessionTitle(session);
  const isRecording = useIsSessionRecording(session.id);
  const distanceUnit = useSettings(({ units }) => units.distance);

  return (
    <PressableArea
      testID="session-row"
      accessibilityHint="Opens the session"
      onPress={() => router.navigate({ pathname: '/session/[id]', params: { id: session.id } })}
    >
      <Card style={[styles.card, isRecording && styles.recordingCard]}>
        <View style={styles.titleLine}>
          <View style={[styles.wrappingLine, styles.title]}>
            <AppText variant="heading">{title}</AppText>
            {isRecording && (
              <AppText variant="label" color={colors.textError}>
                Recording
              </AppText>
            )}
            {session.worstLevel && <LevelChip level={session.worstLevel} />}
          </View>
          <Icon name="chevron-forward" color={colors.textMuted} />
        </View>
        <View style={styles.wrappingLine}>
          <SessionStat icon="time-outline" text={formatDuration(computeDurationMs(session))} />
          {session.distanceM !== null && (
            <SessionStat
              icon="navigate-outline"
              text={joinQuantity(formatDistance(session.distanceM, distanceUnit))}
            />
          )}
          <SessionStat icon="pulse-outline" text={formatCount(session.sampleCount, 'sample')} />
        </View>
        <View style={styles.bars}>
          <MaxTiltBar axis="roll" extremes={session} />
          <MaxTiltBar axis="pitch" extremes={session} />
        </View>
      </Card>
    </PressableArea>
  );
}

interface SessionStatProps {
  icon: IconName;
  text: string;
}

function SessionStat({ icon, text }: SessionStatProps): ReactElement {
  return (
    <View style={styles.stat}>
      <Icon name={icon} size={sizes.iconSmall} color={colors.textMuted} />
      <AppText color={colors.textSecondary}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  recordingCard: { borderColor: colors.danger },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  stat: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bars: { flexDirection: 'row', gap: spacing.xl },
});
