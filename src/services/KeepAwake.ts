export interface KeepAwake {
  /** Disables the idle timer until the returned function is called. */
  acquireWakeLock: () => () => void;
}
