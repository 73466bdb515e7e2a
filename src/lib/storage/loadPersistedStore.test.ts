import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { INITIAL_NOTICE_STATE, showNotice } from '../notices/notices';
import { DEFAULT_SETTINGS, SETTINGS_STORE } from '../settings/settingsSchema';
import { loadPersistedStore } from './loadPersistedStore';

function createStorage(storedText?: string) {
  const storage = createFakeKeyValueStorage();
  if (storedText !== undefined) storage.items.set(SETTINGS_STORE.storageKey, storedText);
  return storage;
}

function createStorageWithState(state: unknown, version = 1) {
  return createStorage(JSON.stringify({ state, version }));
}

async function loadSettings(storage = createStorage()) {
  const notices = createStore(() => INITIAL_NOTICE_STATE);
  const store = await loadPersistedStore(SETTINGS_STORE, storage, notices);
  return {
    store,
    storage,
    notices,
    getNoticeTitles: () => notices.getState().notices.map(({ title }) => title),
  };
}

test('starts from the defaults on a fresh install', async () => {
  const { store } = await loadSettings();
  expect(store.getState()).toEqual(DEFAULT_SETTINGS);
});

test('loads a change on the next launch', async () => {
  const { store, storage } = await loadSettings();
  store.setState({ sensitivity: 9 });
  expect((await loadSettings(storage)).store.getState().sensitivity).toBe(9);
});

test('replaces an out-of-range value with its default', async () => {
  const { store } = await loadSettings(createStorageWithState({ sensitivity: 99 }));
  expect(store.getState().sensitivity).toBe(6);
});

test('keeps every other setting, whatever one stored value holds', async () => {
  const chosenSettings = {
    ...DEFAULT_SETTINGS,
    invertRoll: true,
    sensitivity: 2,
    customName: 'Rig',
  };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(chosenSettings)),
      fc.jsonValue(),
      async (damagedKey, value) => {
        const { store } = await loadSettings(
          createStorageWithState({ ...chosenSettings, [damagedKey]: value }),
        );
        expect({ ...store.getState(), [damagedKey]: null }).toEqual({
          ...chosenSettings,
          [damagedKey]: null,
        });
      },
    ),
  );
});

test('keeps the valid siblings of a damaged nested value', async () => {
  const { store } = await loadSettings(
    createStorageWithState({ units: { angle: 7, distance: 'mi' } }),
  );
  expect(store.getState().units).toEqual({ angle: 'deg', distance: 'mi', elevation: 'm' });
});

test('keeps the valid values of another format version', async () => {
  const { store } = await loadSettings(createStorageWithState({ invertRoll: true }, 2));
  expect(store.getState().invertRoll).toBe(true);
});

test('reports stored text that is not JSON', async () => {
  const { getNoticeTitles } = await loadSettings(createStorage('{"state":'));
  expect(getNoticeTitles()).toEqual(['Settings could not be read']);
});

describe('when reading fails', () => {
  function failToRead(storage = createStorage()) {
    return loadSettings({ ...storage, getItem: () => Promise.reject(new Error('I/O error')) });
  }

  test('reports the failed read', async () => {
    expect((await failToRead()).getNoticeTitles()).toEqual(['Settings could not be read']);
  });

  test('does not overwrite the stored settings, even after a change', async () => {
    const storage = createStorageWithState({ invertRoll: true });
    (await failToRead(storage)).store.setState({ sensitivity: 9 });
    expect((await loadSettings(storage)).store.getState().invertRoll).toBe(true);
  });
});

describe('when storage is full', () => {
  async function failToSave() {
    const loaded = await loadSettings();
    loaded.storage.isFull = true;
    loaded.store.setState({ sensitivity: 9 });
    await flushPromises();
    return loaded;
  }

  test('reports the failed save', async () => {
    expect((await failToSave()).getNoticeTitles()).toEqual(['Settings not saved']);
  });

  test('keeps the change in force', async () => {
    expect((await failToSave()).store.getState().sensitivity).toBe(9);
  });

  test('does not cover a newer notice when the next save fails too', async () => {
    const { store, notices, getNoticeTitles } = await failToSave();
    showNotice(notices, { id: 'other', tone: 'error', title: 'Logging stopped', message: '' });
    store.setState({ invertRoll: true });
    await flushPromises();
    expect(getNoticeTitles()).toEqual(['Logging stopped', 'Settings not saved']);
  });

  test('dismisses the report once a save succeeds', async () => {
    const { store, storage, getNoticeTitles } = await failToSave();
    storage.isFull = false;
    store.setState({ invertRoll: true });
    await flushPromises();
    expect(getNoticeTitles()).toEqual([]);
  });
});
