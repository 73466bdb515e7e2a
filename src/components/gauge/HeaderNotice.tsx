import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, typography } from '../../constants/theme';
import type { Notice } from '../../lib/notices/notices';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ModalSheet } from '../common/ModalSheet';
import { NOTICE_TONE_STYLES } from '../common/NoticeBanner';
import { PillButton } from '../common/PillButton';
import { GaugeText } from './GaugeText';
import { HeaderPill } from './HeaderPill';

interface HeaderNoticeProps {
  notice: Notice;
  onDismiss: () => void;
}

/** Shows a notice's title in place of the custom name. A tap opens the whole message. */
export function HeaderNotice({ notice, onDismiss }: HeaderNoticeProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, color, backgroundColor } = NOTICE_TONE_STYLES[notice.tone];

  function closeSheet(): void {
    setIsSheetVisible(false);
    onDismiss();
  }

  return (
    <>
      <HeaderPill
        accessibilityLabel={notice.title}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.pill, { backgroundColor, borderColor: color }]}
      >
        <Icon name={icon} color={color} />
        <GaugeText
          variant="controlSmall"
          fontSize={typography.hint.fontSize}
          numberOfLines={3}
          style={styles.title}
        >
          {notice.title}
        </GaugeText>
      </HeaderPill>
      <ModalSheet isVisible={isSheetVisible} title={notice.title} onClose={closeSheet}>
        <AppText variant="paragraph" color={colors.textSecondary}>
          {notice.message}
        </AppText>
        <PillButton label="Got it" onPress={closeSheet} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1 },
  title: { flex: 1 },
});
