import { act, fireEvent, screen } from 'expo-router/testing-library';
import Papa from 'papaparse';
import { Modal, Platform, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { TRAIL_DURATION_SEC } from '../../dev/sampleSessions/trailRun';
import { openNewestSession, renderRecording, renderSession } from '../support/logScreens';
import { renderApp, type RenderedApp } from '../support/renderApp';

/** Starts at 10:42:00, reaches 27.4° of pitch at 11:00:24 and 31.2° of roll at 11:12:31. */
const WHOLE_TRAIL = { durationSec: TRAIL_DURATION_SEC };
const CSV_HEADER = 'timestamp,pitch_deg,roll_deg,grade_pct,lat,lon,elevation_m,heading_deg';

function getMarkerX() {
  return StyleSheet.flatten(screen.getByTestId('route-marker').props.style).left;
}

function dragCursorToEnd() {
  act(() => fireGestureHandler(getByGestureTestId('graph-cursor-pan'), [{ x: 100 }, { x: 1000 }]));
}

/** Sends the event with which iOS reports the end of a Modal's fade. */
async function finishSheetDismissal(app: RenderedApp) {
  if (Platform.OS !== 'ios') return;
  for (const modal of screen.UNSAFE_getAllByType(Modal)) act(() => modal.props.onDismiss?.());
  await app.advanceTime(0);
}

async function exportSession(app: RenderedApp, formatLabel: string) {
  await app.pressControl('Export');
  await app.pressControl(formatLabel);
  await finishSheetDismissal(app);
}

describe('acceptance check 9: CSV export', () => {
  it('shares a file with a BOM, the header row and about 10 rows', async () => {
    const app = await renderRecording(10_000);
    await app.pressControl('Stop recording');
    await openNewestSession(app);

    await exportSession(app, 'Export CSV');

    const text = Buffer.from(app.services.fileExchange.sharedFiles[0].bytes).toString();
    const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true });
    expect(text.split('\r\n')[0]).toBe(`\uFEFF${CSV_HEADER}`);
    expect(errors).toEqual([]);
    expect([10, 11]).toContain(data.length);
  });
});

describe('export sheet', () => {
  it('shares a GPX file', async () => {
    const app = await renderSession({});

    await exportSession(app, 'Export GPX');

    expect(app.services.fileExchange.sharedFiles[0].uri).toMatch(/\.gpx$/);
  });

  it('disables GPX for a session without a position', async () => {
    const app = await renderSession({ hasGps: false });

    await app.pressControl('Export');

    expect(screen.getByRole('button', { name: 'Export GPX' })).toBeDisabled();
  });

  it('holds back the share sheet on iOS while it fades out', async () => {
    const app = await renderSession({});

    await app.pressControl('Export');
    await app.pressControl('Export CSV');

    expect(app.services.fileExchange.sharedFiles).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });

  it('does not repeat the last export when it is closed without a choice', async () => {
    const app = await renderSession({});
    await exportSession(app, 'Export CSV');

    await app.pressControl('Export');
    await app.pressControl('Close');
    await finishSheetDismissal(app);

    expect(app.services.fileExchange.sharedFiles).toHaveLength(1);
  });

  it('reports full storage', async () => {
    const app = await renderSession({});
    app.services.fileStorage.isFull = true;

    await exportSession(app, 'Export CSV');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not export.*storage is full/);
  });
});

describe('graph cursor', () => {
  it('starts at the steepest moment', async () => {
    await renderSession(WHOLE_TRAIL);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'At 11:12:31, Roll 31.2°, Pitch 16.8°',
    });
  });

  it('moves the route marker when dragged', async () => {
    const app = await renderSession(WHOLE_TRAIL);
    const initialX = getMarkerX();

    dragCursorToEnd();
    await app.advanceTime(0);

    expect(getMarkerX()).toBeGreaterThan(initialX);
  });

  it('selects its sample in the table when released', async () => {
    const app = await renderSession(WHOLE_TRAIL);

    dragCursorToEnd();
    await app.advanceTime(0);

    expect(screen.getByLabelText(/^Time 11:30:09,/)).toBeSelected();
  });

  it('leans the vehicle to the peak of a tapped episode', async () => {
    const app = await renderSession(WHOLE_TRAIL);

    await app.pressControl(/Nose up/);

    const vehicle = screen.getByTestId('pitch-vehicle', { includeHiddenElements: true });
    expect(parseFloat(getAnimatedStyle(vehicle).transform[0].rotate)).toBeCloseTo(-27.4);
  });

  it('steps through the samples for a screen reader', async () => {
    const app = await renderSession({});
    dragCursorToEnd();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await app.advanceTime(0);

    expect(screen.getByText('At 10:42:03')).toBeVisible();
  });
});

describe('sample table', () => {
  it('continues on the next page where the first ended', async () => {
    const app = await renderSession({ durationSec: 500 });

    fireEvent.press(screen.getAllByRole('button', { name: 'Later samples' })[0]);
    await app.advanceTime(0);

    expect(screen.getByText('201–400 of 500')).toBeVisible();
    expect(screen.getAllByTestId('sample-row')[0]).toHaveTextContent(/^10:45:20/);
  });

  it('grows while the session is being recorded', async () => {
    const app = await renderRecording(4000);
    await openNewestSession(app);
    const initialRowCount = screen.getAllByTestId('sample-row').length;

    await app.advanceTime(5000);

    expect(screen.getAllByTestId('sample-row').length).toBeGreaterThan(initialRowCount);
  });
});

describe('session detail', () => {
  it('draws no line across a gap', async () => {
    await renderSession({ durationSec: 60, gap: { startSec: 20, endSec: 40 } });

    expect(screen.getByTestId('roll-series').props.d.match(/M/g)).toHaveLength(2);
  });

  it.each([
    { name: 'no position', session: { hasGps: false }, expectedText: 'No position logged' },
    { name: 'one sample', session: { durationSec: 1 }, expectedText: '1 of 1' },
    { name: 'no samples', session: { durationSec: 0 }, expectedText: 'No samples in this session' },
  ])('shows "$expectedText" for a session with $name', async ({ session, expectedText }) => {
    await renderSession(session);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('opens a restored session whose id has URL syntax in it', async () => {
    await renderSession({ id: 'a/b c%20?#é' });

    expect(screen.getByText('1–5 of 5')).toBeVisible();
  });

  it('leads from an unknown id to the log', async () => {
    const app = await renderApp({ initialUrl: '/session/unknown' });

    await app.pressControl('Go to the log');

    expect(app.getPathname()).toBe('/log');
  });
});

describe('Erase session', () => {
  it('returns to a log without the session', async () => {
    const app = await renderSession({});

    await app.pressControl('Erase session');
    await app.pressControl('Erase');

    expect(screen.getByText(/^No logs yet/)).toBeVisible();
  });

  it('stops the recording of the session that it erases', async () => {
    const app = await renderRecording(4000);
    await openNewestSession(app);

    await app.pressControl('Erase session');
    await app.pressControl('Stop and erase');

    expect(screen.queryByTestId('recording-dot')).toBeNull();
  });
});
