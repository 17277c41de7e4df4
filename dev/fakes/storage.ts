import type { KeyValueStorage, TokenStorage } from '../../src/domain/platform';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem('token'),
    setToken: token => storage.setItem('token', token),
    removeToken: () => storage.removeItem('token'),
  };
}
