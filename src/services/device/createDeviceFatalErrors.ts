import type { FatalErrors } from '@/services/FatalErrors';

export function createDeviceFatalErrors(): FatalErrors {
  return {
    onFatalError: (listener) => {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        if (isFatal) listener();
        previousHandler(error, isFatal);
      });
      return () => ErrorUtils.setGlobalHandler(previousHandler);
    },
  };
}
