import { useRef } from 'react';

/** Returns a handler that ignores further calls, such as a double tap, until `action` settles. */
export function useExclusiveAction(action: () => Promise<void>): () => void {
  const isRunningRef = useRef(false);
  return () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action().finally(() => {
      isRunningRef.current = false;
    });
  };
}
