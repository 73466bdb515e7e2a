import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Card } from '../common/Card';
import { ScreenContainer } from '../common/ScreenContainer';
import { SettingRow } from '../common/SettingRow';
import { GuideButton } from '../guide/GuideButton';
import { SignalBanner } from './SignalBanner';
import { TripContent } from './TripContent';
import { computeTripLayout } from './tripLayout';

export function TripScreen(): ReactElement {
  const windowSize = useWindowDimensions();
  const [areaSize, measureArea] = useMeasuredSize();
  return (
    <ScreenContainer title="Trip" isTab isWide headerAction={<GuideButton pageId="trip" />}>
      <View testID="trip-area" onLayout={measureArea} style={styles.area}>
        {areaSize && <TripContent layout={computeTripLayout(areaSize.width, windowSize)} />}
      </View>
      <SignalBanner />
      <Card style={styles.linkCard}>
        <SettingRow
          icon="bonfire-outline"
          label="Camp levelling"
          hint="How far to raise each wheel"
          onPress={() => router.push('/leveling')}
        />
      </Card>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  linkCard: { paddingVertical: spacing.sm },
});
