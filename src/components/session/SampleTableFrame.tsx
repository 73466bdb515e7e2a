import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { TILT_MODE_DESCRIPTIONS } from '../../constants/tiltModeDescriptions';
import type { LogSession } from '../../lib/logging/logTypes';
import { describePageRange } from '../../lib/sessionReview/samplePage';
import { TILT_MODES } from '../../lib/tilt/tiltState';
import { AppText } from '../common/AppText';
import { SamplePager, type SamplePagerProps } from './SamplePager';
import { TableBand } from './TableBand';

export function SampleTableTitle(props: SamplePagerProps): ReactElement {
  return (
    <TableBand style={[styles.frame, styles.title]}>
      <View style={styles.text}>
        <AppText variant="label" color={colors.textSecondary} role="heading">
          Samples
        </AppText>
        <AppText variant="numberCell">
          {describePageRange(props.page.startIndex, props.session.sampleCount)}
        </AppText>
      </View>
      <SamplePager {...props} />
    </TableBand>
  );
}

export function SampleTableFooter(props: SamplePagerProps): ReactElement {
  return (
    <TableBand style={[styles.frame, styles.footer]}>
      <AppText variant="hint" color={colors.textSecondary} style={styles.text}>
        {describeRecordingSetup(props.session)}
      </AppText>
      <SamplePager {...props} />
    </TableBand>
  );
}

function describeRecordingSetup({ intervalSec, mode }: LogSession): string {
  const intervalText = `Logged every ${intervalSec} s`;
  const knownMode = TILT_MODES.find((candidate) => candidate === mode);
  return knownMode ? `${intervalText}\n${TILT_MODE_DESCRIPTIONS[knownMode].label}` : intervalText;
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 0 },
  title: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderTopColor: colors.border,
  },
  footer: {
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    borderBottomWidth: 1,
  },
  text: { gap: spacing.xs, paddingVertical: spacing.xs },
});
