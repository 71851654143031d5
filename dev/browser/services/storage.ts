import type { KeyValueStorage } from '../../../src/services/storage.service';

export function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}
