import { createEmitter } from './emitter';

export function createFakePush() {
  const messages = createEmitter();

  return {
    getToken: async () => null,
    onMessage: messages.subscribe,

    // Controls
    deliverMessage: messages.emit,
  };
}
