import type { ReactElement } from 'react';

import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useLogJob } from '../../hooks/useLogJob';
import type { ExportFormat } from '../../lib/logging/jobTypes';
import type { SessionDetail } from '../../lib/logging/logTypes';
import { Divider } from '../common/Divider';
import { ModalSheet } from '../common/ModalSheet';
import { SettingRow } from '../common/SettingRow';
import { JobStatus } from '../log/JobStatus';

interface ExportSheetProps {
  detail: SessionDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ detail, isVisible, onClose }: ExportSheetProps): ReactElement {
  const { logging } = useAppRuntime().controllers;
  const job = useLogJob();
  const isExporting = job.state.status === 'running';
  const hasRoute = detail.routeSegments.length > 0;

  // This sheet stays open under the share sheet, which iOS cannot present from a closing Modal.
  async function exportSession(format: ExportFormat): Promise<void> {
    const { status } = await job.runJob('export', (options) =>
      logging.exportSession(detail.session.id, format, options),
    );
    if (status === 'done') onClose();
  }

  function closeSheet(): void {
    job.dismissJob();
    onClose();
  }

  return (
    <ModalSheet isVisible={isVisible} title="Export session" onClose={closeSheet}>
      <JobStatus job={job} />
      <SettingRow
        icon="grid-outline"
        label="Export CSV"
        hint="Every sample as a row, for a spreadsheet."
        disabled={isExporting}
        onPress={() => void exportSession('csv')}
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
        disabled={isExporting || !hasRoute}
        onPress={() => void exportSession('gpx')}
      />
    </ModalSheet>
  );
}
