import type { KeyValueStorage } from '@/services/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, `setItem` and `multiRemove` reject. */
  setWritesFailing: (isFailing: boolean) => void;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  let areWritesFailing = false;

  function applyWrite(write: () => void): Promise<void> {
    if (areWritesFailing) return Promise.reject(new Error('Simulated storage write failure'));
    write();
    return Promise.resolve();
  }

  return {
    values,
    setWritesFailing: (isFailing) => {
      areWritesFailing = isFailing;
    },
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => applyWrite(() => values.set(key, value)),
    multiRemove: (keys) => applyWrite(() => keys.forEach((key) => values.delete(key))),
  };
}
