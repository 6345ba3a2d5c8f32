import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/KeepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    acquireWakeLock: () => {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
  };
}
