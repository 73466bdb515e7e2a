import { addSessions } from '../../../dev/sampleSessions/addSampleSessions';
import { createRun, startLogApp } from '../../../tests/support/startLogApp';

async function startWithRun() {
  const app = await startLogApp();
  const startedAtMs = new Date(2027, 0, 2, 9, 5, 7).getTime();
  await addSessions(app, [createRun({ startedAtMs, durationSec: 500 })]);
  return app;
}

describe('an export', () => {
  it.each([
    ['csv', 'text/csv'],
    ['gpx', 'application/gpx+xml'],
  ])('is shared as a .%s file named after the local start time', async (format, mimeType) => {
    const app = await startWithRun();
    await app.logging.exportSession('run', format);
    expect(app.services.fileExchange.sharedFiles).toMatchObject([
      { uri: `file:///cache/sidehill-2027-01-02-090507.${format}`, mimeType },
    ]);
  });

  it('reports progress from 0 to 1', async () => {
    const app = await startWithRun();
    const onProgress = jest.fn();
    await app.logging.exportSession('run', 'csv', { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });

  it('yields the thread whenever a time slice is used up', async () => {
    const app = await startWithRun();
    const yieldToEventLoop = jest.spyOn(app.services.system, 'yieldToEventLoop');
    const onProgress = jest.fn(() => app.services.clock.advanceTime(10));
    await app.logging.exportSession('run', 'csv', { onProgress });
    expect(yieldToEventLoop).toHaveBeenCalledTimes(5);
  });

  it.each([0.5, 1])(
    'shares nothing and leaves no file when canceled at %d',
    async (cancelFraction) => {
      const app = await startWithRun();
      const abortController = new AbortController();
      const result = await app.logging.exportSession('run', 'csv', {
        signal: abortController.signal,
        onProgress: (fraction) => fraction === cancelFraction && abortController.abort(),
      });
      expect(result).toEqual({ status: 'canceled' });
      expect(app.services.fileExchange.sharedFiles).toEqual([]);
      expect(app.services.fileStorage.files.size).toBe(0);
    },
  );

  it('names full storage and leaves no file', async () => {
    const app = await startWithRun();
    app.services.fileStorage.isFull = true;
    expect((await app.logging.exportSession('run', 'csv')).message).toContain('storage is full');
    expect(app.services.fileStorage.files.size).toBe(0);
  });

  it('says that an unknown session has been erased', async () => {
    const app = await startLogApp();
    expect((await app.logging.exportSession('run', 'csv')).message).toContain('erased');
  });
});
