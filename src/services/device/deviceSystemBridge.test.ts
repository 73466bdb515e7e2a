import { createDeviceSystemBridge } from './deviceSystemBridge';

it('runs a task that is already due before yieldToEventLoop resolves', async () => {
  const dueTask = jest.fn();
  setTimeout(dueTask, 0);
  await createDeviceSystemBridge().yieldToEventLoop();
  expect(dueTask).toHaveBeenCalled();
});

describe('errors', () => {
  const error = new Error('Timer failure.');

  function createBridge() {
    const defaultHandler = jest.fn();
    ErrorUtils.setGlobalHandler(defaultHandler);
    return { defaultHandler, bridge: createDeviceSystemBridge() };
  }

  it('logs an error as non-fatal, also while intercepting', () => {
    const { bridge, defaultHandler } = createBridge();
    bridge.interceptUncaughtErrors(jest.fn());
    bridge.logError(error);
    expect(defaultHandler.mock.calls).toEqual([[error, false]]);
  });

  it('intercepts a fatal error before the handler that ends the process', () => {
    const { bridge, defaultHandler } = createBridge();
    const handleError = jest.fn();
    bridge.interceptUncaughtErrors(handleError);
    ErrorUtils.reportFatalError(error);
    expect(handleError.mock.lastCall[0]).toBe(error);
    expect(defaultHandler).not.toHaveBeenCalled();
  });

  it('restores the default handler when the interception ends', () => {
    const { bridge, defaultHandler } = createBridge();
    const endInterception = bridge.interceptUncaughtErrors(jest.fn());
    endInterception();
    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
  });
});
