import { createEmitter, type Emitter } from '@/lib/createEmitter';

/** Holds a value emitted without listeners for the next one, as iOS does for a launch event. */
export function createBufferedEmitter<Value>(): Emitter<[Value]> {
  const emitter = createEmitter<[Value]>();
  const bufferedValues: Value[] = [];
  let listenerCount = 0;
  return {
    emit: (value) => {
      if (listenerCount === 0) bufferedValues.push(value);
      else emitter.emit(value);
    },
    subscribe: (listener) => {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      for (const value of bufferedValues.splice(0)) listener(value);
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
  };
}
