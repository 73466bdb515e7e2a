import type { Unsubscribe } from '../../../services/types';
import { dismissNotice, showNotice } from '../../notices/notices';
import type { AppStores } from '../../runtime/appStores';
import type { Controller } from '../../runtime/Controller';
import type { LogDatabase } from '../database/logDatabase';
import { incrementRevision } from '../loggingState';
import { RECORDING_NOTICE_ID } from './recordingNotices';
import {
  startSessionCapture,
  type CaptureServices,
  type CaptureStores,
  type SessionCapture,
} from './sessionCapture';
import { createSessionWriter, type SessionWriter } from './sessionWriter';

const TICK_MS = 1000;

export interface RecordingController extends Controller {
  /** Has no effect while recording. A failure becomes a notice. */
  startRecording: () => void;
  /** Queries made after this call see the finished session. */
  stopRecording: () => void;
  /** Saves the running session now. Queries made after this call see all its samples. */
  flushRecording: () => void;
}

interface Recording {
  capture: SessionCapture;
  writer: SessionWriter;
}

export function startRecordingController(
  services: CaptureServices,
  stores: CaptureStores & Pick<AppStores, 'logging' | 'notices'>,
  database: LogDatabase,
): RecordingController {
  let recording: Recording | null = null;
  let cancelTick: Unsubscribe | undefined;

  function runTick(): void {
    if (!recording) return;
    const { capture, writer } = recording;
    const elapsedMs = capture.getElapsedMs();
    // Each timeout aims at the next whole second, so the displayed time never skips one.
    cancelTick = services.clock.startTimeout(runTick, TICK_MS - (elapsedMs % TICK_MS));
    writer.flushIfDue();
    stores.logging.setState({ recording: { sessionId: capture.sessionId, elapsedMs } });
  }

  function endRecording(): void {
    if (!recording) return;
    cancelTick?.();
    recording.capture.dispose();
    recording = null;
    stores.logging.setState({ recording: null });
  }

  function startRecording(): void {
    if (recording) return;
    dismissNotice(stores.notices, RECORDING_NOTICE_ID);
    const capture = startSessionCapture(services, stores);
    const writer = createSessionWriter(database, capture, {
      onSave: () => incrementRevision(stores.logging),
      onFailure(notice) {
        if (recording?.capture === capture) endRecording();
        showNotice(stores.notices, notice);
      },
    });
    recording = { capture, writer };
    runTick();
  }

  function stopRecording(): void {
    recording?.writer.close();
    endRecording();
  }

  const unsubscribeFromLifecycle = services.lifecycle.subscribe((state) => {
    if (state !== 'active') recording?.writer.flush();
  });

  return {
    startRecording,
    stopRecording,
    flushRecording: () => recording?.writer.flush(),
    dispose() {
      unsubscribeFromLifecycle();
      stopRecording();
    },
  };
}
