import type { KeyValueStorage } from '@/services/KeyValueStorage';

/**
 * AsyncStorage rejects once for an unreadable file, then reports its key as absent for the rest of
 * the process. The returned storage keeps rejecting, so that the file is not overwritten.
 */
export function guardUnreadableKeys(storage: KeyValueStorage): KeyValueStorage {
  const unreadableKeys = new Set<string>();
  return {
    getItem: async (key) => {
      const value = await storage.getItem(key).catch((error: unknown) => {
        unreadableKeys.add(key);
        throw error;
      });
      if (value === null && unreadableKeys.has(key)) {
        throw new Error(`getItem returned null for key ${key} after a rejected read`);
      }
      return value;
    },
    setItem: (key, value) => storage.setItem(key, value),
    multiRemove: async (keys) => {
      await storage.multiRemove(keys);
      for (const key of keys) unreadableKeys.delete(key);
    },
  };
}
