import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_LICENSE_TEXT } from '../../constants/fontLicense';
import { colors, sizes, spacing } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ModalSheet } from '../common/ModalSheet';
import { RowLabel } from '../common/RowLabel';
import { SettingRow } from '../common/SettingRow';

export function AboutCard(): ReactElement {
  const { appVersion } = useAppRuntime().services.system;
  const [isLicenseVisible, setIsLicenseVisible] = useState(false);
  return (
    <Card heading={`Sidehill · version ${appVersion}`}>
      <View style={styles.privacyRow}>
        <Icon name="lock-closed-outline" size={sizes.iconLarge} color={colors.accent} />
        <RowLabel
          label="Your data stays on this phone"
          hint="No account and no network. Logs leave only in your own exports and backups."
        />
      </View>
      <Divider />
      <SettingRow
        icon="text-outline"
        label="Font licence"
        hint="Barlow, under the SIL Open Font License"
        onPress={() => setIsLicenseVisible(true)}
      />
      <ModalSheet
        isVisible={isLicenseVisible}
        title="Font licence"
        onClose={() => setIsLicenseVisible(false)}
      >
        <AppText color={colors.textSecondary}>{FONT_LICENSE_TEXT}</AppText>
      </ModalSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  privacyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
