import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps): ReactElement {
  const { system } = useAppRuntime().services;
  useEffect(() => system.announceMessage(message), [system, message]);
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle-outline" size={sizes.iconSmall} color={colors.textError} />
      <AppText color={colors.textError} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
