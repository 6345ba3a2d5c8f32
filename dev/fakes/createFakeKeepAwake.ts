import type { KeepAwake } from '@/services/KeepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isActive: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const wakeLocks = new Set<symbol>();
  return {
    isActive: () => wakeLocks.size > 0,
    acquireWakeLock: () => {
      const wakeLock = Symbol();
      wakeLocks.add(wakeLock);
      return () => wakeLocks.delete(wakeLock);
    },
  };
}
