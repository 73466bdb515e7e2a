import { useState, type ReactElement } from 'react';

import { Card } from '../../src/components/common/Card';
import { PillButton } from '../../src/components/common/PillButton';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { resetToFreshInstall } from '../preview/resetToFreshInstall';
import type { Preview } from '../preview/startPreview';
import { addSampleSessions } from '../sampleSessions/addSampleSessions';

const BACKGROUND_DURATION_MS = 8000;

export function AppControls(preview: Preview): ReactElement {
  const runtime = useAppRuntime();
  const [isCrashed, setIsCrashed] = useState(false);
  if (isCrashed) throw new Error('Render error requested from the simulator panel.');

  function sendToBackground(): void {
    const { clock, lifecycle } = preview.services;
    lifecycle.setState('background');
    clock.startTimeout(() => lifecycle.setState('active'), BACKGROUND_DURATION_MS);
  }

  function renderAction(label: string, runAction: () => unknown): ReactElement {
    function closePanelAndRun(): void {
      preview.view.setState({ isPanelVisible: false });
      runAction();
    }
    return <PillButton variant="outlined" label={label} onPress={closePanelAndRun} />;
  }

  return (
    <Card heading="App">
      {renderAction('Add sample runs to the log', () => addSampleSessions(runtime))}
      {renderAction(`Leave the app for ${BACKGROUND_DURATION_MS / 1000} s`, sendToBackground)}
      {renderAction('Close and launch again', preview.relaunchApp)}
      {renderAction('Reset to a fresh install', () => resetToFreshInstall(preview, runtime))}
      <PillButton variant="destructive" label="Crash the app" onPress={() => setIsCrashed(true)} />
    </Card>
  );
}
