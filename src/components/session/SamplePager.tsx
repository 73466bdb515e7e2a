import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { LogSession } from '../../lib/logging/logTypes';
import {
  computePageLinks,
  SAMPLE_PAGE_SIZE,
  type PageLinks,
  type SamplePage,
} from '../../lib/sessionReview/samplePage';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const PAGE_BUTTONS: { link: keyof PageLinks; icon: IconName; label: string }[] = [
  { link: 'first', icon: 'play-skip-back-outline', label: 'First samples' },
  { link: 'previous', icon: 'chevron-back', label: 'Earlier samples' },
  { link: 'next', icon: 'chevron-forward', label: 'Later samples' },
  { link: 'last', icon: 'play-skip-forward-outline', label: 'Last samples' },
];

export interface SamplePagerProps {
  session: LogSession;
  page: SamplePage;
  onShowPage: (startIndex: number) => void;
}

export function SamplePager({ session, page, onShowPage }: SamplePagerProps): ReactElement | null {
  if (session.sampleCount <= SAMPLE_PAGE_SIZE) return null;
  const links = computePageLinks(page.startIndex, session.sampleCount);
  return (
    <View style={styles.buttons}>
      {PAGE_BUTTONS.map(({ link, icon, label }) => (
        <IconButton
          key={link}
          icon={icon}
          accessibilityLabel={label}
          disabled={links[link] === page.startIndex}
          onPress={() => onShowPage(links[link])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginHorizontal: -spacing.sm,
  },
});
