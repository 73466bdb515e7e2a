import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ModalSheet } from './ModalSheet';
import { PillButton } from './PillButton';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on every exit, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText variant="paragraph" color={colors.textSecondary}>
        {message}
      </AppText>
      <ButtonRow>
        <PillButton variant="outlined" label="Cancel" onPress={onClose} />
        <PillButton variant="destructive" label={confirmLabel} onPress={confirmAction} />
      </ButtonRow>
    </ModalSheet>
  );
}
