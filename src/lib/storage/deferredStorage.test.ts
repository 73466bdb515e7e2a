import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeLifecycle } from '../../../dev/fakes/fakeLifecycle';
import { startDeferredStorage } from './deferredStorage';

function startWithPendingWrite() {
  const services = {
    clock: createFakeClock(),
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
  };
  const storage = startDeferredStorage(services, 'deferred');
  const firstWrite = storage.setItem('deferred', 'first');
  void storage.setItem('deferred', 'newest');
  return { ...services, storage, firstWrite, items: services.keyValueStorage.items };
}

it('writes the newest value after 500 ms', () => {
  const { clock, items } = startWithPendingWrite();
  clock.advanceTime(500);
  expect(items.get('deferred')).toBe('newest');
});

it.each(['inactive', 'background'] as const)('writes at once in the state %s', (state) => {
  const { lifecycle, items } = startWithPendingWrite();
  lifecycle.setState(state);
  expect(items.get('deferred')).toBe('newest');
});

it('writes at once on disposal', () => {
  const { storage, items } = startWithPendingWrite();
  storage.dispose();
  expect(items.get('deferred')).toBe('newest');
});

it('defers no other key', () => {
  const { storage, items } = startWithPendingWrite();
  void storage.setItem('other', 'value');
  expect([...items]).toEqual([['other', 'value']]);
});

it('rejects when the deferred write fails', async () => {
  const { clock, keyValueStorage, firstWrite } = startWithPendingWrite();
  keyValueStorage.isFull = true;
  clock.advanceTime(500);
  await expect(firstWrite).rejects.toThrow('disk is full');
});
