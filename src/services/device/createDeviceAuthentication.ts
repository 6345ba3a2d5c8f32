import { authenticateAsync } from 'expo-local-authentication';

import type { Authentication } from '@/services/Authentication';

export function createDeviceAuthentication(): Authentication {
  return {
    authenticateOwner: async (promptMessage) => {
      const result = await authenticateAsync({ promptMessage });
      if (result.success) return 'authenticated';
      return result.error === 'passcode_not_set' ? 'unavailable' : 'rejected';
    },
  };
}
