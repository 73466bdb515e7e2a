import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSessions } from '../../dev/sampleSessions/addSampleSessions';
import { createTrailRun, type TrailRunOptions } from '../../dev/sampleSessions/trailRun';
import { renderApp, type RenderedApp } from './renderApp';

/** Local time, so that the text on screen is the same in every time zone. */
const FIRST_START_EPOCH_MS = Date.parse('2025-06-07T10:42:00');

/** Opens the Log tab with stored sessions. By default they last 5 s and start a minute apart. */
export async function renderLog(sessions: Partial<TrailRunOptions>[]) {
  const app = await renderApp({ initialUrl: '/log' });
  const runs = sessions.map((options, index) =>
    createTrailRun({
      id: `session-${index}`,
      startedAtMs: FIRST_START_EPOCH_MS + index * 60_000,
      durationSec: 5,
      ...options,
    }),
  );
  await act(() => addSessions(app, runs));
  await app.advanceTime(0);
  return app;
}

/** Opens the gauge and starts a recording, which has run for `durationMs` on return. */
export async function renderRecording(durationMs: number) {
  const app = await renderApp({ settings: { logIntervalSec: 1 } });
  await app.advanceTime(500);
  await app.pressControl('Start recording');
  await app.advanceTime(durationMs);
  return app;
}

export async function openNewestSession(app: RenderedApp) {
  await app.pressControl('Log', 'tab');
  fireEvent.press(screen.getAllByTestId('session-row')[0]);
  // The screen is laid out first, and then the graph and the route inside it.
  await app.advanceTime(0);
  await app.advanceTime(0);
}

/** Opens the detail of one stored session. */
export async function renderSession(session: Partial<TrailRunOptions>) {
  const app = await renderLog([session]);
  await openNewestSession(app);
  return app;
}
