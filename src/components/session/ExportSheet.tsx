import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { ExportFormat } from '../../lib/logging/jobTypes';
import { Divider } from '../common/Divider';
import { ModalSheet } from '../common/ModalSheet';
import { SettingRow } from '../common/SettingRow';

interface ExportSheetProps {
  isVisible: boolean;
  hasRoute: boolean;
  /** Called once the sheet has closed. */
  onSelect: (format: ExportFormat) => void;
  onClose: () => void;
}

export function ExportSheet({
  isVisible,
  hasRoute,
  onSelect,
  onClose,
}: ExportSheetProps): ReactElement {
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);

  // iOS cannot present the share sheet from a closing Modal. Nor can the Modal close afterwards:
  // with the share sheet still up, iOS dismisses that instead, and the empty Modal takes all touches.
  function selectFormat(format: ExportFormat): void {
    onClose();
    if (Platform.OS === 'ios') setPendingFormat(format);
    else onSelect(format);
  }

  function submitPendingFormat(): void {
    if (pendingFormat !== null) onSelect(pendingFormat);
    setPendingFormat(null);
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title="Export session"
      onClose={onClose}
      onDismiss={submitPendingFormat}
    >
      <SettingRow
        icon="grid-outline"
        label="Export CSV"
        hint="Every sample as a row, for a spreadsheet."
        onPress={() => selectFormat('csv')}
      />
      <Divider />
      <SettingRow
        icon="map-outline"
        label="Export GPX"
        hint={
          hasRoute
            ? 'The route and its warnings, for a map app.'
            : 'Needs a route, and this session has no position.'
        }
        disabled={!hasRoute}
        onPress={() => selectFormat('gpx')}
      />
    </ModalSheet>
  );
}
