import { startPositionHarness } from '../../../tests/support/startPositionHarness';

describe('location access', () => {
  it('does not ask for permission at launch', async () => {
    const { getPosition } = await startPositionHarness({ permission: 'notAsked' });
    expect(getPosition().status).toBe('notAsked');
  });

  it.each([
    ['precise', 'searching'],
    ['approximate', 'approximate'],
    ['denied', 'denied'],
  ] as const)('maps the permission answer %s to the status %s', async (answer, expectedStatus) => {
    const harness = await startPositionHarness({ permission: 'notAsked' });
    harness.location.permissionAnswer = answer;
    await harness.positionController.requestPermission();
    expect(harness.getPosition().status).toBe(expectedStatus);
  });

  it('can ask again after a request that failed', async () => {
    const harness = await startPositionHarness({ permission: 'notAsked' });
    harness.location.requestPermission = () => Promise.reject(new Error('No current activity.'));
    await harness.positionController.requestPermission();
    expect(harness.getPosition().status).toBe('notAsked');
  });

  it('reports a failed permission query as a denial', async () => {
    const harness = await startPositionHarness();
    harness.location.getPermission = () => Promise.reject(new Error('No permissions module.'));
    await harness.returnFromBackground();
    expect(harness.getPosition().status).toBe('denied');
  });

  it.each(['notAsked', 'denied', 'approximate'] as const)(
    'leaves the receiver off while the permission is %s',
    async (permission) => {
      const { location } = await startPositionHarness({ permission });
      expect(location.fixes.getListenerCount()).toBe(0);
    },
  );

  it('receives fixes on return from a grant in the system settings', async () => {
    const harness = await startPositionHarness({ permission: 'denied' });
    harness.location.permission = 'precise';
    await harness.returnFromBackground();
    harness.emitFix();
    expect(harness.getPosition().status).toBe('goodFix');
  });

  it('takes no fix after precise location is withdrawn', async () => {
    const harness = await startPositionHarness();
    harness.location.permission = 'approximate';
    await harness.returnFromBackground();
    harness.emitFix();
    expect(harness.getPosition()).toMatchObject({ status: 'approximate', fix: null });
  });

  it('detects location services being switched without any event', async () => {
    const harness = await startPositionHarness();
    harness.location.areServicesEnabled = false;
    await harness.advanceTime(2000);
    expect(harness.getPosition().status).toBe('servicesOff');
    harness.location.areServicesEnabled = true;
    await harness.advanceTime(2000);
    expect(harness.getPosition().status).toBe('searching');
  });

  it('reports services off when the phone also reports that as a denial', async () => {
    const harness = await startPositionHarness({ permission: 'denied' });
    harness.location.areServicesEnabled = false;
    await harness.returnFromBackground();
    expect(harness.getPosition().status).toBe('servicesOff');
  });
});

describe('fixes', () => {
  it.each([
    [24.9, 'goodFix'],
    [25, 'weakFix'],
    [null, 'weakFix'],
    [1400, 'searching'],
  ])('maps an accuracy of %s m to the status %s', async (accuracyM, expectedStatus) => {
    const { emitFix, getPosition } = await startPositionHarness();
    emitFix({ accuracyM });
    expect(getPosition().status).toBe(expectedStatus);
  });

  it('publishes each fix once, synchronously, even if it equals the last', async () => {
    const { emitFix, stores } = await startPositionHarness();
    let fixCount = 0;
    stores.position.subscribe(({ fix }, previousState) => {
      if (fix !== previousState.fix) fixCount += 1;
    });
    emitFix();
    emitFix();
    expect(fixCount).toBe(2);
  });

  it('drops a fix and the values derived from it after 5 s', async () => {
    const { advanceTime, emitFix, getPosition } = await startPositionHarness();
    emitFix();
    await advanceTime(4999);
    expect(getPosition().status).toBe('goodFix');
    await advanceTime(1);
    expect(getPosition()).toMatchObject({
      status: 'fixLost',
      fix: null,
      elevation: null,
      heading: null,
    });
  });

  it('keeps no fix from before the background, where timers stop', async () => {
    const harness = await startPositionHarness();
    harness.emitFix();
    await harness.returnFromBackground();
    expect(harness.getPosition()).toMatchObject({ status: 'searching', fix: null });
  });

  it('subscribes again after the stream has ended with an error', async () => {
    const { advanceTime, location } = await startPositionHarness();
    location.errors.emit(undefined);
    expect(location.fixes.getListenerCount()).toBe(0);
    await advanceTime(2000);
    expect(location.fixes.getListenerCount()).toBe(1);
  });
});
