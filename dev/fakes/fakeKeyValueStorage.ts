import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  isFull: boolean;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const fake: FakeKeyValueStorage = {
    items: new Map(),
    isFull: false,
    getItem: (key) => Promise.resolve(fake.items.get(key) ?? null),
    setItem(key, value) {
      if (fake.isFull) return Promise.reject(new Error('database or disk is full'));
      fake.items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      fake.items.delete(key);
      return Promise.resolve();
    },
  };
  return fake;
}
