import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import {
  startHeadlessApp,
  type HeadlessApp,
  type LaunchOptions,
} from '../../dev/simulator/startHeadlessApp';
import { AppRuntimeContext } from '../../src/hooks/useAppRuntime';

const DEFAULT_LAYOUT = { x: 0, y: 0, width: 366, height: 700 };

let runningApp: HeadlessApp | undefined;

afterEach(() => {
  runningApp?.dispose();
  runningApp = undefined;
});

/** Jest has no layout engine, so this reports one size to every view that measures itself. */
export function emitLayoutEvents(layout = DEFAULT_LAYOUT) {
  const measuringViews = screen.root.findAll(
    (node) => node.type === 'View' && node.props.testID?.endsWith('-area') && node.props.onLayout,
  );
  for (const view of measuringViews) act(() => view.props.onLayout({ nativeEvent: { layout } }));
}

/** Renders the whole app on a fake phone. A second call closes the app that is running. */
export async function renderApp({
  initialUrl = '/',
  ...options
}: LaunchOptions & { initialUrl?: string } = {}) {
  if (runningApp) {
    screen.unmount();
    runningApp.dispose();
  }
  const app = await startHeadlessApp(options);
  runningApp = app;

  /** Advances the phone's clock and the animations, then lets promises and layout settle. */
  async function advanceTime(durationMs: number) {
    await act(() => app.advanceTime(durationMs));
    await act(() => jest.advanceTimersByTimeAsync(200));
    await act(() => app.advanceTime(0));
    emitLayoutEvents();
  }

  async function pressControl(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(0);
  }

  const { getPathname } = renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppRuntimeContext value={app}>{children}</AppRuntimeContext>,
  });
  await advanceTime(0);
  return { ...app, advanceTime, pressControl, getPathname };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
