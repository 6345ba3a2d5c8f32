import { createContext, useState, type ReactNode } from 'react';

import { createObservable, type MutableObservable, type Observable } from '@/lib/createObservable';

import { useRequiredContext } from './useRequiredContext';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

interface SnackbarController {
  message: Observable<SnackbarMessage | null>;
  /** The height of the focused screen's footer and tab bar, which the snackbar must not cover. */
  bottomOffset: MutableObservable<number>;
  showSnackbar: (message: SnackbarMessage) => void;
  hideSnackbar: () => void;
}

function createSnackbarController(): SnackbarController {
  const message = createObservable<SnackbarMessage | null>(null);
  return {
    message,
    bottomOffset: createObservable(0),
    showSnackbar: message.setValue,
    hideSnackbar: () => message.setValue(null),
  };
}

const SnackbarContext = createContext<SnackbarController | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [controller] = useState(createSnackbarController);
  return <SnackbarContext value={controller}>{children}</SnackbarContext>;
}

export function useSnackbar(): SnackbarController {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
