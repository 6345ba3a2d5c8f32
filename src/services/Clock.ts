export type CancelTimeout = () => void;

export interface Clock {
  getNow: () => Date;
  /** Unaffected by changes of the wall clock. Only differences between values are meaningful. */
  getMonotonicMilliseconds: () => number;
  scheduleTimeout: (callback: () => void, delayMilliseconds: number) => CancelTimeout;
}
