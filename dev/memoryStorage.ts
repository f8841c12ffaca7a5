import type {KeyValueStorage} from '../types/gateways';

export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
): KeyValueStorage {
  const values = new Map(Object.entries(initialEntries));
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      keys.forEach(key => values.delete(key));
    },
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}
