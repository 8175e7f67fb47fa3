import { EventEmitter } from 'node:events';

/** The event API of an Expo native module or shared object, with `emit` for the native side. */
export function createEventSource() {
  const emitter = new EventEmitter();
  return {
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    removeAllListeners: () => emitter.removeAllListeners(),
  };
}
